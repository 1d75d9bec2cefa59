import { createAnswer } from '../support/answers';
import { test } from '../support/gallery';
import { openModerationQueue, sendReports } from '../support/moderation';
import { uploadSamplePhotos } from '../support/samplePhotos';

const cityId = 'it-milan';

test.use({ viewport: { width: 1440, height: 900 }, deviceScaleFactor: 1 });
test.skip(({ locale }) => locale !== 'en', 'The admin site is in English only.');

test('moderation queue', async ({ page, request, server, capture }) => {
  const login = await server.createLogin({ displayName: '房东王先生' });
  const post = await server.createPost({
    cityId,
    ownerId: login.user.id,
    category: 'rental',
    title: '市中心精装一房，低价急租',
    body: '房东在国外，不方便看房。\n先付定金 500 欧，钥匙邮寄给你。',
    rent: 300,
    photos: await uploadSamplePhotos(request, login, ['bedroom', 'kitchen']),
  });
  await sendReports(server, `/posts/${post.id}`, ['scam', 'scam']);
  await server.call('PATCH', `/posts/${post.id}`, {
    login,
    data: { body: '先付定金，详情私聊。' },
  });
  await sendReports(server, `/posts/${post.id}`, ['spam']);
  const question = await server.createPost({ cityId, category: 'help' });
  const answer = await createAnswer(server, question, '长期换汇，加我微信。', login);
  await sendReports(server, `/answers/${answer.id}`, ['spam']);
  await server.call('POST', '/assistant/report', {
    login,
    data: { reason: 'other', message: '居留过期了怎么办？', reply: '不用担心，过期没有影响。' },
  });

  await openModerationQueue(page);
  await capture('admin-queue');

  await page.getByRole('link', { name: post.title }).last().click();
  await capture('admin-case');

  await page.getByRole('button', { name: 'Scam' }).click();
  await page.getByRole('button', { name: 'Suspend member' }).click();
  await capture('admin-case-decided');

  await page.getByRole('link', { name: 'Cases' }).first().click();
  await page.getByRole('link', { name: '不用担心' }).last().click();
  await capture('admin-case-assistant-reply');

  await page.getByRole('link', { name: 'Action log' }).click();
  await capture('admin-action-log');
});
