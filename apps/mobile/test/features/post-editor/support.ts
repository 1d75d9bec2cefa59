import { buildAccount, buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { clearDraftPhotos } from '@/features/post-editor/draftPhotos';

beforeEach(() => clearDraftPhotos());

/** Answers a write as the server does, with the post that the request describes. */
export function echoPost(request): [number, object] {
  const { photos, ...fields } = JSON.parse(request.data);
  const storedPhotos = photos.map((key) => ({ key, url: `/${key}`, thumbnailUrl: `/${key}` }));
  return [201, buildPost({ ownerId: 'user-1', ...fields, photos: storedPhotos })];
}

/** Opens the editor as a user with a default phone. Writes succeed unless a test says otherwise. */
export async function renderEditor(query = 'category=help', options = {}) {
  const app = await renderSignedIn(`/editor?${query}`, options);
  await screen.findByDisplayValue('212 555 0142');
  return app;
}

export function renderSignedIn(url, options = {}) {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  mockApi.onPost('/posts').reply(echoPost);
  mockApi.onPatch('/posts/post-1').reply(echoPost);
  return renderApp(url, { account: buildAccount({ defaultPhone: '+12125550142' }), ...options });
}

export function typeText(label, text) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

export function selectOption(name) {
  return fireEvent.press(screen.getByRole('radio', { name }));
}

export function getLastBody(method, url) {
  return JSON.parse(getRequests(method, url).at(-1).data);
}

export function getIdempotencyKeys() {
  return getRequests('post', '/posts').map((request) => request.headers['Idempotency-Key']);
}

/** Saves a new post, and returns the body of the request that created it. */
export async function publishPost() {
  await pressButton('Save');
  await screen.findByText('Your post is live');
  return getLastBody('post', '/posts');
}
