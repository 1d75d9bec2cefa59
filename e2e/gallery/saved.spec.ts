import { randomUUID } from 'node:crypto';

import { expect, openApp, test } from '../support/gallery';

function buildSearch(filters, cityId = 'us-new-york') {
  return { cityId, filters, newestSeenAt: null };
}

test('Saved, from empty to one search', async ({ page, t, capture }) => {
  await openApp(page, '/saved');
  await expect(page.getByText(t('saved.empty.title'))).toBeVisible();
  await capture('saved-empty');

  await page.getByRole('button', { name: t('saved.empty.action') }).click();
  await page.getByRole('searchbox').fill('法拉盛');
  await page.getByRole('button', { name: t('saved.searches.save') }).click();
  await capture('list-search-saved');

  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('saved-one-search');
});

test('Saved with searches and posts', async ({ page, server, t, capture }) => {
  const [rentals, jobs, questions] = await Promise.all(
    ['rental', 'job', 'help'].map(
      async (category) =>
        (await server.call('GET', `/posts?cityId=us-new-york&category=${category}`)).results
    )
  );
  const closedPost = await server.createPost({
    cityId: 'es-barcelona',
    category: 'item',
    status: 'closed',
  });
  const deletedPost = { ...closedPost, id: randomUUID() };
  const cards = [
    rentals.find((card) => card.thumbnailUrl),
    jobs[0],
    questions[0],
    closedPost,
    deletedPost,
  ];
  const searches = [
    buildSearch({ category: 'job', q: '炒锅', district: 'Flushing' }),
    buildSearch(
      {
        category: 'rental',
        rentalType: 'whole',
        listingType: 'offer',
        minPrice: 100,
        maxPrice: 300,
        priceUnit: 'month',
      },
      'es-madrid'
    ),
    buildSearch({}),
  ];
  const entries = cards.map((card) => ({ card, fetchedAt: Date.now() }));
  await openApp(page, '/saved', {
    stores: { savedPosts: { entries }, savedSearches: { searches } },
  });
  await expect(page.getByText(t('saved.searches.newCountOverflow', { count: 20 }))).toBeVisible();
  await capture('saved');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await page.getByRole('link').first().hover();
  await page.mouse.wheel(0, 2000);
  await capture('saved-offline-ended');
});

test('limit of saved searches', async ({ page, t, capture }) => {
  const searches = Array.from({ length: 10 }, (_, index) => buildSearch({ q: `query ${index}` }));
  await openApp(page, '/browse?category=job&jobType=restaurant', {
    stores: { savedSearches: { searches } },
  });
  await page.getByRole('button', { name: t('saved.searches.save') }).click();
  await capture('saved-limit');
});
