import type * as en from '../en';

export const myPosts: typeof en.myPosts = {
  title: 'Mis anuncios',
  tabs: { active: 'Activos', closed: 'Cerrados' },
  status: {
    active: 'Activo',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_other: 'Quedan {{count}} días',
    lastDay: 'Último día',
    closed: 'Cerrado',
    expired: 'Caducado',
    underReview: 'En revisión',
    removed: 'Retirado',
    restored: 'Revisión superada',
  },
  postedAge: 'Publicado {{age}}',
  endedAge: 'Terminó {{age}}',
  underReviewNotice: 'Oculto mientras revisamos las denuncias',
  removalReason: {
    scam: 'Lo retiramos por posible estafa',
    spam: 'Lo retiramos por ser spam',
    offensive: 'Lo retiramos por contenido ofensivo',
    other: 'Lo retiramos por incumplir las normas de la comunidad',
  },
  unreadAnswers_one: '{{count}} respuesta nueva',
  unreadAnswers_other: '{{count}} respuestas nuevas',
  unreadOnClosed_one: '{{count}} respuesta nueva en un anuncio cerrado',
  unreadOnClosed_other: '{{count}} respuestas nuevas en anuncios cerrados',
  showClosed: 'Ver',
  renew: 'Renovar',
  renewed: 'Renovado por 30 días',
  close: 'Finalizar',
  closed: 'Cerrado. Puedes renovarlo cuando quieras.',
  delete: {
    title: '¿Eliminar este anuncio?',
    description: '«{{title}}» se eliminará con sus fotos. No se puede deshacer.',
    helpDescription: '«{{title}}» se eliminará con sus respuestas y fotos. No se puede deshacer.',
    alternative: 'Si solo quieres ocultarlo, pulsa Finalizar y podrás renovarlo más adelante.',
    confirm: 'Eliminar anuncio',
    done: 'Anuncio eliminado',
  },
  empty: {
    activeTitle: 'No tienes anuncios activos',
    activeDescription: 'Publicar es gratis y cada anuncio dura 30 días. ¿Qué quieres publicar?',
    closedTitle: 'No tienes anuncios cerrados',
    closedDescription:
      'Los anuncios que caducan o que cierras se guardan aquí, listos para renovar.',
    showActive: 'Ver anuncios activos',
  },
  guest: {
    title: 'Tus anuncios, en un solo lugar',
    description:
      'Inicia sesión para editarlos, renovarlos o cerrarlos y ver las respuestas nuevas.',
  },
};
