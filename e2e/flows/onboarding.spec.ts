import { expect, openApp, test } from '../support/test';

const SEVILLE = { latitude: 37.39, longitude: -5.99 };

test('acceptance 1: a granted location leads to Home of the detected, empty city', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(SEVILLE);
  await openApp(page, '/', { cityId: null });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Yes, show Seville' }).click();

  await expect(page.getByRole('button', { name: 'Seville, change city' })).toBeVisible();
  await expect(page.getByText('No posts in Seville yet — be the first')).toBeVisible();
  await expect(page.getByRole('button').filter({ hasText: /^Post$/ })).toBeVisible();
});

test('acceptance 2: a denied location opens the picker, and a choice opens Home', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await openApp(page, '/', { cityId: null });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location is off, so pick a city below.')).toBeVisible();
  await page.getByRole('searchbox').fill('马德里');
  await page.getByRole('button', { name: 'Madrid' }).click();

  await expect(page.getByRole('heading', { name: 'New in Madrid' })).toBeVisible();
});

test('the language and city of onboarding survive a restart', async ({ page }) => {
  await openApp(page, '/', { cityId: null });
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('button', { name: 'Continuar' }).click();
  await page.getByRole('button', { name: 'Elegir una ciudad' }).click();
  await page.getByRole('searchbox').fill('sevi');
  await page.getByRole('button', { name: 'Sevilla' }).click();
  await expect(page).toHaveURL('/');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Lo último en Sevilla' })).toBeVisible();
});

test('changing city on Home shows the posts of the new city', async ({ page }) => {
  await openApp(page, '/', { cityId: 'es-seville' });

  await page.getByRole('button', { name: 'Seville, change city' }).click();
  await page.getByRole('searchbox').fill('flushing');
  await page.getByRole('button', { name: 'New York' }).click();

  await expect(page.getByRole('link').first()).toContainText('法拉盛川菜馆请炒锅');
});
