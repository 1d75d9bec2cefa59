import type * as en from '../en';

export const shell: typeof en.shell = {
  error: {
    title: 'Algo salió mal',
    description: 'Tus anuncios, borradores y guardados están a salvo.',
    restart: 'Reiniciar Qiaolin',
  },
  notFound: {
    title: 'Esta página no existe',
    description: 'Puede que el enlace esté incompleto o haya caducado.',
    goHome: 'Ir al inicio',
  },
};
