import type * as en from '../en';

export const voice: typeof en.voice = {
  dictate: 'Dictar',
  recording: 'Grabando',
  finish: 'Terminar la grabación',
  discard: 'Descartar la grabación',
  transcribing: 'Pasando a texto…',
  transcriptionFailed: 'No se pudo transcribir.',
  slow: 'Sigue en curso…',
  recordingFailed: 'El micrófono no se activó. Si estás en una llamada, cuelga y prueba otra vez.',
  playbackFailed: 'No se pudo leer en voz alta. Inténtalo de nuevo.',
  voiceMissing: 'Este teléfono no tiene voz para ese idioma. Añade una en sus ajustes de voz.',
  denied: {
    title: 'Micrófono desactivado',
    description: 'Actívalo en Ajustes para usar la voz.',
  },
};
