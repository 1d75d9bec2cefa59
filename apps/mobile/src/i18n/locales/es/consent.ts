import type * as en from '../en';

export const consent: typeof en.consent = {
  title: 'Antes de usar la IA',
  description: 'Esto es lo que se envía a modelos de IA a través del servidor de Qiaolin.',
  translation: {
    title: 'Traducción',
    description: 'Los textos y las grabaciones que traduces.',
  },
  dictation: {
    title: 'Dictado',
    description: 'Lo que dices después de tocar el micrófono.',
  },
  assistant: {
    title: 'Asistente',
    description: 'Tu mensaje, el chat reciente, tu ciudad y los títulos de tus anuncios.',
  },
  retention:
    'El servidor de Qiaolin no guarda tus mensajes ni tus grabaciones. Puedes desactivarlo cuando quieras en tu perfil.',
  accept: 'Aceptar y continuar',
  decline: 'Ahora no',
  setting: {
    label: 'Permitir el uso de IA',
    description: 'Traducción, dictado y asistente',
  },
};
