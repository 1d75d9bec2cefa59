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
