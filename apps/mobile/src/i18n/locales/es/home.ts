import type * as en from '../en';

export const home: typeof en.home = {
  tabs: { index: 'Inicio', saved: 'Guardados', 'my-posts': 'Anuncios', me: 'Perfil' },
  tabWithUnread_one: '{{tab}}, {{count}} respuesta nueva',
  tabWithUnread_other: '{{tab}}, {{count}} respuestas nuevas',
  changeCity: '{{city}}, cambiar de ciudad',
  askAssistant: 'Pregunta al asistente',
  askAssistantExample: '«Busco trabajo en almacén»',
  speakToAssistant: 'Hablar con el asistente',
  translate: 'Traducir',
  newestPosts: 'Lo último en {{city}}',
  emptyCity: 'Aún no hay anuncios en {{city}}: publica el primero',
  newPost: {
    title: '¿Qué quieres publicar?',
    assistant: 'Dilo y te lo redactamos',
    assistantExample: '«Alquilo habitación, 450 al mes»',
    label: { job: 'Un empleo', rental: 'Un alquiler', item: 'Un objeto', help: 'Una pregunta' },
    description: {
      job: 'Restaurante, almacén, niñera',
      rental: 'Entero, compartido o temporal',
      item: 'Entrega en mano',
      help: 'Pregunta o comparte lo que sabes',
    },
  },
};
