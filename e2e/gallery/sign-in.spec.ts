import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const cityId = 'us-chicago';
// Every test shares one client address and its 30 codes an hour, so these routes are stubbed.
const SEND_URL = `${API_URL}/auth/code`;
const VERIFY_URL = `${API_URL}/auth/code/verify`;

async function submitEmail(page, t, email = 'mei@example.com') {
  await page.getByRole('textbox').fill(email);
  await page.getByRole('button', { name: t('auth.email.sendCode') }).click();
}

test('sign-in', async ({ page, t, capture }) => {
  await openApp(page, '/sign-in?reason=post', { cityId });
  await expect(page.getByText(t('auth.headline.post'))).toBeVisible();
  await capture('sign-in');

  await submitEmail(page, t, 'mei@example');
  await capture('sign-in-invalid');

  await page.route(SEND_URL, (route) =>
    route.fulfill({
      status: 429,
      json: { code: 'rate_limited' },
      headers: { 'Retry-After': '2500', 'Access-Control-Expose-Headers': 'Retry-After' },
    })
  );
  await submitEmail(page, t);
  await expect(page.getByText(t('auth.email.rateLimited', { count: 42 }))).toBeVisible();
  await capture('sign-in-limit');

  await page.route(SEND_URL, (route) =>
    route.fulfill({ status: 503, json: { code: 'email_unavailable' } })
  );
  await submitEmail(page, t);
  await expect(page.getByText(t('errors.email_unavailable'))).toBeVisible();
  await capture('sign-in-error');
});

test('sign-in after an expired session', async ({ page, t, capture }) => {
  await page.route(`${API_URL}/auth/google`, (route) =>
    route.fulfill({ status: 400, json: { code: 'identity_invalid' } })
  );
  await openApp(page, '/me', { cityId, login: { token: 'expired', user: { id: 'unknown' } } });
  await expect(page.getByText(t('auth.headline.expired'))).toBeVisible();
  await capture('sign-in-expired');

  await page.getByRole('button', { name: t('auth.continueWithGoogle') }).click();
  await expect(page.getByText(t('errors.identity_invalid'))).toBeVisible();
  await capture('sign-in-provider-error');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: t('auth.email.sendCode') })).toBeDisabled();
  await capture('sign-in-offline');
});

test('code and display name', async ({ page, t, capture }) => {
  const codeInput = page.getByLabel(t('auth.code.label'));
  await page.clock.install();
  await page.route(SEND_URL, (route) => route.fulfill({ status: 204 }));
  await openApp(page, '/sign-in', { cityId });
  await submitEmail(page, t);
  await codeInput.fill('481');
  await capture('sign-in-code');

  await page.route(VERIFY_URL, (route) =>
    route.fulfill({ status: 400, json: { code: 'code_invalid' } })
  );
  await page.clock.fastForward('01:00');
  await codeInput.fill('481516');
  await expect(page.getByText(t('errors.code_invalid'))).toBeVisible();
  await capture('sign-in-code-wrong');

  await page.route(VERIFY_URL, (route) => route.fulfill({ status: 503 }));
  await codeInput.fill('481516');
  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await capture('sign-in-code-error');

  await page.route(VERIFY_URL, (route) =>
    route.fulfill({ json: { token: 'token', user: { displayName: '' } } })
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('auth.name.title'))).toBeVisible();
  await capture('sign-in-name');

  await page.getByRole('textbox').fill('林');
  await page.getByRole('button', { name: t('common.continue') }).click();
  await capture('sign-in-name-invalid');
});
