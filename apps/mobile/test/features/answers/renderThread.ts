import { buildAccount, buildPost } from '@test/support/factories';
import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

export const THREAD_URL = '/posts/post-1/answers';

/** An answer of a third user, with the body "Answer `index`". A higher index is newer. */
export function buildAnswer(index, authorId = 'user-3') {
  return {
    id: `answer-${index}`,
    postId: 'post-1',
    authorId,
    author: { id: authorId, displayName: 'Ana', createdAt: '2026-03-01T12:00:00Z' },
    body: `Answer ${index}`,
    createdAt: new Date(Date.UTC(2026, 5, 1, 12, index)).toISOString(),
  };
}

export function getAnswerBodies() {
  return screen.queryAllByText(/^Answer \d+$/).map((text) => text.props.children);
}

export function mockAnswers(answers) {
  mockApi.onGet(THREAD_URL).reply(200, buildPage(answers));
}

export async function renderThread({ account = buildAccount(), ...postFields } = {}) {
  const post = buildPost({ category: 'help', rentalType: null, rent: null, ...postFields });
  mockApi.onGet('/posts/post-1').reply(200, post);
  const view = await renderApp('/posts/post-1', { account });
  await screen.findByText(post.body);
  return view;
}
