import { expect, openApp, test } from '../support/test';

test('a post that a guest saved says so after its owner closes it', async ({ page, server }) => {
  const cityId = 'nl-amsterdam';
  const login = await server.createLogin();
  const post = await server.createPost({ cityId, category: 'item', ownerId: login.user.id });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await page.getByRole('button', { name: 'Save post' }).click();

  await server.call('POST', `/posts/${post.id}/close`, { login });
  await page.goto('/saved');

  await expect(page.getByRole('link', { name: post.title })).toContainText('No longer available');
});

test('a saved search counts its new posts until it is opened', async ({ page, server }) => {
  const cityId = 'it-prato';
  await server.createPost({ cityId, category: 'job', title: '服装厂请车工' });
  await openApp(page, '/saved', { cityId });
  await page.getByRole('button', { name: 'Start searching' }).click();
  await page.getByRole('searchbox').fill('车工');
  await page.getByRole('button', { name: 'Save this search' }).click();
  for (const title of ['急招熟手车工', '请车工两名', '仓库招打包工']) {
    await server.createPost({ cityId, category: 'job', title });
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: '2 new' }).click();
  await expect(page.getByRole('link')).toHaveCount(3);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('link')).toHaveText(['车工Prato']);
});
