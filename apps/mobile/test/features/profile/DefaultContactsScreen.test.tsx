import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fillField } from '@test/support/signIn';
import { screen, waitFor } from '@testing-library/react-native';

async function openContacts(overrides = {}) {
  mockApi.onPatch('/account').reply(200, buildAccount());
  const app = await renderApp('/me', { account: buildAccount(overrides) });
  await pressButton(/^Contact details/);
  await screen.findByLabelText('WeChat');
  return app;
}

async function saveContacts() {
  await pressButton('Save');
  await screen.findByText('Contact details saved');
  return JSON.parse(getRequests('patch', '/account')[0].data);
}

test('a local number is saved in E.164', async () => {
  await openContacts();

  await fillField('Phone', '(212) 555-0142');

  expect(await saveContacts()).toMatchObject({ defaultPhone: '+12125550142' });
});

test('an emptied field removes the contact', async () => {
  await openContacts({ defaultWechat: 'linjie_88' });

  await fillField('WeChat', '');

  expect(await saveContacts()).toMatchObject({ defaultWechat: null });
});

test('the sign-in address is not offered as a contact', async () => {
  await openContacts({ email: 'lin@example.com' });

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
});

test('Back leaves an unchanged form at once', async () => {
  const { getPathname } = await openContacts({ defaultPhone: '+12125550142' });

  await pressButton('Back');

  await waitFor(() => expect(getPathname()).toBe('/me'));
});

test('Cancel keeps unsaved changes', async () => {
  await openContacts();
  await fillField('WeChat', 'linjie_88');
  await pressButton('Back');

  await pressButton('Cancel');

  expect(screen.getByLabelText('WeChat')).toHaveDisplayValue('linjie_88');
});

test('Discard leaves without saving', async () => {
  const { getPathname } = await openContacts();
  await fillField('WeChat', 'linjie_88');
  await pressButton('Back');

  await pressButton('Discard');

  await waitFor(() => expect(getPathname()).toBe('/me'));
  expect(getRequests('patch', '/account')).toEqual([]);
});

test('a guest who follows a link is asked to sign in', async () => {
  await renderApp('/settings/contacts');

  expect(await screen.findByText('Sign in to save your contact details')).toBeOnTheScreen();
});
