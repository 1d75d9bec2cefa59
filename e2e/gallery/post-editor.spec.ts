import { addPhotos } from '../support/editor';
import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';

const cityId = 'ca-toronto';
const DEFAULT_CONTACT = { defaultPhone: '+14165550142' };

function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function closeSheet(page, t) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
}

test('job editor', async ({ page, server, t, capture }) => {
  await openApp(page, '/editor?category=job', { cityId, login: await server.createLogin() });
  await expect(getTextbox(page, t('editor.title'))).toBeVisible();
  await capture('editor-job');

  await getTextbox(page, t('posts.amountLabel.job')).fill('18-20');
  await getButton(page, t('common.save')).click();
  await capture('editor-errors');

  await getTextbox(page, t('editor.title')).fill('士嘉堡川菜馆请炒锅');
  await page.getByRole('radio', { name: t('posts.jobType.restaurant') }).click();
  await getTextbox(page, t('posts.amountLabel.job')).fill('18');
  await page.getByRole('button', { name: t('editor.unit') }).click();
  await capture('editor-pay-unit');
  await closeSheet(page, t);
  await page
    .getByText(t('editor.photos.label'), { exact: true })
    .evaluate((node) => node.scrollIntoView());
  await capture('editor-location');

  await getButton(page, t('common.save')).click();
  await capture('editor-no-contact');

  await getTextbox(page, t('contacts.method.phone')).fill('(416) 555-0142');
  await getTextbox(page, t('contacts.method.wechat')).fill('陈老板');
  await getButton(page, t('editor.draft.discard')).scrollIntoViewIfNeeded();
  await capture('editor-contacts');

  await page
    .getByRole('button', { name: t('contacts.countryCode') })
    .last()
    .click();
  await capture('editor-country-code');
});

test('photo states', async ({ page, server, t, capture }) => {
  await openApp(page, '/editor?category=rental', { cityId, login: await server.createLogin() });
  await getTextbox(page, t('editor.title')).fill('近地铁朝南单间出租');
  await page.getByRole('radio', { name: t('posts.rentalType.shared') }).click();
  await getTextbox(page, t('posts.amountLabel.rental')).fill('900');
  await addPhotos(page, ['bedroom'], t('editor.photos.source.library'));
  await expect(page.getByText(t('editor.photos.cover'), { exact: true })).toBeVisible();
  await capture('editor-rental');

  await page.route(`${API_URL}/media`, () => {});
  await page.route(`${API_URL}/media`, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await addPhotos(page, ['kitchen', 'living-room'], t('editor.photos.source.library'));
  await expect(page.getByText(t('editor.photos.blocksSave'))).toBeVisible();
  await capture('editor-photo-states');

  await expect(getButton(page, t('editor.photos.retry', { number: 3 }))).toBeVisible();
  const otherPhotos = ['guest-room', 'sofa', 'laptop', 'bicycle', 'stroller', 'rice-cooker'];
  await addPhotos(page, otherPhotos, t('editor.photos.source.library'));
  await expect(getButton(page, t('editor.photos.remove', { number: 9 }))).toBeVisible();
  await capture('editor-photo-limit');

  await page.getByRole('button', { name: t('editor.bedrooms') }).click();
  await capture('editor-bedrooms');
});

test('dictation', async ({ page, context, server, t, capture }) => {
  await context.grantPermissions(['microphone']);
  await openApp(page, '/editor?category=help', { cityId, login: await server.createLogin() });
  await getButton(page, t('voice.dictate')).last().click();
  await getButton(page, t('consent.accept')).click();
  await expect(getButton(page, t('voice.finish'))).toBeVisible();
  await capture('editor-dictation');
});

test('restored item draft', async ({ page, context, server, t, capture }) => {
  await openApp(page, '/editor?category=item', { cityId, login: await server.createLogin() });
  await getTextbox(page, t('editor.title')).fill('搬家出三人沙发');
  await page.reload();
  await expect(page.getByText(t('editor.draft.restored'))).toBeVisible();
  await capture('editor-item-restored');

  await getButton(page, t('editor.draft.startOver')).click();
  await capture('editor-discard');

  await getButton(page, t('editor.draft.confirmDiscard')).click();
  await page.getByRole('radio', { name: t('posts.request.item') }).click();
  await context.setOffline(true);
  await expect(page.getByText(t('errors.offline'), { exact: true })).toBeVisible();
  await capture('editor-offline');
});

test('question at the post limit', async ({ page, server, t, capture }) => {
  const login = await server.createLogin(DEFAULT_CONTACT);
  for (let index = 0; index < 20; index++) {
    await server.createPost({ cityId, category: 'item', ownerId: login.user.id });
  }
  await openApp(page, '/editor?category=help', { cityId, login });
  await getTextbox(page, t('editor.question')).fill('附近有会讲中文的儿科医生吗？');
  await expect(getTextbox(page, t('contacts.method.phone'))).not.toBeEmpty();
  await capture('editor-help');

  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('errors.active_post_limit'))).toBeVisible();
  await capture('editor-limit-reached');

  await getTextbox(page, t('editor.question')).fill('附近有会讲中文的儿科医生吗？'.repeat(5));
  await getTextbox(page, t('editor.body')).fill(
    '刚搬来，孩子三岁，想找周末也看诊的医生。'.repeat(101)
  );
  await getButton(page, t('common.save')).click();
  await capture('editor-longest');
});

test('existing post', async ({ page, server, t, capture }) => {
  const login = await server.createLogin();
  const post = await server.createPost({ cityId, category: 'rental', ownerId: login.user.id });
  const heldRoutes = [];
  await page.route(`${API_URL}/posts/${post.id}`, (route) => heldRoutes.push(route), { times: 1 });
  await openApp(page, `/editor?postId=${post.id}`, { cityId, login });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('editor-loading');

  await heldRoutes[0].fulfill({ status: 503 });
  await capture('editor-load-error');

  await getButton(page, t('common.retry')).click();
  await expect(getTextbox(page, t('editor.title'))).toBeVisible();
  await capture('editor-existing');
});

test('post under review', async ({ page, server, t, capture }) => {
  const login = await server.createLogin();
  const post = await server.createPost({
    cityId,
    category: 'job',
    status: 'removed',
    ownerId: login.user.id,
  });
  await openApp(page, `/editor?postId=${post.id}`, { cityId, login });
  await expect(page.getByText(t('editor.cannotEdit'))).toBeVisible();
  await capture('editor-cannot-edit');
});
