import type * as en from '../en';

export const moderation: typeof en.moderation = {
  reason: { scam: 'Estafa', spam: 'Spam', offensive: 'Contenido ofensivo', other: 'Otro motivo' },
  report: {
    post: {
      title: 'Denunciar anuncio',
      description: 'Su autor no sabrá que fuiste tú.',
      block: 'Bloquear al anunciante',
    },
    answer: {
      title: 'Denunciar respuesta',
      description: 'Su autor no sabrá que fuiste tú.',
      block: 'Bloquear a esta persona',
    },
    assistantReply: {
      title: 'Denunciar mensaje',
      description: 'Un moderador verá este mensaje y el que escribiste justo antes.',
    },
    reasonLabel: 'Motivo',
    send: 'Enviar denuncia',
    done: 'Denuncia enviada. Gracias.',
  },
  block: {
    title: '¿Bloquear a {{name}}?',
    hidesContent: 'No verás sus anuncios ni sus respuestas.',
    isPrivate: 'No le avisaremos.',
    isReversible: 'Puedes deshacerlo en Perfil.',
    confirm: 'Bloquear',
    confirmWithReport: 'Denunciar y bloquear',
    done: 'Bloqueaste a {{name}}',
  },
  blockedUsers: {
    since: 'Desde el {{date}}',
    unblock: 'Desbloquear',
    unblockName: 'Desbloquear a {{name}}',
    unblocked: 'Desbloqueaste a {{name}}',
    emptyTitle: 'No has bloqueado a nadie',
    emptyDescription: 'Para dejar de ver a alguien, toca ··· en su anuncio o su respuesta.',
    guestTitle: 'Inicia sesión para ver a quién bloqueaste',
  },
  tip: {
    job: 'Una empresa de verdad nunca te cobra.',
    rental: 'Visita la vivienda antes de pagar la fianza.',
    item: 'Queda en un lugar público y revísalo antes de pagar.',
    help: 'No compartas códigos ni datos bancarios.',
    request: 'Queda en persona antes de cerrar un trato.',
  },
  warning: {
    pay_before_viewing: {
      title: 'No pagues antes de verlo',
      advice:
        'Puede que te pidan dinero por adelantado, como en muchas estafas. Ve primero en persona.',
    },
    job_fee: {
      title: 'Nunca pagues por un empleo',
      advice: 'Este anuncio menciona una cuota o una fianza. Una empresa de verdad no te cobra.',
    },
    currency_exchange: {
      title: 'Cambiar divisas en privado es arriesgado',
      advice:
        'Puedes perder el dinero y que te bloqueen la cuenta. Usa un banco o una entidad autorizada.',
    },
    paid_tasks: {
      title: 'Cobrar por pedidos o «me gusta» es una estafa',
      advice: 'Primero te pagan un poco. Luego te piden tu propio dinero y no lo recuperas.',
    },
    gift_cards: {
      title: 'No pagues con tarjetas regalo ni criptomonedas',
      advice: 'Los estafadores las piden porque el dinero no se puede recuperar.',
    },
    money_mule: {
      title: 'No muevas dinero ni paquetes de otros',
      advice: 'Prestar tu cuenta o tu dirección puede implicarte en un delito.',
    },
  },
  openSafetyTips: 'Cómo detectar una estafa',
};
