import { addPhotos, fillJob, pressSave, startJobPost } from '../support/editor';
import { createEmailAddress, signInByCode } from '../support/signIn';
import { expect, openApp, test } from '../support/test';

const cityId = 'us-philadelphia';

async function openSearchResult(page, query, title) {
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  const response = page.waitForResponse((candidate) => candidate.url().includes(`q=${query}`));
  await page.getByRole('searchbox').fill(query);
  await response;
  await expect(page.getByRole('link')).toHaveText([new RegExp(title)]);
  await page.getByRole('link').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

test('a new user finds a post, then publishes a job that another user finds', async ({
  page,
  browser,
  server,
}) => {
  await server.createPost({ cityId, category: 'item', title: 'Sofa in good condition' });
  await server.createPost({ cityId, category: 'rental', title: 'Room in Chinatown' });

  await test.step('pick a city', async () => {
    await openApp(page, '/', { cityId: null });
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: 'Choose a city' }).click();
    await page.getByRole('searchbox').fill('费城');
    await page.getByRole('button', { name: 'Philadelphia' }).click();
  });

  await test.step('search and open a post', async () => {
    await openSearchResult(page, 'sofa', 'Sofa in good condition');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('sign in by mailed code', async () => {
    await startJobPost(page);
    await signInByCode(page, server, createEmailAddress());
    await page.getByLabel('Display name').fill('林姐');
    await page.getByRole('button', { name: 'Continue' }).click();
  });

  await test.step('publish a job with two photos', async () => {
    await fillJob(page, '中餐馆请熟手企台');
    await addPhotos(page, ['restaurant', 'kitchen']);
    await page.getByRole('textbox', { name: 'Phone' }).fill('215-555-0142');
    await pressSave(page);
    await expect(page.getByRole('heading', { name: '中餐馆请熟手企台' })).toBeVisible();
  });

  await test.step('find it on another phone', async () => {
    const otherPage = await browser.newPage();
    await openApp(otherPage, '/', { cityId });
    await openSearchResult(otherPage, 'waiter', '中餐馆请熟手企台');
    await expect(otherPage.getByRole('button', { name: /^Photo 1 of 2/ })).toBeVisible();
    await expect(otherPage.getByRole('button', { name: 'Call' })).toBeVisible();
    await otherPage.close();
  });
});
