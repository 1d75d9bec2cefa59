import { buildAccount } from '@test/support/factories';
import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

const BLOCKED_USER = { id: 'user-2', displayName: 'Leo', blockedAt: '2026-12-01T12:00:00Z' };

async function pressUnblock() {
  mockApi.onGet('/account/blocks').replyOnce(200, buildPage([BLOCKED_USER]));
  await renderApp('/settings/blocked-users', { account: buildAccount() });
  await fireEvent.press(await screen.findByRole('button', { name: 'Unblock Leo' }));
}

test('an unblocked person leaves the list even if its refetch fails', async () => {
  mockApi.onDelete('/account/blocks/user-2').reply(204);

  await pressUnblock();

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('a failed unblock shows its error and keeps the person', async () => {
  mockApi.onDelete('/account/blocks/user-2').reply(503);

  await pressUnblock();

  expect(await screen.findByText(/Qiaolin is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Leo')).toBeOnTheScreen();
});

test('a guest is offered sign-in', async () => {
  await renderApp('/settings/blocked-users');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
