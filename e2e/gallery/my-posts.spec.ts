import { createAnswer } from '../support/answers';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';
import { uploadSamplePhotos } from '../support/samplePhotos';

const cityId = 'ca-vancouver';
const LIST_URL = `${API_URL}/account/posts?*`;

function addDays(dayCount) {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString();
}

test('own posts', async ({ page, request, server, locale, t, capture }) => {
  const login = await server.createLogin({ uiLanguage: locale });
  const createPost = (fields) => server.createPost({ cityId, ownerId: login.user.id, ...fields });
  await createPost({
    category: 'job',
    title: '在家兼职，日结高薪',
    status: 'removed',
    reviewOutcome: 'removal_confirmed',
    removalReason: 'scam',
  });
  const closedQuestion = await createPost({ category: 'help', title: '哪里可以换驾照？' });
  await createAnswer(server, closedQuestion, '去 ICBC，记得先预约。');
  await server.call('POST', `/posts/${closedQuestion.id}/close`, { login });
  await createPost({
    category: 'item',
    title: '14-inch laptop',
    status: 'removed',
    photos: await uploadSamplePhotos(request, login, ['laptop']),
  });
  await createPost({
    category: 'rental',
    title: 'Sunny room by the SkyTrain',
    expiresAt: addDays(-2.5),
    photos: await uploadSamplePhotos(request, login, ['bedroom']),
  });
  await createPost({
    category: 'item',
    title: '搬家急出九成新三人布艺沙发，可拆洗，无宠物无烟家庭，周末自取，价格可小刀',
    expiresAt: addDays(3),
    reviewOutcome: 'restored',
    itemCategory: 'furniture',
    photos: await uploadSamplePhotos(request, login, ['sofa']),
  });
  await createPost({ category: 'job', title: '川菜馆请炒锅', payAmount: 5200, payUnit: 'month' });
  await createAnswer(server, await createPost({ category: 'help' }), '列治文有好几家。');

  await openApp(page, '/my-posts', { cityId, login });
  await expect(page.getByRole('button', { name: t('myPosts.showClosed') })).toBeVisible();
  await capture('my-posts-active');

  await page.getByRole('link', { name: /川菜馆/ }).click();
  await expect(page.getByRole('button', { name: t('myPosts.close') })).toHaveCount(1);
  await capture('owner-bar-active');

  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('my-posts-delete');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByText(t('common.endOfList')).scrollIntoViewIfNeeded();
  await capture('my-posts-expiring');

  await page.getByRole('radio', { name: t('myPosts.tabs.closed') }).click();
  await expect(page.getByText(t('myPosts.status.expired'))).toBeVisible();
  await capture('my-posts-closed');

  await page.getByRole('link', { name: /14-inch laptop/ }).click();
  await expect(page.getByRole('button', { name: t('common.delete') })).toHaveCount(1);
  await capture('owner-bar-under-review');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByText(t('common.endOfList')).scrollIntoViewIfNeeded();
  await capture('my-posts-removed');

  await page.context().setOffline(true);
  await expect(page.getByText(t('errors.offline'), { exact: true })).toBeVisible();
  await capture('my-posts-offline');
});

test('active post limit', async ({ page, server, locale, t, capture }) => {
  const login = await server.createLogin({ uiLanguage: locale });
  for (const status of ['closed', ...Array(20).fill('active')]) {
    await server.createPost({
      cityId: 'au-sydney',
      ownerId: login.user.id,
      category: 'item',
      status,
    });
  }
  await openApp(page, '/my-posts', { cityId, login });
  await page.getByRole('radio', { name: t('myPosts.tabs.closed') }).click();
  await page.getByRole('button', { name: t('myPosts.renew') }).click();
  await expect(page.getByText(t('errors.active_post_limit'))).toBeVisible();
  await capture('my-posts-limit');
});

test('loading, failed and empty own posts', async ({ page, server, locale, t, capture }) => {
  await page.route(LIST_URL, () => {});
  const login = await server.createLogin({ uiLanguage: locale });
  await openApp(page, '/my-posts', { cityId, login });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('my-posts-loading');

  await page.route(LIST_URL, (route) => route.fulfill({ status: 503 }));
  await page.getByRole('radio', { name: t('myPosts.tabs.closed') }).click();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('my-posts-error');

  await page.unroute(LIST_URL);
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('myPosts.empty.closedTitle'))).toBeVisible();
  await capture('my-posts-closed-empty');

  await page.getByRole('button', { name: t('myPosts.empty.showActive') }).click();
  await expect(page.getByText(t('myPosts.empty.activeTitle'))).toBeVisible();
  await capture('my-posts-active-empty');
});

test('own posts of a guest', async ({ page, t, capture }) => {
  await openApp(page, '/my-posts', { cityId });
  await expect(page.getByText(t('myPosts.guest.title'))).toBeVisible();
  await capture('my-posts-guest');
});
