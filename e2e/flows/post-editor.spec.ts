import { addPhotos, fillJob, pressSave, startJobPost } from '../support/editor';
import { API_URL } from '../support/environment';
import { createEmailAddress, signInByCode } from '../support/signIn';
import { expect, openApp, test } from '../support/test';

const cityId = 'us-seattle';
const DEFAULT_CONTACT = { defaultPhone: '+12065550142' };

async function openJobEditor(page, login) {
  await openApp(page, '/editor?category=job', { cityId, login });
}

async function listOwnTitles(server, login) {
  const { results } = await server.call('GET', '/account/posts', { login });
  return results.map((post) => post.title);
}

test('acceptance 3: a job with two photos and WhatsApp only is published', async ({
  page,
  server,
}) => {
  await openApp(page, '/', { cityId, login: await server.createLogin() });
  await startJobPost(page);
  await fillJob(page, 'Wok cook wanted');
  await addPhotos(page, ['restaurant', 'kitchen']);
  await page.getByRole('textbox', { name: 'WhatsApp' }).fill('(206) 555-0142');

  await pressSave(page);

  await expect(page.getByRole('button', { name: /^Photo 1 of 2/ })).toBeVisible();
  const contactButtons = page.getByRole('button', { name: /^(Phone|WhatsApp|WeChat|E-mail)/ });
  await expect(contactButtons).toHaveText([/WhatsApp/]);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Jobs', exact: true }).click();
  await page.getByRole('radio', { name: 'Restaurant' }).click();
  await expect(page.getByRole('link', { name: /Wok cook wanted/ })).toContainText('$18 /hour');
});

test('acceptance 4: a post without a contact is not saved', async ({ page, server }) => {
  const login = await server.createLogin();
  await openJobEditor(page, login);
  await fillJob(page, 'Cashier wanted');

  await pressSave(page);

  await expect(page.getByText('Add at least one contact')).toBeInViewport();
  expect(await listOwnTitles(server, login)).toEqual([]);
});

test('acceptance 11: a user with 20 active posts sees the limit', async ({ page, server }) => {
  const login = await server.createLogin(DEFAULT_CONTACT);
  for (let index = 0; index < 20; index++) {
    await server.createPost({ cityId, category: 'item', ownerId: login.user.id });
  }
  await openJobEditor(page, login);
  await fillJob(page, 'Dishwasher wanted');

  await pressSave(page);

  await expect(page.getByText('You’ve reached the limit of 20 active posts.')).toBeVisible();
});

test('Save scrolls back to the first error', async ({ page, server }) => {
  await openJobEditor(page, await server.createLogin());
  await page.getByRole('textbox', { name: 'E-mail' }).fill('not an address');

  await pressSave(page);

  await expect(page.getByText('Write at least 4 characters.')).toBeInViewport();
});

test('a draft and its unsent photo survive a restart', async ({ page, server }) => {
  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await openJobEditor(page, await server.createLogin(DEFAULT_CONTACT));
  await fillJob(page, '中餐馆请油锅');
  await addPhotos(page, ['restaurant']);
  await expect(page.getByRole('button', { name: 'Retry photo 1' })).toBeVisible();

  await page.reload();
  await pressSave(page);

  await expect(page.getByRole('heading', { name: '中餐馆请油锅' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo 1 of 1/ })).toBeVisible();
});

test('a failed photo blocks Save until its retry succeeds', async ({ page, server }) => {
  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await openJobEditor(page, await server.createLogin());
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await addPhotos(page, ['restaurant']);
  await expect(saveButton).toBeDisabled();

  await page.getByRole('button', { name: 'Retry photo 1' }).click();

  await expect(page.getByText('Cover')).toBeVisible();
  await expect(saveButton).toBeEnabled();
});

test('a change after a lost response ends up in the one post', async ({ page, server }) => {
  const login = await server.createLogin(DEFAULT_CONTACT);
  const dropResponse = (route) => route.fetch().then(() => route.fulfill({ status: 504 }));
  await page.route(`${API_URL}/posts`, dropResponse, { times: 1 });
  await openJobEditor(page, login);
  await fillJob(page, 'Waiter wanted');
  await pressSave(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Title' }).fill('Two waiters wanted');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'Two waiters wanted' })).toBeVisible();
  expect(await listOwnTitles(server, login)).toEqual(['Two waiters wanted']);
});

test('a 401 at Save publishes the form after sign-in', async ({ page, server }) => {
  const email = createEmailAddress();
  const login = await server.createLogin({ email, ...DEFAULT_CONTACT });
  await openJobEditor(page, login);
  await fillJob(page, 'Sushi chef wanted');
  await addPhotos(page, ['restaurant']);
  await expect(page.getByText('Cover')).toBeVisible();
  await server.call('DELETE', '/auth/session', { login });

  await pressSave(page);
  await signInByCode(page, server, email);

  await expect(page.getByRole('heading', { name: 'Sushi chef wanted' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo 1 of 1/ })).toBeVisible();
});

test('an edit returns to the changed post', async ({ page, server }) => {
  const login = await server.createLogin();
  const post = await server.createPost({ cityId, category: 'rental', ownerId: login.user.id });
  await openApp(page, `/posts/${post.id}`, { cityId, login });
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await page.getByRole('textbox', { name: 'Rent' }).fill('1.200');
  await pressSave(page);

  await expect(page.getByText('$1,200')).toBeVisible();
});
