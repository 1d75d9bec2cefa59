import { createAnswer } from '../support/answers';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const cityId = 'it-milan';
const LONGEST_NAME = 'María de los Ángeles Fernández';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('report sheet of a post', async ({ page, server, t, capture }) => {
  const post = await server.createPost({
    cityId,
    category: 'rental',
    title: '华人街单间低价急租',
    body: '房东在国外，先付定金，钥匙邮寄给你。',
    rent: 250,
  });
  const login = await server.createLogin();
  await server.call('POST', `/posts/${post.id}/report`, { login, data: { reason: 'scam' } });
  await openApp(page, `/posts/${post.id}`, { cityId, login });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('scam-warning');

  await getButton(page, t('common.moreOptions')).click();
  await page.getByRole('radio', { name: t('moderation.reason.scam') }).click();
  await capture('report-post');

  await getButton(page, t('moderation.report.send')).click();
  await expect(page.getByText(t('errors.already_reported'))).toBeVisible();
  await capture('report-refused');

  await getButton(page, t('moderation.report.post.block')).click();
  await capture('report-and-block');

  await getButton(page, t('common.cancel')).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t('errors.offline'), { exact: true })).toBeVisible();
  await capture('report-offline');
});

test('report sheet of an answer', async ({ page, server, t, capture }) => {
  const post = await server.createPost({ cityId, category: 'help' });
  await createAnswer(
    server,
    post,
    '加我微信。',
    await server.createLogin({ displayName: LONGEST_NAME })
  );
  await openApp(page, `/posts/${post.id}`, { cityId });

  await getButton(page, t('answers.report', { name: LONGEST_NAME })).click();
  await capture('report-answer');

  await getButton(page, t('moderation.report.answer.block')).click();
  await capture('block-longest-name');
});

test('several scam warnings', async ({ page, server, capture }) => {
  const post = await server.createPost({
    cityId,
    category: 'job',
    title: '在家刷单，工资日结',
    body: '先交保证金，可用礼品卡支付。',
  });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('scam-warnings-several');
});

test('blocked people', async ({ page, server, t, capture }) => {
  const login = await server.createLogin();
  for (const displayName of [LONGEST_NAME, 'Leo', '换汇小王']) {
    const { user } = await server.createLogin({ displayName });
    await server.call('PUT', `/account/blocks/${user.id}`, { login });
  }
  await openApp(page, '/settings/blocked-users', { cityId, login });
  await expect(page.getByText('Leo')).toBeVisible();
  await capture('blocked-users');

  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('blocked-users-offline');
});

test('blocked people without data', async ({ page, server, t, capture }) => {
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(`${API_URL}/account/blocks?*`, (route) =>
    responseGate.then(() => route.fulfill({ status: 503 }))
  );
  await openApp(page, '/settings/blocked-users', { cityId, login: await server.createLogin() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('blocked-users-loading');

  releaseResponse();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('blocked-users-error');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('moderation.blockedUsers.emptyTitle'))).toBeVisible();
  await capture('blocked-users-empty');
});

test('safety group of a guest', async ({ page, t, capture }) => {
  await openApp(page, '/me', { cityId });
  await getButton(page, t('policies.support.contact')).scrollIntoViewIfNeeded();
  await capture('safety-rows');

  await getButton(page, t('policies.blockedUsers')).click();
  await capture('blocked-users-guest');
});
