import type * as en from '../en';

export const assistant: typeof en.assistant = {
  title: 'Asistente',
  placeholder: 'Escribe o habla',
  thinking: 'Pensando…',
  tooLong_one: 'Al mensaje le sobra {{count}} carácter.',
  tooLong_other: 'Al mensaje le sobran {{count}} caracteres.',
  welcome: {
    title: '¿Qué necesitas?\nSolo dilo',
    description: 'Puedo buscar, redactar un anuncio y gestionar los tuyos.',
  },
  suggestions: {
    job: 'Busco trabajo de restaurante',
    jobInDistrict: 'Busco trabajo de restaurante en {{district}}',
    rental: 'Alquilo habitación, 450 al mes',
    item: '¿Hay cochecitos por menos de 100?',
    ownPosts: 'Ver mis anuncios',
  },
  seeAll: 'Ver todo',
  browse: {
    all: 'Ver todos los anuncios',
    job: 'Ver todos los empleos',
    rental: 'Ver todos los alquileres',
    item: 'Ver todo en segunda mano',
    help: 'Ver todas las preguntas',
  },
  openMyPosts: 'Ver todos mis anuncios',
  postGone: 'Este anuncio ya no está disponible.',
  draft: {
    status: 'Borrador · sin publicar',
    missing: 'Todavía falta',
    edit: 'Editar',
    publish: 'Publicar',
    published: 'Publicado',
    openPost: 'Toca para ver tu anuncio',
    superseded: 'Más abajo hay un borrador más reciente.',
  },
  missingFields: {
    jobType: 'Tipo de empleo',
    payUnit: 'Periodo de pago',
    rentalType: 'Tipo de alquiler',
    rent: 'Precio del alquiler',
    itemCategory: 'Categoría',
    price: 'Precio',
    contact: 'Un contacto',
  },
  reportReply: 'Denunciar esta respuesta',
  renderFailed: 'No se puede mostrar este mensaje.',
  clear: {
    action: 'Borrar la conversación',
    title: '¿Borrar esta conversación?',
    description:
      'Los mensajes y los borradores se eliminan de este teléfono. Tus anuncios publicados se mantienen.',
  },
};
