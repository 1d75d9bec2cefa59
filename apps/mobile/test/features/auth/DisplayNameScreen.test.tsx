import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fillField, mockSignIn } from '@test/support/signIn';
import { screen } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

async function submitName(text) {
  await fillField('Display name', text);
  await pressButton('Continue');
}

beforeEach(async () => {
  mockSignIn(buildAccount({ displayName: '' }));
  mockApi.onPatch('/account').reply(200, buildAccount());
  await renderApp('/me');
  await pressButton('Sign in');
  await pressButton('Continue with Google');
  await screen.findByLabelText('Display name');
});

test('the provider’s name is suggested', () => {
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mei Lin');
});

test('no session is stored before the user has a name', async () => {
  expect(await getServices().secureStorage.getItem('session')).toBeNull();
});

test('closing the step leaves the user a guest', async () => {
  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the name is saved with the new token', async () => {
  await submitName('林姐');

  await screen.findByText('Signed in');
  expect(getRequests('patch', '/account')[0].headers.Authorization).toBe('Bearer new-token');
});

test.each([
  ['　Mei   Lin ', 'Mei Lin'],
  ['😀'.repeat(30), '😀'.repeat(30)],
])('%j is saved as %j', async (text, displayName) => {
  await submitName(text);

  await screen.findByText('Signed in');
  expect(JSON.parse(getRequests('patch', '/account')[0].data)).toEqual({ displayName });
});

test.each(['  ', '林', '😀', '林'.repeat(31)])('%j is refused for its length', async (text) => {
  await submitName(text);

  expect(await screen.findByText('Use 2 to 30 characters.')).toBeOnTheScreen();
});
