import type * as en from '../en';

export const answers: typeof en.answers = {
  placeholder: 'Escribe tu respuesta',
  replyPlaceholder: 'Responde a tus vecinos',
  tooLong: 'Demasiado larga',
  sent: 'Respuesta enviada',
  closed: 'Esta pregunta ya no admite respuestas.',
  asker: 'Preguntó',
  translate: 'Traducir',
  report: 'Denunciar o bloquear a {{name}}',
  empty: {
    title: 'Aún no hay respuestas',
    neighbour: '¿Sabes algo que pueda ayudar? Deja la primera respuesta.',
    asker: 'Cuando alguien responda, verás un aviso en Mis anuncios.',
    closed: 'Sin respuestas',
  },
  delete: {
    action: 'Eliminar tu respuesta',
    title: '¿Eliminar tu respuesta?',
    description: 'Nadie volverá a verla. No se puede deshacer.',
    done: 'Respuesta eliminada',
  },
};
