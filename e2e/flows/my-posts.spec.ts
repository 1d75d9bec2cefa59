import { createAnswer } from '../support/answers';
import { expect, openApp, test } from '../support/test';

const cityId = 'ca-vancouver';

async function createOwnPost(server, fields) {
  const login = await server.createLogin({ cityId, uiLanguage: 'en' });
  const post = await server.createPost({ cityId, ownerId: login.user.id, ...fields });
  return { login, post };
}

test('acceptance 9: an expired post is hidden and closed until it is renewed', async ({
  page,
  server,
}) => {
  const { login } = await createOwnPost(server, {
    category: 'rental',
    title: 'Room near Metrotown',
    expiresAt: new Date(Date.now() - 60_000).toISOString(),
  });
  await server.createPost({ cityId, category: 'rental', title: 'Basement suite' });
  const card = page.getByRole('link', { name: /Room near Metrotown/ });
  await openApp(page, '/', { cityId, login });
  await expect(page.getByRole('link', { name: /Basement suite/ })).toBeVisible();
  await expect(card).toBeHidden();

  await page.getByRole('tab', { name: 'My posts' }).click();
  await page.getByRole('radio', { name: 'Closed · 1' }).click();
  await expect(card).toContainText('Expired');

  await page.getByRole('button', { name: 'Renew' }).click();
  await page.getByRole('radio', { name: 'Active · 1' }).click();
  await expect(card).toContainText('30 days left');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card).toContainText('Available now');
});

test('Mark closed moves a post to the Closed tab', async ({ page, server }) => {
  const { login } = await createOwnPost(server, { category: 'item', title: 'Rice cooker' });
  await openApp(page, '/my-posts', { cityId, login });

  await page.getByRole('button', { name: 'Mark closed' }).click();

  await expect(page.getByText('No active posts')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed · 1' }).click();
  await expect(page.getByRole('link', { name: /Rice cooker/ })).toContainText('Ended just now');
});

test('deleting a post on its detail returns to a list without it', async ({ page, server }) => {
  const { login } = await createOwnPost(server, { category: 'item', title: 'Folding table' });
  await openApp(page, '/my-posts', { cityId, login });
  await page.getByRole('link', { name: /Folding table/ }).click();
  await expect(page.getByText('Active · 30 days left')).toBeVisible();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete post' }).click();

  await expect(page.getByText('No active posts')).toBeVisible();
  expect(await server.call('GET', '/account', { login })).toMatchObject({
    activePostCount: 0,
    closedPostCount: 0,
  });
});

test('the unread badge shows until the asker opens the thread', async ({ page, server }) => {
  const { login, post } = await createOwnPost(server, { category: 'help' });
  await createAnswer(server, post, 'Try the clinic on Kingsway.');
  await createAnswer(server, post, 'Ask for an interpreter.');
  await openApp(page, '/', { cityId, login });

  await page.getByRole('tab', { name: 'My posts, 2 new answers' }).click();
  await page.getByRole('link', { name: /2 new answers/ }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'My posts', exact: true })).toBeVisible();
  await expect(page.getByRole('link')).toContainText('2 answers');
});
