import NetInfo from '@react-native-community/netinfo';
import { buildPost } from '@test/support/factories';
import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

async function renderHome(posts) {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  await renderApp('/');
  await screen.findByText('New in New York');
}

test('an empty city invites the first post', async () => {
  await renderHome([]);

  expect(await screen.findByText('No posts in New York yet — be the first')).toBeOnTheScreen();
});

test('returning to the foreground refreshes a stale list', async () => {
  await renderHome([buildPost({ title: 'Old post' })]);
  await screen.findByText('Old post');
  mockApi.onGet('/posts').reply(200, buildPage([buildPost({ title: 'New post' })]));
  jest.setSystemTime(Date.now() + 60_000);

  await act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  });

  expect(await screen.findByText('New post')).toBeOnTheScreen();
});

test('the connectivity probe goes only to the API', async () => {
  await renderHome([]);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    })
  );
});
