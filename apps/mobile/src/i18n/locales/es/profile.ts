import type * as en from '../en';

export const profile: typeof en.profile = {
  guest: {
    title: 'Hola, ¿qué tal?',
    description: 'Entra para publicar, responder y usar el asistente. Es gratis.',
  },
  suspended: {
    title: 'Tu cuenta está suspendida',
    description:
      'Tus anuncios y respuestas están ocultos y no puedes añadir más. Si es un error, contacta con soporte.',
  },
  name: {
    edit: 'Cambiar nombre',
    description: 'Tus vecinos lo ven en tus anuncios y respuestas.',
    saved: 'Nombre cambiado',
  },
  contacts: {
    title: 'Datos de contacto',
    description: 'Los rellenamos por ti al crear un anuncio. Los demás solo ven los que publiques.',
    guestTitle: 'Entra para guardar tus datos de contacto',
    add: 'Añadir',
    count_one: '{{count}} guardado',
    count_other: '{{count}} guardados',
    saved: 'Datos de contacto guardados',
  },
  unsavedChanges: {
    title: '¿Descartar los cambios?',
    description: 'Lo que escribiste aún no está guardado.',
    discard: 'Descartar',
  },
  city: 'Ciudad',
  language: 'Idioma',
  appearance: { title: 'Apariencia', system: 'Sistema', light: 'Clara', dark: 'Oscura' },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    description:
      'Tus borradores, conversaciones y búsquedas recientes se borrarán de este teléfono. Tus anuncios siguen publicados.',
    done: 'Sesión cerrada',
  },
  deletion: {
    label: 'Eliminar cuenta',
    title: '¿Eliminar tu cuenta?',
    description: 'No se puede deshacer. Perderás:',
    content: 'Anuncios, fotos y respuestas',
    personalDetails: 'Nombre y datos de contacto',
    deviceData: 'Borradores y conversaciones',
    appleNote:
      'Si entraste con Apple, también puedes quitar Qiaolin de tu cuenta de Apple en Ajustes.',
    confirm: 'Eliminar mi cuenta',
    done: 'Tu cuenta se eliminó',
  },
};
