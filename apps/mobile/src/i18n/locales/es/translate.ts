import type * as en from '../en';

export const translate: typeof en.translate = {
  title: 'Traducir',
  mode: 'Modo',
  from: { title: 'Idioma de origen', current: 'De: {{language}}' },
  to: { title: 'Idioma de destino', current: 'A: {{language}}' },
  swap: 'Intercambiar idiomas',
  speak: 'Oír',
  stop: 'Parar',
  enlarge: 'Ampliar',
  rotate: 'Girar el texto',
  accuracyNote: 'La traducción automática puede fallar. Comprueba dosis e importes.',
  languages: {
    zh: 'Chino simplificado',
    'zh-Hant': 'Chino tradicional',
    en: 'Inglés',
    es: 'Español',
    fr: 'Francés',
    it: 'Italiano',
    pt: 'Portugués',
    de: 'Alemán',
    ja: 'Japonés',
    ko: 'Coreano',
  },
  text: {
    title: 'Texto',
    input: 'Texto para traducir',
    placeholder: 'Escribe o pega un texto',
    counter: '{{length, number}} / {{limit, number}}',
    tooLong: 'Pasa de {{limit, number}} caracteres. Tradúcelo por partes.',
    submit: 'Traducir',
  },
  conversation: {
    title: 'Conversación',
    faceToFace: 'Cara a cara',
    pending: 'Traduciendo…',
    save: 'Guardar conversación',
    saved: 'Guardada',
    empty: {
      title: 'Habla por turnos',
      description:
        'Toca tu micrófono, habla y vuelve a tocarlo. Al salir se borra lo que no hayas guardado.',
    },
    autoSpeak: {
      label: 'Leer las traducciones en voz alta',
      enabled: 'Lectura automática activada',
      disabled: 'Lectura automática desactivada',
    },
    clear: {
      title: '¿Borrar esta conversación?',
      description: 'Se perderá lo que no hayas guardado.',
    },
    denied: {
      title: 'Para conversar hace falta el micrófono',
      description:
        'Qiaolin solo graba cuando tocas un micrófono y borra la grabación después de traducirla.',
      useText: 'Prefiero escribir',
    },
  },
  phrases: {
    title: 'Frases',
    open: 'Usar frases',
    topic: 'Tema',
    note: 'Las frases funcionan sin conexión en chino, inglés y español. Toca una para ampliarla.',
    topics: {
      clinic: 'Médico',
      pharmacy: 'Farmacia',
      bank: 'Banco',
      travel: 'Viajes',
      renting: 'Alquiler',
      work: 'Trabajo',
    },
  },
  saved: {
    title: 'Conversaciones guardadas',
    added: 'Guardada en este teléfono',
    deleted: 'Conversación eliminada',
    full: 'No caben más. Elimina antes una conversación guardada.',
    storageNote: 'Solo se guardan en este teléfono. Se borran al cerrar sesión.',
    turnCount_one: '{{count}} turno',
    turnCount_other: '{{count}} turnos',
    empty: {
      title: 'No hay conversaciones guardadas',
      description: 'Guarda una para releer lo que te dijeron en el médico o en el banco.',
      action: 'Volver a Traducir',
    },
    delete: {
      label: 'Eliminar conversación',
      title: '¿Eliminar esta conversación?',
      description: 'Solo está en este teléfono, así que no se podrá recuperar.',
    },
  },
};
