import type * as en from '../en';

export const policies: typeof en.policies = {
  agreement:
    'Al continuar, aceptas las <rules>Normas de la comunidad</rules> y el <privacy>Aviso de privacidad</privacy>.',
  blockedUsers: 'Personas bloqueadas',
  support: {
    contact: 'Contactar con soporte',
    subject: 'Soporte de Qiaolin',
    copied: 'Dirección copiada. Escribe a {{address}}.',
  },
};
