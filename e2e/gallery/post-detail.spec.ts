import { randomUUID } from 'node:crypto';

import { API_URL } from '../support/environment';
import { expect, openApp, test } from '../support/gallery';
import { uploadSamplePhotos } from '../support/samplePhotos';

const POST_URL = `${API_URL}/posts/*`;
const ALL_CONTACTS = {
  contactPhone: '+34612345678',
  contactWhatsapp: '+34612345678',
  contactWechat: 'example_id',
  contactEmail: 'lin@example.com',
};
const RENTAL = {
  cityId: 'es-barcelona',
  district: 'Eixample',
  category: 'rental',
  title: '朝南单间出租，近地铁',
  body: '朝南单间，走路五分钟到地铁站。包水电和网络，可以住家登记。',
  rent: 520,
  bedrooms: 1,
};
const JOB = {
  cityId: 'es-barcelona',
  district: 'Badalona',
  category: 'job',
  title: '川菜馆请炒锅，包吃住',
  body: '请有经验的炒锅师傅一名，会做川菜优先。\n每周休一天，住处走路五分钟。\n下午两点到四点方便接电话：612 34 56 78',
  payAmount: 1900,
  payUnit: 'month',
  includesLodging: true,
};

async function createRentalWithPhotos(server, request, fields = {}) {
  const login = await server.createLogin({
    displayName: '林姐',
    createdAt: '2025-03-15T12:00:00Z',
  });
  const photos = await uploadSamplePhotos(request, login, ['bedroom', 'living-room', 'kitchen']);
  return {
    login,
    post: await server.createPost({ ...RENTAL, ownerId: login.user.id, photos, ...fields }),
  };
}

async function openPost(page, post, options = {}) {
  await openApp(page, `/posts/${post.id}`, options);
  await expect(page.getByRole('heading', { name: post.title })).toBeVisible();
}

test('post with photos', async ({ page, server, request, t, capture }) => {
  const { post } = await createRentalWithPhotos(server, request, {
    contactWhatsapp: '+34612345678',
  });
  await openPost(page, post);
  await capture('detail-photos');

  await page
    .getByRole('button', { name: t('postDetail.openPhoto', { number: 1, total: 3 }) })
    .click();
  await capture('detail-photo-viewer');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('saved.posts.save') }).click();
  await capture('detail-saved');

  await expect(page.getByRole('status')).toBeHidden();
  await page.context().setOffline(true);
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await capture('detail-offline');
});

test('longest post', async ({ page, server, request, capture }) => {
  const { post } = await createRentalWithPhotos(server, request, {
    ...ALL_CONTACTS,
    title: 'Piso reformado de tres habitaciones con terraza y ascensor',
    body: `人在国外，先付定金再看房。\n${'Piso exterior muy luminoso, junto al mercado y al metro. '.repeat(20)}`,
    rentalType: 'whole',
    rent: 1_000_000,
    bedrooms: 3,
    availableFrom: `${new Date().getFullYear() + 1}-09-30`,
  });
  await openPost(page, post);
  await capture('detail-longest');

  await page.getByText('林姐').scrollIntoViewIfNeeded();
  await capture('detail-scrolled');
});

test('request', async ({ page, server, capture }) => {
  const post = await server.createPost({
    ...JOB,
    listingType: 'request',
    title: '十年炒锅经验，找餐馆工作',
    body: '有居留，随时可以上班。',
    contactPhone: null,
    contactWechat: 'example_id',
  });
  await openPost(page, post);
  await capture('detail-request');
});

test('contact that no app opens', async ({ page, server, t, capture }) => {
  const post = await server.createPost({
    ...ALL_CONTACTS,
    cityId: 'es-barcelona',
    category: 'item',
    itemCategory: 'furniture',
  });
  await page.addInitScript('window.open = () => { throw new Error("No app handles the URL."); }');
  await openPost(page, post);
  await page.getByRole('button', { name: t('postDetail.contact.actions.email') }).click();
  await capture('detail-contact-fallback');
});

test('own post', async ({ page, server, request, capture }) => {
  const { login, post: rental } = await createRentalWithPhotos(server, request);
  const job = await server.createPost({ ...JOB, ...ALL_CONTACTS, ownerId: login.user.id });
  await openPost(page, job, { login });
  await capture('detail-owner');

  await openPost(page, rental);
  await capture('detail-owner-photos');
});

test('question', async ({ page, server, request, capture }) => {
  const login = await server.createLogin({ displayName: '小周' });
  const question = {
    cityId: 'es-barcelona',
    category: 'help',
    body: '刚搬来，孩子三岁，想找一位周末也看诊的医生。',
  };
  await openPost(page, await server.createPost(question), { login });
  await capture('detail-question');

  const photos = await uploadSamplePhotos(request, login, ['stroller']);
  await openPost(page, await server.createPost({ ...question, ownerId: login.user.id, photos }));
  await capture('detail-question-owner');
});

test('closed post', async ({ page, server, capture }) => {
  await openPost(
    page,
    await server.createPost({ ...JOB, body: '请有经验的炒锅师傅一名。', status: 'closed' })
  );
  await capture('detail-closed');
});

test('unknown post', async ({ page, t, capture }) => {
  await openApp(page, `/posts/${randomUUID()}`);
  await expect(page.getByText(t('postDetail.notFound.description'))).toBeVisible();
  await capture('detail-not-found');
});

test('post that loads from its card', async ({ page, capture }) => {
  await page.route(POST_URL, () => {});
  await openApp(page, '/browse?category=item');
  await page
    .getByRole('link')
    .filter({ has: page.locator('img') })
    .first()
    .click();
  await capture('detail-loading-from-card');
});

test('post that fails and loads again', async ({ page, t, capture }) => {
  await page.route(POST_URL, (route) => route.fulfill({ status: 503 }));
  await openApp(page, `/posts/${randomUUID()}`);
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('detail-error');

  await page.route(POST_URL, () => {});
  await page.getByRole('button', { name: t('common.retry') }).click();
  await capture('detail-loading');
});

test('share page', async ({ page, server, request, capture }) => {
  const { post } = await createRentalWithPhotos(server, request);
  await page.goto(post.shareUrl);
  await capture('share-page');

  await page.goto(`${API_URL}/p/${randomUUID()}`);
  await capture('share-page-unavailable');
});

test.describe('in WeChat', () => {
  test.use({ userAgent: 'Mozilla/5.0 Mobile MicroMessenger/8.0.50' });

  test('share page', async ({ page, server, capture }) => {
    await page.goto((await server.createPost(JOB)).shareUrl);
    await capture('share-page-wechat');
  });
});
