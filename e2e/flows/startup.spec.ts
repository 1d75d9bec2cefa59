import { damageCachedPosts } from '../support/storage';
import { expect, openApp, test } from '../support/test';

test.describe('damaged storage', () => {
  // A development build logs the damage.
  test.use({ expectsConsoleErrors: true });

  for (const damagedValue of [
    '{"state":',
    'null',
    '{"state":[1],"version":1}',
    '{"clientState":7}',
  ]) {
    test(`the app starts when every stored value is ${damagedValue}`, async ({ page, server }) => {
      await openApp(page, '/', { login: await server.createLogin() });
      await page.waitForFunction(() => localStorage.getItem('queryCache'));
      await page.addInitScript((value) => {
        for (const key of Object.keys(localStorage)) {
          if (key !== 'dev.apiUrl') localStorage.setItem(key, value);
        }
      }, damagedValue);

      await page.reload();

      await expect(page.getByRole('radio', { name: 'English' })).toBeVisible();
    });
  }

  test('the error screen recovers from a cached response that cannot render', async ({ page }) => {
    await openApp(page);
    await damageCachedPosts(page);

    await page.getByRole('button', { name: 'Restart Qiaolin' }).click();

    await expect(page.getByRole('link').first()).toBeVisible();
  });
});

test('an unknown link offers the way to Home', async ({ page }) => {
  await openApp(page, '/no/such/page');

  await page.getByRole('button', { name: 'Go to Home' }).click();

  await expect(page.getByText('New in New York')).toBeVisible();
});
