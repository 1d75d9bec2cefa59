import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/test';

const cityId = 'it-rome';
const API_ROUTES = `${API_URL}/**`;

async function restartWithoutApi(page, cachedText) {
  await page.waitForFunction(
    (text) => localStorage.getItem('queryCache')?.includes(text),
    cachedText
  );
  await page.route(API_ROUTES, (route) => route.abort());
  await page.reload();
}

test('a cold start without the API shows the cached list under the banner', async ({
  page,
  server,
}) => {
  await server.createPost({ cityId, category: 'job', title: 'Cached job' });
  await openApp(page, '/', { cityId });

  await restartWithoutApi(page, 'Cached job');

  await expect(page.getByText(/^Offline\. Showing posts from/)).toBeVisible();
  await expect(page.getByText('Cached job')).toBeVisible();
});

test('a cold start without the API shows a post that was opened before', async ({
  page,
  server,
}) => {
  const post = await server.createPost({ cityId, category: 'rental', body: 'Cached description' });
  await openApp(page, `/posts/${post.id}`, { cityId });

  await restartWithoutApi(page, 'Cached description');

  await expect(page.getByText('Cached description')).toBeVisible();
});

test('Home paints from the cache while no request has returned', async ({ page, server }) => {
  await server.createPost({ cityId, category: 'item', title: 'Cached sofa' });
  await openApp(page, '/', { cityId });
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('Cached sofa'));
  await page.route(API_ROUTES, () => {});

  await page.reload();

  await expect(page.getByText('Cached sofa')).toBeVisible();
});

test('the app recovers by itself when the API returns', async ({ page, server }) => {
  await server.createPost({ cityId, category: 'help', title: 'Posted during the outage' });
  await page.route(API_ROUTES, (route) => route.abort());
  await openApp(page, '/', { cityId });
  await expect(page.getByText('You’re offline.')).toBeVisible();

  await page.unroute(API_ROUTES);

  await expect(page.getByText('Posted during the outage')).toBeVisible();
  await expect(page.getByText('You’re offline.')).toBeHidden();
});

test('a list that gets no response offers Retry', async ({ page }) => {
  await page.route(`${API_URL}/posts?*`, () => {});

  await openApp(page, '/browse?category=job', { cityId });

  await expect(page.getByText('This is taking too long. Try again.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
