import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildAccount, buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { mockSignIn } from '@test/support/signIn';
import { act, screen, waitFor } from '@testing-library/react-native';

import { deletePost } from '@/api/generated/endpoints';
import { requireSignIn } from '@/features/auth/signInGate';

const PRIVATE_STORE_KEY = 'store.private.example';

async function signInAs(account) {
  mockSignIn(account);
  await pressButton('Continue with Google');
  await screen.findByText('Signed in');
}

/** Sends a write per post id with a token that the server rejects. */
async function sendRejectedWrites(postIds = ['post-1']) {
  mockApi
    .onDelete(/^\/posts\//)
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-token' ? [204] : [401, { code: 'not_authenticated' }]
    );
  await AsyncStorage.setItem(PRIVATE_STORE_KEY, '{}');
  await renderApp('/me', { account: buildAccount({ id: 'user-1' }) });
  await screen.findByRole('heading', { name: '林姐' });
  const outcomes = Promise.allSettled(postIds.map((postId) => deletePost(postId)));
  await screen.findByRole('heading', { name: 'Sign in again' });
  return { getStatuses: async () => (await outcomes).map((outcome) => outcome.status) };
}

test('one sign-in repeats every request that got a 401', async () => {
  const { getStatuses } = await sendRejectedWrites(['post-1', 'post-2']);

  await signInAs(buildAccount({ id: 'user-1' }));

  expect(await getStatuses()).toEqual(['fulfilled', 'fulfilled']);
});

test('declining to sign in fails the request', async () => {
  const { getStatuses } = await sendRejectedWrites();

  await pressButton('Close');

  expect(await getStatuses()).toEqual(['rejected']);
});

test('a request is not repeated as another user', async () => {
  const { getStatuses } = await sendRejectedWrites(['post-1', 'post-2']);

  await signInAs(buildAccount({ id: 'user-2' }));

  expect(await getStatuses()).toEqual(['rejected', 'rejected']);
});

test('private data remains for the same user', async () => {
  await sendRejectedWrites();

  await signInAs(buildAccount({ id: 'user-1' }));

  expect(await AsyncStorage.getItem(PRIVATE_STORE_KEY)).toBe('{}');
});

test('private data is cleared for another user', async () => {
  await sendRejectedWrites();

  await signInAs(buildAccount({ id: 'user-2' }));

  expect(await AsyncStorage.getItem(PRIVATE_STORE_KEY)).toBeNull();
});

test('another user sees their own profile', async () => {
  await sendRejectedWrites();

  await signInAs(buildAccount({ id: 'user-2', displayName: '老王' }));

  expect(await screen.findByRole('heading', { name: '老王' })).toBeOnTheScreen();
});

test('a guest’s list is fetched again as the user', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([buildPost({ title: 'Sunny room' })]));
  await renderApp('/');
  await screen.findByText('Sunny room');
  await act(() => void requireSignIn('account'));

  await signInAs(buildAccount());

  await waitFor(() =>
    expect(getRequests('get', '/posts').at(-1).headers.Authorization).toBe('Bearer new-token')
  );
});
