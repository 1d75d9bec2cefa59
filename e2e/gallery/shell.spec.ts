import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';
import { damageCachedPosts } from '../support/storage';

test('offline', async ({ page, t, capture }) => {
  await openApp(page, '/browse?category=rental');
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('rentalType'));
  await page.route(`${API_URL}/{health,posts*}`, (route) => route.abort());
  await page.reload();
  await expect(
    page.getByText(new RegExp(t('common.offlineWithCache', { time: '.+' })))
  ).toBeVisible();
  await capture('list-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByText(t('common.offlineHint'))).toBeVisible();
  await capture('home-offline-without-cache');
});

test('unknown link', async ({ page, t, capture }) => {
  await openApp(page, '/no/such/page');
  await expect(page.getByText(t('shell.notFound.title'))).toBeVisible();
  await capture('not-found');
});

test.describe(() => {
  test.use({ expectsConsoleErrors: true });

  test('root error', async ({ page, t, capture }) => {
    await openApp(page);
    await damageCachedPosts(page);
    await expect(page.getByText(t('shell.error.description'))).toBeVisible();
    await capture('root-error');
  });
});
