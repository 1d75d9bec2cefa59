import { createAnswer } from '../support/answers';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const cityId = 'au-sydney';
const THREAD_URL = `${API_URL}/posts/*/answers?*`;
const QUESTION = { cityId, category: 'help', body: '刚搬来，孩子三岁，想找一位周末也看诊的医生。' };

test('thread of a neighbour', async ({ page, server, locale, t, capture }) => {
  const asker = await server.createLogin({ displayName: '小周' });
  const login = await server.createLogin({ displayName: '王阿姨', uiLanguage: locale });
  const neighbour = await server.createLogin({ displayName: 'Ana María Fernández de la Cruz' });
  const post = await server.createPost({ ...QUESTION, ownerId: asker.user.id });
  await createAnswer(
    server,
    post,
    '好市围有好几家，周六上午都开门。先打电话问收不收你的保险。',
    login
  );
  await createAnswer(server, post, 'You can also ask for an interpreter when you book.', neighbour);
  await createAnswer(server, post, '谢谢两位，明天就去问！', asker);
  await openApp(page, `/posts/${post.id}`, { cityId, login });
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture('thread');

  await page.getByRole('button', { name: t('answers.delete.action') }).click();
  await capture('thread-delete');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('textbox').fill('先打电话问收不收你的保险。'.repeat(78));
  await capture('thread-too-long');

  await page.route(`${API_URL}/posts/*/answers`, (route) => route.fulfill({ status: 503 }), {
    times: 1,
  });
  await page.getByRole('textbox').fill(`https://example.com/${'clinics'.repeat(20)}`);
  await page.getByRole('button', { name: t('common.send'), exact: true }).click();
  await expect(page.getByText(t('errors.service_unavailable'))).toBeVisible();
  await capture('thread-send-error');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('answers.sent'))).toBeVisible();
  await capture('thread-sent');

  await page.context().setOffline(true);
  await expect(page.getByText(t('errors.offline'), { exact: true })).toBeVisible();
  await capture('thread-offline');
});

test('thread of the asker', async ({ page, server, locale, t, capture }) => {
  const login = await server.createLogin({ displayName: '小周', uiLanguage: locale });
  const post = await server.createPost({ ...QUESTION, ownerId: login.user.id });
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(THREAD_URL, (route) => responseGate.then(() => route.fulfill({ status: 503 })));
  await openApp(page, `/posts/${post.id}`, { cityId, login });
  await expect(page.getByRole('textbox')).toBeVisible();
  await capture('thread-loading');

  releaseResponse();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await capture('thread-error');

  await page.unroute(THREAD_URL);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('answers.empty.asker'))).toBeVisible();
  await capture('thread-empty');

  await createAnswer(server, post, '好市围有好几家，周六上午都开门。');
  await page.getByRole('button', { name: t('myPosts.close') }).click();
  await expect(page.getByText(t('answers.closed'))).toBeVisible();
  await capture('thread-closed');
});
