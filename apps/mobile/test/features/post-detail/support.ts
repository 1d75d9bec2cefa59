import { buildPost } from '@test/support/factories';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

/** Opens a post with the given fields, and waits until all of it has loaded. */
export async function renderPost(fields = {}, appOptions = {}) {
  mockApi.onGet('/posts/post-1').reply(200, buildPost(fields));
  const app = await renderApp('/posts/post-1', appOptions);
  await screen.findByRole('button', { name: 'Translate this post' });
  return app;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}
