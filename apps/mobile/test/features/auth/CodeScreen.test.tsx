import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fillField, mockSignIn } from '@test/support/signIn';
import { act, screen } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

const CODE_LABEL = '6-digit code';

/** Moves the clock as a stay in another app does, during which no timer runs. */
async function skipSeconds(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  await act(() => jest.advanceTimersByTimeAsync(250));
}

beforeEach(async () => {
  mockSignIn(buildAccount());
  await renderApp('/me');
  await pressButton('Sign in');
  await fillField('E-mail', 'lin@example.com');
  await pressButton('Send code');
  await screen.findByLabelText(CODE_LABEL);
});

test('the field accepts the system’s one-time code', () => {
  expect(screen.getByLabelText(CODE_LABEL).props).toMatchObject({
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
  });
});

test('the sixth digit stores the session in secure storage', async () => {
  await fillField(CODE_LABEL, '481516');

  await screen.findByText('Signed in');
  expect(await getServices().secureStorage.getItem('session')).toContain('new-token');
});

test('a wrong code empties the field and shows its cause', async () => {
  mockApi.onPost('/auth/code/verify').reply(400, { code: 'code_invalid' });

  await fillField(CODE_LABEL, '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('Retry sends the same code after a timeout', async () => {
  mockApi.onPost('/auth/code/verify').timeout();
  await fillField(CODE_LABEL, '481516');
  await screen.findByText(/taking too long/);
  mockSignIn(buildAccount());

  await pressButton('Retry');

  await screen.findByText('Signed in');
  const requests = getRequests('post', '/auth/code/verify');
  expect(requests.map((request) => JSON.parse(request.data).code)).toEqual(['481516', '481516']);
});

test('resending waits for the countdown', async () => {
  await skipSeconds(18);

  expect(screen.getByText(/resend in 42\ss/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).not.toBeOnTheScreen();
});

test('a resend restarts the countdown', async () => {
  await skipSeconds(60);

  await pressButton('Send a new code');

  expect(await screen.findByText(/resend in 60\ss/)).toBeOnTheScreen();
});

test('returning with the same address sends no second code', async () => {
  await pressButton('Back');

  await pressButton('Enter the code we sent');

  await screen.findByLabelText(CODE_LABEL);
  expect(getRequests('post', '/auth/code')).toHaveLength(1);
});

test('an expired code is not offered again', async () => {
  await pressButton('Back');

  await skipSeconds(600);

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
