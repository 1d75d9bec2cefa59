import policies from '../../apps/mobile/src/api/generated/policies.json';
import { API_URL } from '../support/environment';
import { openApp, test } from '../support/gallery';

test('policy screens', async ({ page, locale, t, capture }) => {
  await openApp(page, '/sign-in');
  for (const name of ['safety', 'rules', 'privacy']) {
    await page.getByText(policies.documents[name].title[locale]).click();
    await capture(`policy-${name}`);
    await page.getByRole('button', { name: t('common.back') }).click();
  }
});

test('public policy pages', async ({ page, capture }) => {
  for (const name of ['privacy', 'delete-account']) {
    await page.goto(`${API_URL}/${name}`);
    await capture(`public-${name}`);
  }
});
