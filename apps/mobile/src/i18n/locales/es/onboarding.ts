import type * as en from '../en';

export const onboarding: typeof en.onboarding = {
  appName: '侨邻 Qiaolin',
  tagline: 'Empleo, alquiler, segunda mano\nBuenos vecinos, lejos de casa',
  language: 'Idioma',
  location: {
    title: 'Mira qué hay cerca',
    description:
      'Con tu ubicación encontramos tu ciudad y te mostramos sus empleos, alquileres y vecinos.',
    privacy: 'Tu ubicación no sale de este teléfono.',
    chooseCity: 'Elegir una ciudad',
  },
  proposal: {
    title: '¿Estás en {{city}}?',
    description:
      'Verás anuncios de {{city}} y alrededores. Puedes cambiar de ciudad cuando quieras.',
    confirm: 'Sí, ver {{city}}',
    chooseAnother: 'Elegir otra ciudad',
  },
};
