import { randomInt } from 'node:crypto';

import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const cityId = 'us-houston';
const ACCOUNT_URL = `${API_URL}/account`;

test('profile of a guest', async ({ page, t, capture }) => {
  await openApp(page, '/me', { cityId });
  await expect(page.getByText(t('profile.guest.title'))).toBeVisible();
  await capture('profile-guest');

  await page.goto('/settings/contacts');
  await expect(page.getByText(t('profile.contacts.guestTitle'))).toBeVisible();
  await capture('profile-contacts-guest');
});

test('profile and its sheets', async ({ page, server, t, capture }) => {
  const login = await server.createLogin({
    displayName: '林姐',
    email: `lin${randomInt(1_000_000)}@example.com`,
    defaultPhone: '+17135550142',
    defaultWechat: 'linjie_88',
  });
  await openApp(page, '/me', { cityId, login });
  await expect(page.getByRole('heading', { name: '林姐' })).toBeVisible();
  await capture('profile');

  const buttonBySheet = {
    name: t('profile.name.edit'),
    language: t('profile.language'),
    appearance: t('profile.appearance.title'),
    'sign-out': t('profile.signOut.label'),
    deletion: t('profile.deletion.label'),
  };
  for (const [sheet, name] of Object.entries(buttonBySheet)) {
    await page.getByRole('button', { name }).click();
    await capture(`profile-${sheet}`);
    await page.getByRole('button', { name: t('common.close'), exact: true }).click();
  }

  const deletionRow = page.getByRole('button', { name: buttonBySheet.deletion });
  await page.context().setOffline(true);
  await expect(deletionRow).toBeDisabled();
  await deletionRow.evaluate((element) => element.scrollIntoView());
  await capture('profile-offline');
});

test('suspended profile with the longest name', async ({ page, server, t, capture }) => {
  const login = await server.createLogin({
    displayName: '休斯敦百利大道老四川家常菜馆人事部陈经理（招聘请直接打电话）',
    status: 'suspended',
  });
  await openApp(page, '/me', { cityId, login });
  await expect(page.getByText(t('profile.suspended.title'))).toBeVisible();
  await capture('profile-suspended');
});

test('loading and failed profile', async ({ page, server, t, capture }) => {
  await page.route(ACCOUNT_URL, () => {});
  await openApp(page, '/me', { cityId, login: await server.createLogin() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('profile-loading');

  await expect(page.getByText(t('errors.timeout'))).toBeVisible();
  await capture('profile-error');

  await page.getByRole('button', { name: t('profile.contacts.title') }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('profile-contacts-loading');
});

test('default contacts', async ({ page, server, t, capture }) => {
  const login = await server.createLogin({
    defaultPhone: '+17135550142',
    defaultWechat: 'linjie_88',
  });
  await openApp(page, '/me', { cityId, login });
  await page.getByRole('button', { name: t('profile.contacts.title') }).click();
  await expect(page.getByText(t('profile.contacts.description'))).toBeVisible();
  await capture('profile-contacts');

  await page.getByRole('textbox', { name: t('contacts.method.whatsapp') }).fill('555 01');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('profile-contacts-invalid');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-contacts-discard');
});
