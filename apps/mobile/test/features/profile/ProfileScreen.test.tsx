import { onlineManager } from '@tanstack/react-query';
import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fillField } from '@test/support/signIn';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

async function renderProfile(overrides = {}) {
  await renderApp('/me', { account: buildAccount(overrides) });
  await screen.findByRole('heading', { name: '林姐' });
}

async function chooseOption(row, name) {
  await pressButton(row);
  await fireEvent.press(screen.getByRole('radio', { name }));
}

async function submitName(text) {
  await pressButton('Change name');
  await fillField('Display name', text);
  await pressButton('Save');
}

test('a guest’s language changes at once', async () => {
  await renderApp('/me');

  await chooseOption(/^Language/, '中文');

  expect(await screen.findByRole('button', { name: '登录' })).toBeOnTheScreen();
});

test('the appearance reaches the system', async () => {
  await renderApp('/me');

  await chooseOption(/^Appearance/, 'Dark');

  expect(getServices().system.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('a language chosen offline reaches the account after reconnection', async () => {
  mockApi.onPatch('/account').reply(200, buildAccount({ uiLanguage: 'es' }));
  await renderProfile();
  await act(() => onlineManager.setOnline(false));
  await chooseOption(/^Language/, 'Español');
  mockApi.resetHistory();

  await act(() => onlineManager.setOnline(true));

  await waitFor(() =>
    expect(JSON.parse(getRequests('patch', '/account')[0].data).uiLanguage).toBe('es')
  );
});

test('a failed preference update is not repeated in a loop', async () => {
  mockApi.onPatch('/account').reply(503);
  await renderProfile({ uiLanguage: 'zh' });

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(getRequests('patch', '/account')).toHaveLength(1);
});

test('a saved name shows in the header', async () => {
  await renderProfile();
  mockApi.onPatch('/account').reply(200, buildAccount({ displayName: '小周' }));
  mockApi.onGet('/account').reply(200, buildAccount({ displayName: '小周' }));

  await submitName('小周');

  expect(await screen.findByRole('heading', { name: '小周' })).toBeOnTheScreen();
});

test('a failed save keeps the typed name', async () => {
  mockApi.onPatch('/account').timeout();
  await renderProfile();

  await submitName('小周');

  await screen.findByText(/taking too long/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('小周');
});

test('the typed name survives a declined sign-in', async () => {
  mockApi.onPatch('/account').reply(401, { code: 'not_authenticated' });
  await renderProfile();
  await submitName('小周');
  await screen.findByRole('heading', { name: 'Sign in again' });

  await pressButton('Close');

  await screen.findByText('Sign in to continue.');
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('小周');
});

test('a suspended user sees a notice and can still delete the account', async () => {
  await renderProfile({ status: 'suspended' });

  expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
});
