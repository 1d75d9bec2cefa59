import { expect, openApp, test } from '../support/gallery';

const BUENOS_AIRES = { latitude: -34.56, longitude: -58.45 };
const SHANGHAI = { latitude: 31.23, longitude: 121.47 };

test('onboarding with a position', async ({ page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(BUENOS_AIRES);
  await openApp(page, '/', { cityId: null });
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await capture('onboarding-language');

  await page.getByRole('button', { name: t('common.continue') }).click();
  await capture('onboarding-location');

  await page.getByRole('button', { name: t('cities.useLocation') }).click();
  await expect(page.getByText(t('onboarding.proposal.chooseAnother'))).toBeVisible();
  await capture('onboarding-city');
});

test('onboarding without a position', async ({ page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await openApp(page, '/onboarding/location', { cityId: null });
  await page.getByRole('button', { name: t('cities.useLocation') }).click();
  await capture('onboarding-locating');

  await expect(page.getByText(t('cities.locationFailure.unavailable'))).toBeVisible();
  await capture('city-picker-unavailable');

  await page.getByRole('button', { name: t('cities.useLocation') }).click();
  await capture('city-picker-locating');
});

test('onboarding with location denied', async ({ page, context, t, capture }) => {
  await context.grantPermissions([]);
  await openApp(page, '/onboarding/location', { cityId: null });
  await page.getByRole('button', { name: t('cities.useLocation') }).click();
  await expect(page.getByText(t('cities.locationFailure.denied'))).toBeVisible();
  await capture('city-picker-denied');
});

test('city picker', async ({ page, context, t, capture }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(SHANGHAI);
  await openApp(page, '/city-picker', { cityId: 'mx-mexico-city' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  await capture('city-picker');

  await page.getByRole('button', { name: t('cities.useLocation') }).click();
  await expect(page.getByText(t('cities.locationFailure.tooFar'))).toBeVisible();
  await capture('city-picker-too-far');

  await page.getByRole('searchbox').fill('san');
  await capture('city-picker-search');

  await page.getByRole('searchbox').fill('Villanueva del Pardillo');
  await capture('city-picker-no-match');
});
