import { expect, openApp, test } from '../support/test';

test('acceptance 5: the shared filter lists only the shared rental', async ({ page, server }) => {
  const cityId = 'us-boston';
  await server.createPost({
    cityId,
    category: 'rental',
    rentalType: 'shared',
    title: 'Room in a flat',
  });
  await server.createPost({
    cityId,
    category: 'rental',
    rentalType: 'whole',
    title: 'Entire flat',
  });
  await openApp(page, '/', { cityId });
  await page.getByRole('button', { name: 'Rentals' }).click();

  await page.getByRole('radio', { name: 'Shared' }).click();

  await expect(page.getByRole('link')).toHaveText([/Room in a flat/]);
});

test('scrolling through 45 posts shows each of them, and then the end', async ({
  page,
  server,
}) => {
  const cityId = 'pt-lisbon';
  const titles = Array.from({ length: 45 }, (_, index) => `Job number ${index}`);
  for (const title of titles) await server.createPost({ cityId, category: 'job', title });
  await openApp(page, '/browse?category=job', { cityId });
  await page.getByRole('link').first().hover();

  // The list recycles its cards, so only those near the viewport exist at any time.
  const seenTitles = new Set();
  await expect(async () => {
    for (const title of await page.getByText(/^Job number/).allTextContents())
      seenTitles.add(title);
    await page.mouse.wheel(0, 400);
    expect(seenTitles).toEqual(new Set(titles));
  }).toPass({ intervals: [200] });

  await expect(page.getByText('That’s everything')).toBeVisible();
});

test('a list opens with its selected chip in view', async ({ page }) => {
  await openApp(page, '/browse?category=job&jobType=driver');

  await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
});
