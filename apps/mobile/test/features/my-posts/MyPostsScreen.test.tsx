import { onlineManager } from '@tanstack/react-query';
import { buildAccount, buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

function addDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

async function renderMyPosts({ active = [], closed = [] }) {
  mockApi
    .onGet('/account/posts')
    .reply(({ params }) => [200, buildPage({ active, closed }[params.status])]);
  const account = buildAccount({ activePostCount: active.length, closedPostCount: closed.length });
  return renderApp('/my-posts', { account });
}

/** Opens the tab that lists a post with `fields`, and returns its card. */
async function renderOwnPost(fields = {}) {
  const post = buildPost({ ownerId: 'user-1', ...fields });
  const isActive = post.status === 'active';
  await renderMyPosts(isActive ? { active: [post] } : { closed: [post] });
  await fireEvent.press(
    await screen.findByRole('radio', { name: isActive ? 'Active · 1' : 'Closed · 1' })
  );
  return screen.findByRole('link');
}

test.each([
  { fields: { expiresAt: addDays(30.01) }, expected: /30 days left/ },
  { fields: { expiresAt: addDays(1) }, expected: /1 day left/ },
  { fields: { expiresAt: addDays(0.1) }, expected: /Last day/ },
  { fields: { reviewOutcome: 'restored' }, expected: /Passed review/ },
  { fields: { status: 'closed', expiresAt: addDays(-2.5) }, expected: /Expired.*Ended 2 days ago/ },
  { fields: { status: 'closed', closedAt: addDays(-1.5) }, expected: /Closed.*Ended yesterday/ },
  { fields: { status: 'removed' }, expected: /Under review.*Hidden while we check reports/ },
  {
    fields: { status: 'removed', reviewOutcome: 'removal_confirmed', removalReason: 'spam' },
    expected: /Removed.*as spam/,
  },
])('a card shows the status $expected', async ({ fields, expected }) => {
  expect(await renderOwnPost(fields)).toHaveTextContent(expected);
});

test.each([
  { state: 'active', fields: {}, expected: ['Edit', 'Mark closed', 'Delete'] },
  {
    state: 'about to expire',
    fields: { expiresAt: addDays(7) },
    expected: ['Renew', 'Edit', 'Mark closed', 'Delete'],
  },
  { state: 'closed', fields: { status: 'closed' }, expected: ['Renew', 'Edit', 'Delete'] },
  { state: 'removed', fields: { status: 'removed' }, expected: ['Delete'] },
])('a post that is $state offers $expected', async ({ fields, expected }) => {
  await renderOwnPost(fields);

  const buttons = screen.getAllByRole('button', { name: /Renew|Edit|Mark closed|Delete/ });
  expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expected);
});

test('Edit opens the editor', async () => {
  const view = await renderMyPosts({ active: [buildPost()] });

  await pressButton('Edit');

  expect(view.getPathname()).toBe('/editor');
});

test('a refused renewal says what to do next', async () => {
  mockApi.onPost('/posts/post-1/renew').reply(409, { code: 'active_post_limit' });
  await renderOwnPost({ status: 'closed' });

  await pressButton('Renew');

  expect(await screen.findByText(/limit of 20 active posts/)).toBeOnTheScreen();
});

test('closing a post that was removed meanwhile refreshes the list', async () => {
  await renderOwnPost();
  mockApi.onPost('/posts/post-1/close').reply(409, { code: 'post_removed' });
  mockApi.onGet('/account/posts').reply(200, buildPage([]));

  await pressButton('Mark closed');

  expect(await screen.findByText('No active posts')).toBeOnTheScreen();
});

test('cancelling the confirmation deletes nothing', async () => {
  await renderOwnPost();
  await pressButton('Delete');

  await pressButton('Cancel');

  expect(getRequests('delete', '/posts/post-1')).toEqual([]);
});

test('a failed deletion shows its cause in the sheet', async () => {
  mockApi.onDelete('/posts/post-1').timeout();
  await renderOwnPost();
  await pressButton('Delete');

  await pressButton('Delete post');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

test('deleting a post that is already gone succeeds', async () => {
  mockApi.onDelete('/posts/post-1').reply(404, { code: 'not_found' });
  await renderOwnPost();
  await pressButton('Delete');

  await pressButton('Delete post');

  expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
});

test('writes are disabled offline', async () => {
  await renderOwnPost();

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByRole('button', { name: 'Mark closed' })).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test('the Active tab leads to unread answers on a closed post', async () => {
  mockApi.onGet('/account/unread-answers').reply(200, [{ postId: 'post-1', count: 2 }]);
  await renderMyPosts({ closed: [buildPost({ category: 'help', status: 'closed' })] });

  await pressButton('View');

  expect(await screen.findByRole('link')).toHaveTextContent(/2 new answers/);
});

test('a guest is offered sign-in', async () => {
  const view = await renderApp('/my-posts');

  await pressButton('Sign in');

  expect(view.getPathname()).toBe('/sign-in');
});
