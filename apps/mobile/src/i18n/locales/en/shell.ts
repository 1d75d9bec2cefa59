export const shell = {
  error: {
    title: 'Something went wrong',
    description: 'Your posts, drafts and saved items are safe.',
    restart: 'Restart Qiaolin',
  },
  notFound: {
    title: 'This page doesn’t exist',
    description: 'The link may be incomplete or out of date.',
    goHome: 'Go to Home',
  },
};
