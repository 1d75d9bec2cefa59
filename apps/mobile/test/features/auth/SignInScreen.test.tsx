import { onlineManager } from '@tanstack/react-query';
import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fillField, mockSignIn } from '@test/support/signIn';
import { act, screen, waitFor } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

async function submitEmail(text) {
  await renderApp('/sign-in');
  await fillField('E-mail', text);
  await pressButton('Send code');
}

test.each([
  ['answer', 'Sign in to answer'],
  ['unknown', 'Sign in to Qiaolin'],
])('the reason %s has the headline %j', async (reason, name) => {
  await renderApp(`/sign-in?reason=${reason}`);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test.each(['/sign-in/code', '/sign-in/name'])('a link to %s opens the first step', async (url) => {
  await renderApp(url);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test.each([' Mei@Example.com ', 'ｍｅｉ＠example。com'])(
  '%j is sent as a clean address',
  async (text) => {
    mockSignIn(buildAccount());

    await submitEmail(text);

    await screen.findByLabelText('6-digit code');
    const [request] = getRequests('post', '/auth/code');
    expect(JSON.parse(request.data)).toEqual({ email: 'mei@example.com', language: 'en' });
  }
);

test('a malformed address shows its cause and sends nothing', async () => {
  await submitEmail('mei@example');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(getRequests('post', '/auth/code')).toEqual([]);
});

test('an undeliverable address shows its cause', async () => {
  const body = { code: 'validation_failed', fields: { email: ['undeliverable'] } };
  mockApi.onPost('/auth/code').reply(400, body);

  await submitEmail('mei@example.com');

  expect(await screen.findByText(/can’t send e-mail to this address/)).toBeOnTheScreen();
});

test('the rate limit message says how long to wait', async () => {
  mockApi.onPost('/auth/code').reply(429, { code: 'rate_limited' }, { 'retry-after': '2500' });

  await submitEmail('mei@example.com');

  expect(await screen.findByText(/Try again in 42 minutes/)).toBeOnTheScreen();
});

test('Retry sends the code after a timeout', async () => {
  mockApi.onPost('/auth/code').timeoutOnce().onPost('/auth/code').replyOnce(204);
  await submitEmail('mei@example.com');

  await pressButton('Retry');

  expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
});

test('Send code is disabled while offline', async () => {
  await renderApp('/sign-in');
  const button = await screen.findByRole('button', { name: 'Send code' });

  await act(() => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

test.each(['Apple', 'Google'])('%s signs a known user in', async (provider) => {
  mockSignIn(buildAccount({ displayName: '林姐' }));
  await renderApp('/me');
  await pressButton('Sign in');

  await pressButton(`Continue with ${provider}`);

  expect(await screen.findByRole('heading', { name: '林姐' })).toBeOnTheScreen();
});

test('sign-in opened by a link ends on Home', async () => {
  mockSignIn(buildAccount());
  const { getPathname } = await renderApp('/sign-in');

  await pressButton('Continue with Google');

  await waitFor(() => expect(getPathname()).toBe('/'));
});

test('an unconfigured provider has no button', async () => {
  getServices().identityProviders = {};

  await renderApp('/sign-in');

  await screen.findByRole('button', { name: 'Send code' });
  expect(screen.queryByRole('button', { name: /Continue with/ })).not.toBeOnTheScreen();
});

test('cancelling a provider’s dialog shows no error', async () => {
  getServices().identityProviders.google.authenticate = async () => null;
  await renderApp('/sign-in');

  await pressButton('Continue with Google');
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.queryByText(/Try again/)).not.toBeOnTheScreen();
  expect(getRequests('post', '/auth/google')).toEqual([]);
});

test('a provider’s failure suggests e-mail', async () => {
  getServices().identityProviders.google.authenticate = () =>
    Promise.reject(new Error('Play services are unavailable.'));
  await renderApp('/sign-in');

  await pressButton('Continue with Google');

  expect(await screen.findByText(/Try again, or use e-mail/)).toBeOnTheScreen();
});
