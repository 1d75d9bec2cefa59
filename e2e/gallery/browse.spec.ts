import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const LIST_URL = `${API_URL}/posts?*`;

test('home', async ({ page, t, capture }) => {
  await openApp(page);
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture('home');

  await page.getByRole('button', { name: t('posts.create'), exact: true }).click();
  await capture('home-new-post');
});

test('home in an empty city', async ({ page, t, capture }) => {
  await openApp(page, '/', { cityId: 'es-seville' });
  await expect(page.getByText(t('postList.empty.description'))).toBeVisible();
  await capture('home-empty');

  await page.getByRole('button', { name: t('posts.category.job'), exact: true }).click();
  await capture('list-empty');
});

test('category lists', async ({ page, t, capture }) => {
  await openApp(page);
  for (const category of ['job', 'rental', 'item', 'help']) {
    await page.getByRole('button', { name: t(`posts.category.${category}`), exact: true }).click();
    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(page.getByRole('link').first()).toBeVisible();
    await capture(`list-${category}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

for (const category of ['job', 'rental']) {
  test(`${category} filters`, async ({ page, t, capture }) => {
    await openApp(page, `/browse?category=${category}&district=Flushing`);
    await page.getByRole('button', { name: t('postList.filters.title') }).click();
    await capture(`list-filters-${category}`);
  });
}

test('list without results', async ({ page, t, capture }) => {
  await openApp(page, '/browse?category=rental&rentalType=shared&q=jacuzzi');
  await expect(page.getByText(t('postList.empty.noMatchHint'))).toBeVisible();
  await capture('list-no-results');
});

test('loading list', async ({ page, capture }) => {
  await page.route(LIST_URL, () => {});
  await openApp(page, '/browse?category=rental');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('list-loading');
});

test('failed list', async ({ page, t, capture }) => {
  await page.route(LIST_URL, (route) => route.fulfill({ status: 503 }));
  await openApp(page, '/browse?category=rental');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('list-error');
});

test('search across categories', async ({ page, t, capture }) => {
  const searches = ['炒锅', '法拉盛 单间', 'iphone', '双人床'].map((query) => ({ query }));
  await openApp(page, '/browse', { stores: { 'private.recentSearches': { searches } } });
  await expect(page.getByRole('link').first()).toBeVisible();
  await capture('list-search');

  await page.getByRole('searchbox').fill('单间');
  await page.getByRole('radio', { name: t('posts.category.rental') }).click();
  await page.getByRole('button', { name: t('posts.amountLabel.item') }).click();
  await page.getByLabel(t('postList.filters.maxPrice')).fill('1000');
  await capture('list-price-sheet');

  await page.getByRole('button', { name: t('postList.filters.apply') }).click();
  await capture('list-search-filtered');
});
