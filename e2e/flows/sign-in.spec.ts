import { API_URL } from '../support/environment';
import { createEmailAddress, receiveCode, signInByCode } from '../support/signIn';
import { expect, openApp, test } from '../support/test';

const cityId = 'us-chicago';

async function openSignIn(page) {
  await openApp(page, '/me', { cityId });
  await page.getByRole('button', { name: 'Sign in' }).click();
}

async function startJobPost(page) {
  await openApp(page, '/me', { cityId });
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'A job' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in to post' })).toBeVisible();
}

test('a new user signs in, takes a name and reaches the editor', async ({ page, server }) => {
  await startJobPost(page);

  await signInByCode(page, server, createEmailAddress());
  await page.getByLabel('Display name').fill('林姐');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/editor?category=job');
});

test('closing sign-in abandons the interrupted action', async ({ page }) => {
  await startJobPost(page);

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Hello, neighbour' })).toBeVisible();
});

test('a restart at the name step leaves the user a guest', async ({ page, server }) => {
  await openSignIn(page);
  await signInByCode(page, server, createEmailAddress());
  await expect(page.getByLabel('Display name')).toBeVisible();

  await page.goto('/me');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a code can be entered after a restart', async ({ page, server }) => {
  const { user } = await server.createLogin({ displayName: '老王' });
  await openSignIn(page);
  const code = await receiveCode(page, server, user.email);

  await page.goto('/me');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Enter the code we sent' }).click();
  await page.getByLabel('6-digit code').pressSequentially(code);

  await expect(page.getByRole('heading', { name: '老王' })).toBeVisible();
});

test('a save that gets a 401 completes after sign-in', async ({ page, server }) => {
  const login = await server.createLogin({ cityId, uiLanguage: 'en' });
  await openApp(page, '/me', { cityId, login });
  await page.getByRole('button', { name: 'Contact details' }).click();
  await page.getByRole('textbox', { name: 'WeChat' }).fill('linjie_88');
  await server.call('DELETE', '/auth/session', { login });

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await signInByCode(page, server, login.user.email);

  await expect(page.getByRole('button', { name: 'Contact details' })).toContainText('1 saved');
});

test('the Google stand-in signs in as the test login', async ({ page }) => {
  // Other tests share the test login, so this page must not copy its preferences to it.
  await page.route(`${API_URL}/account`, (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 503 }) : route.continue()
  );
  await openSignIn(page);

  await page.getByRole('button', { name: 'Continue with Google' }).click();

  await expect(page.getByText('lin@example.com')).toBeVisible();
});
