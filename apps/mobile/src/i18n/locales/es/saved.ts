import type * as en from '../en';

export const saved: typeof en.saved = {
  title: 'Guardados',
  empty: {
    title: 'Aún no has guardado nada',
    description:
      'Toca el corazón de un anuncio para tenerlo aquí. Guarda una búsqueda para ver cuántos anuncios nuevos hay.',
    action: 'Empezar a buscar',
  },
  posts: {
    title: 'Anuncios',
    hint: 'Toca el corazón de un anuncio para tenerlo aquí.',
    save: 'Guardar anuncio',
    remove: 'Quitar de Guardados',
    saved: 'Añadido a Guardados',
    removed: 'Quitado de Guardados',
    ended: 'Ya no disponible',
    limitReached: 'Puedes guardar hasta {{count}} anuncios. Quita antes uno de Guardados.',
  },
  searches: {
    title: 'Búsquedas',
    hint: 'Busca o filtra una lista y guarda la búsqueda para ver cuántos anuncios nuevos hay.',
    save: 'Guardar búsqueda',
    saved: 'Búsqueda guardada',
    savedHint: 'Listo. Verás las novedades en Guardados.',
    remove: 'Quitar la búsqueda {{title}}',
    removed: 'Búsqueda eliminada',
    cityChanged: 'Ciudad cambiada a {{city}}',
    allCategories: 'Todos los anuncios',
    newCount_one: '{{count}} nuevo',
    newCount_other: '{{count}} nuevos',
    newCountOverflow: '{{count}}+ nuevos',
    limitReached: 'Puedes guardar hasta {{count}} búsquedas. Quita antes una de Guardados.',
  },
  priceRange: {
    between: '{{min}}–{{max}}',
    from: 'Desde {{min}}',
    upTo: 'Hasta {{max}}',
  },
};
