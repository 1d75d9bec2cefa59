import type * as en from '../en';

export const postList: typeof en.postList = {
  searchTitle: 'Buscar',
  searchPlaceholder: {
    all: 'Empleo, vivienda, objetos',
    job: 'Buscar empleo',
    rental: 'Buscar alquiler',
    item: 'Buscar objetos',
    help: 'Buscar preguntas',
  },
  queryTooLong: 'Una búsqueda admite hasta {{count}} caracteres. Usa menos palabras.',
  all: 'Todo',
  wholeCity: '{{city}}',
  filters: {
    title: 'Filtros',
    openWithCount: 'Filtros, {{count}} en uso',
    city: 'Ciudad',
    district: 'Zona',
    anyDistrict: 'Cualquiera',
    allDistricts: 'Ver las {{count}}',
    listingType: 'Mostrar',
    employment: 'Jornada',
    priceUnit: 'Unidad del precio',
    minPrice: 'Mín.',
    maxPrice: 'Máx.',
    maxBelowMin: 'El máximo es menor que el mínimo.',
    reset: 'Quitar',
    apply: 'Ver resultados',
  },
  empty: {
    title: 'Aún no hay nada aquí en {{city}}',
    description: 'Publicar es gratis y lleva un minuto.',
    noQueryMatch: 'Sin resultados para «{{query}}»',
    noFilterMatch: 'Sin resultados con estos filtros',
    noMatchHint: 'Prueba con menos palabras u otra zona.',
    clearFilters: 'Quitar filtros',
  },
};
