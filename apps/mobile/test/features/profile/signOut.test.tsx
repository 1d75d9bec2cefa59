import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { grantModelConsent, useHasModelConsent } from '@/features/consent/consentStore';
import { getServices } from '@/services/registry';

const PRIVATE_STORE_KEY = 'store.private.example';

async function signOut() {
  await pressButton('Sign out');
  await fireEvent.press(screen.getByLabelText('Sign out'));
  await screen.findByText('Signed out');
}

async function confirmDeletion() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

async function deleteAccount() {
  await confirmDeletion();
  await screen.findByText('Your account was deleted');
}

beforeEach(async () => {
  const services = getServices();
  services.files = {
    ...services.files,
    listDraftFiles: () => ['draft.jpg'],
    deleteDraftFile: jest.fn(),
  };
  mockApi.onDelete('/auth/session').networkError();
  mockApi.onDelete('/account').reply(204);
  await AsyncStorage.setItem(PRIVATE_STORE_KEY, '{}');
  await renderApp('/me', { account: buildAccount({ email: 'lin@example.com' }) });
  await screen.findByText('lin@example.com');
});

describe.each([
  ['sign-out', signOut],
  ['account deletion', deleteAccount],
])('%s', (_name, endSession) => {
  test('removes the token', async () => {
    await endSession();

    expect(await getServices().secureStorage.getItem('session')).toBeNull();
  });

  test('removes private stores', async () => {
    await endSession();

    expect(await AsyncStorage.getItem(PRIVATE_STORE_KEY)).toBeNull();
  });

  test('removes draft photos', async () => {
    await endSession();

    expect(getServices().files.deleteDraftFile).toHaveBeenCalledWith('draft.jpg');
  });

  test('keeps the city', async () => {
    await endSession();

    expect(screen.getByRole('button', { name: /^City/ })).toHaveTextContent(/New York/);
  });
});

test('sign-out asks the server to revoke the token', async () => {
  await signOut();

  const [request] = getRequests('delete', '/auth/session');
  expect(request.headers.Authorization).toBe('Bearer session-token');
});

test('sign-out with an expired token does not open sign-in', async () => {
  mockApi.onDelete('/auth/session').reply(401, { code: 'not_authenticated' });

  await signOut();

  expect(screen.getByRole('heading', { name: 'Hello, neighbour' })).toBeOnTheScreen();
});

test('a failed deletion keeps the session', async () => {
  mockApi.onDelete('/account').reply(503);

  await confirmDeletion();

  await screen.findByText(/unavailable for a moment/);
  expect(await getServices().secureStorage.getItem('session')).toContain('session-token');
});

test('deletion is disabled while offline', async () => {
  await act(() => onlineManager.setOnline(false));

  const row = screen.getByRole('button', { name: /^Delete account/ });
  expect(row).toBeDisabled();
  expect(row).toHaveTextContent(/Needs connection/);
});

test('a retry completes a deletion whose response was lost', async () => {
  mockApi.resetHandlers();
  mockApi.onDelete('/account').timeoutOnce();
  mockApi.onDelete('/account').replyOnce(401, { code: 'not_authenticated' });
  await confirmDeletion();
  await screen.findByText(/taking too long/);

  await pressButton('Delete my account');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
});

test('signing out withdraws the consent to AI processing', async () => {
  await act(grantModelConsent);

  await signOut();

  expect((await renderHook(useHasModelConsent)).result.current).toBe(false);
});
