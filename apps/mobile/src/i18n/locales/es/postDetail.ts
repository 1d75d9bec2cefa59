import type * as en from '../en';

export const postDetail: typeof en.postDetail = {
  share: 'Compartir',
  translate: 'Traducir este anuncio',
  location: '{{district}}, {{city}}',
  memberSince: 'Miembro desde {{date}}',
  newMember: 'Cuenta nueva · creada {{age}}',
  openPhoto: 'Foto {{number}} de {{total}}, ver a pantalla completa',
  photo: 'Foto {{number}} de {{total}}',
  requestedAmount: { job: 'Sueldo deseado', rental: 'Presupuesto', item: 'Presupuesto' },
  attributes: {
    employment: 'Horario',
    lodging: 'Alojamiento',
    lodgingValue: { offer: 'Incluido', request: 'Necesario' },
    bedrooms: 'Habitaciones',
    availableFrom: { offer: 'Disponible', request: 'Entrada' },
    now: 'Ya',
    condition: 'Estado',
    district: 'Zona',
  },
  contact: {
    title: 'Contactar',
    actions: {
      phone: 'Llamar',
      sms: 'SMS',
      whatsapp: 'WhatsApp',
      wechat: 'WeChat',
      email: 'Correo',
    },
    copyHint: 'Mantén pulsado para copiar',
    copied: 'Copiado: {{value}}',
    wechatCopied: 'Copiado: {{value}}. Pégalo en el buscador de WeChat.',
    notOpened: '¿No se abre? Cópialo.',
    greeting: 'Hola, he visto tu anuncio «{{title}}» en Qiaolin.',
  },
  closed: {
    title: 'Este anuncio ya no está disponible',
    description: 'Ha finalizado, así que sus datos de contacto están ocultos.',
    seeSimilar: 'Ver anuncios parecidos',
  },
  notFound: {
    description: 'Se ha eliminado o retirado, o el enlace está incompleto.',
    goHome: 'Ver otros anuncios',
  },
};
