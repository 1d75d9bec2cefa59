import type { Page } from '@playwright/test';

/** Restarts the app on cached cards that parse as JSON but throw when they render. */
export async function damageCachedPosts(page: Page) {
  await page.waitForFunction(() => localStorage.getItem('queryCache')?.includes('"USD"'));
  await page.addInitScript(() => {
    localStorage.setItem(
      'queryCache',
      localStorage.getItem('queryCache').replaceAll('"USD"', 'null')
    );
  });
  await page.reload();
  // Expo's development overlay would cover the app's own error screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
}
