import { uploadSamplePhotos } from '../support/samplePhotos';
import { expect, openApp, test } from '../support/test';

const cityId = 'de-berlin';
const DRAG_STEP_COUNT = 10;

/** Moves one finger per `[startX, endX]` pair along the line `y`. */
async function dragFingers(page, y, ...ranges) {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: ranges.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / DRAG_STEP_COUNT,
        y,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openPostWithPhotos(page, server, request) {
  const login = await server.createLogin();
  const photos = await uploadSamplePhotos(request, login, ['bedroom', 'kitchen']);
  const post = await server.createPost({
    cityId,
    category: 'rental',
    ownerId: login.user.id,
    photos,
  });
  await openApp(page, `/posts/${post.id}`, { cityId });
  await expect(page.getByText('1 / 2')).toBeVisible();
}

test('the full screen opens on the photo that the carousel shows', async ({
  page,
  server,
  request,
}) => {
  await openPostWithPhotos(page, server, request);
  await dragFingers(page, 180, [350, 40]);

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();

  await expect(page.getByRole('img', { name: 'Photo 2 of 2' }).last()).toBeInViewport({ ratio: 1 });
});

test('a pinch enlarges a full-screen photo', async ({ page, server, request }) => {
  await openPostWithPhotos(page, server, request);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).tap();
  const photo = page.getByRole('img', { name: 'Photo 1 of 2' }).last();
  await expect(photo).toBeVisible();

  await dragFingers(page, 420, [170, 40], [220, 350]);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(600);
});

test('a shared link opens a page on which markup in the title stays text', async ({
  page,
  server,
}) => {
  const title = '<img src=x onerror=alert(1)> & <b>sofa</b>';
  const post = await server.createPost({ cityId, category: 'item', title });
  await openApp(page, `/posts/${post.id}`, { cityId });
  const sharedMessage = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await page.getByRole('button', { name: 'Share' }).click();

  await page.goto((await sharedMessage).split('\n')[1]);

  await expect(page.getByRole('heading')).toHaveText(title);
});

test('a link opens its post on a new install, and Back starts onboarding', async ({
  page,
  server,
}) => {
  const post = await server.createPost({ cityId, category: 'help' });
  await openApp(page, `/posts/${post.id}`, { cityId: null });
  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL('/onboarding');
});
