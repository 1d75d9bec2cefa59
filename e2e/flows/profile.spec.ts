import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/test';

const cityId = 'us-houston';

async function chooseLanguage(page, name) {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name }).click();
}

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Signed out')).toBeVisible();
}

test('acceptance 12: Spanish changes the menus and leaves post text unchanged', async ({
  page,
  server,
}) => {
  const post = await server.createPost({ category: 'job', cityId, title: '百利大道请熟手炒锅' });
  await openApp(page, '/', { cityId });
  await page.getByRole('tab', { name: 'Me', exact: true }).click();

  await chooseLanguage(page, 'Español');

  await expect(page.getByRole('tab')).toHaveText(['Inicio', 'Guardados', 'Anuncios', 'Perfil']);
  await expect(page.getByRole('button', { name: 'Apariencia' })).toContainText('Sistema');
  await page.getByRole('tab', { name: 'Inicio' }).click();
  await expect(page.getByRole('button', { name: 'Traducir' })).toBeVisible();
  await expect(page.getByRole('link', { name: post.title })).toContainText('Restaurante');
});

test('the language and the city reach the account', async ({ page, server }) => {
  const login = await server.createLogin();
  await openApp(page, '/me', { cityId, login });

  await chooseLanguage(page, 'Español');

  await expect
    .poll(() => server.call('GET', '/account', { login }))
    .toMatchObject({ uiLanguage: 'es', cityId });
});

test('a guest changes the city', async ({ page }) => {
  await openApp(page, '/me', { cityId });

  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('searchbox').fill('Chicago');
  await page.getByText('Chicago', { exact: true }).click();

  await expect(page.getByRole('button', { name: 'City Chicago' })).toBeVisible();
});

test('a changed name shows on the user’s posts', async ({ page, server }) => {
  const login = await server.createLogin();
  const post = await server.createPost({ category: 'item', cityId, ownerId: login.user.id });
  await openApp(page, '/my-posts', { cityId, login });
  await page.getByRole('link', { name: post.title }).click();
  await expect(page.getByText(login.user.displayName)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Change name' }).click();
  await page.getByLabel('Display name').fill('小周');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('tab', { name: 'My posts' }).click();
  await page.getByRole('link', { name: post.title }).click();
  await expect(page.getByText('小周').filter({ visible: true })).toBeVisible();
});

test('default contacts prefill the editor', async ({ page, server }) => {
  await openApp(page, '/me', { cityId, login: await server.createLogin() });
  await page.getByRole('button', { name: 'Contact details' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('713 555 0142');
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.getByRole('button', { name: 'A job' }).click();

  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue(/713\D+555\D+0142/);
});

test('sign-out revokes the session', async ({ page, server, request }) => {
  const login = await server.createLogin();
  const headers = { Authorization: `Bearer ${login.token}` };
  await openApp(page, '/me', { cityId, login });

  await signOut(page);

  await expect
    .poll(async () => (await request.get(`${API_URL}/account`, { headers })).status())
    .toBe(401);
});

test('sign-out without a connection removes the account from the phone', async ({
  page,
  server,
}) => {
  const login = await server.createLogin();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, '/me', { cityId, login });
  await expect.poll(readStorage).toContain(login.user.email);
  await page.context().setOffline(true);

  await signOut(page);

  await expect.poll(readStorage).not.toContain(login.user.id);
});

test('account deletion removes the user’s posts and signs out', async ({ page, server }) => {
  const login = await server.createLogin();
  const title = '糖城主卧出租';
  await server.createPost({ category: 'rental', cityId, title, ownerId: login.user.id });
  await server.createPost({ category: 'rental', cityId, title: '中国城单间出租' });
  await openApp(page, '/', { cityId, login });
  await expect(page.getByText(title)).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('中国城单间出租')).toBeVisible();
  await expect(page.getByText(title)).toBeHidden();
});
