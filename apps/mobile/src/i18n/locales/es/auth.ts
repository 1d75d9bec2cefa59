import type * as en from '../en';

export const auth: typeof en.auth = {
  headline: {
    account: 'Entra en Qiaolin',
    post: 'Entra para publicar',
    answer: 'Entra para responder',
    assistant: 'Entra para usar el asistente',
    report: 'Entra para denunciar',
    expired: 'Vuelve a entrar',
  },
  noPassword: 'Sin contraseña, solo un código.',
  sessionExpired: 'Tu sesión caducó. Lo que escribiste sigue ahí.',
  or: 'o',
  continueWithGoogle: 'Continuar con Google',
  signedIn: 'Sesión iniciada',
  email: {
    label: 'Correo electrónico',
    placeholder: 'nombre@example.com',
    sendCode: 'Enviar código',
    enterCode: 'Escribir el código enviado',
    invalid: 'Escribe una dirección como nombre@example.com.',
    undeliverable: 'No podemos enviar correos a esta dirección. Comprueba que esté bien escrita.',
    rateLimited_one: 'Espera un minuto antes de pedir otro código.',
    rateLimited_other: 'Demasiados códigos por ahora. Vuelve a probar en {{count}} minutos.',
  },
  code: {
    title: 'Escribe el código',
    description: 'Lo enviamos a {{email}}. Caduca en 10 minutos.',
    label: 'Código de 6 cifras',
    hint: '¿No llega? Mira en el correo no deseado.',
    hintWithCountdown: '¿No llega? Mira en spam o pide otro en {{seconds}}\u00A0s.',
    resend: 'Enviar otro código',
    resent: 'Te enviamos otro código',
  },
  name: {
    title: '¿Cómo te llamamos?',
    description:
      'Tus vecinos verán este nombre en tus anuncios y respuestas. Puedes cambiarlo después.',
    label: 'Nombre público',
    placeholder: 'Puede ser un apodo',
    invalid: 'Usa entre {{min}} y {{max}} caracteres.',
  },
};
