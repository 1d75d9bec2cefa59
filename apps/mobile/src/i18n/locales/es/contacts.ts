import type * as en from '../en';

export const contacts: typeof en.contacts = {
  method: { phone: 'Teléfono', whatsapp: 'WhatsApp', wechat: 'WeChat', email: 'Correo' },
  placeholder: { number: 'Número', wechat: 'ID de WeChat', email: 'nombre@example.com' },
  countryCode: 'Prefijo del país',
  searchCountries: 'País, región o prefijo',
  otherCountryHint: '¿No aparece? Empieza el número con + y su prefijo.',
  parsedNumber: 'Se mostrará como {{number}}',
  sameNumber: 'El mismo',
  phoneErrors: {
    notANumber: 'Escribe un solo número, sin letras.',
    tooShort: 'Faltan cifras. Escribe el número completo.',
    tooLong: 'Sobran cifras. Revisa el número y el prefijo.',
    invalid: 'Este número no parece correcto. Revisa también el prefijo.',
  },
  wechatInvalid: 'Escribe tu ID de WeChat, no tu apodo: de 5 a 32 letras, cifras, - o _.',
  emailInvalid: 'Escribe una dirección como nombre@example.com.',
};
