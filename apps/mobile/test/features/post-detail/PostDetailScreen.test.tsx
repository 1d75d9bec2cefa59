import { onlineManager } from '@tanstack/react-query';
import { buildAccount, buildPost } from '@test/support/factories';
import { buildPage, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { DAY_MS } from '@/i18n/dates';
import { getServices } from '@/services/registry';

import { getButton, queryButton, renderPost } from './support';

const UNAVAILABLE = 'This post is no longer available';
const YESTERDAY = new Date(Date.now() - DAY_MS).toISOString();
const NO_RENTAL_FIELDS = { rentalType: null, rent: null, rentUnit: null, availableFrom: null };
const JOB = { ...NO_RENTAL_FIELDS, category: 'job', jobType: 'driver', employment: 'parttime' };
const ITEM = { ...NO_RENTAL_FIELDS, category: 'item', itemCategory: 'baby', condition: 'likenew' };
const PHOTOS = ['a', 'b'].map((key) => ({
  key,
  url: `https://api.example.com/media/${key}.jpg`,
  thumbnailUrl: `https://api.example.com/media/${key}-thumbnail.jpg`,
}));

function refetchPost() {
  return act(() => queryClient.refetchQueries({ queryKey: queryKeys.post('post-1') }));
}

test.each([
  [
    'a rental',
    { bedrooms: 0, availableFrom: '2099-02-01' },
    ['$900 /month', 'Shared', 'Studio', 'Feb 1, 2099'],
  ],
  [
    'a job',
    { ...JOB, payAmount: 800, payUnit: 'week', includesLodging: true },
    ['$800 /week', 'Driver', 'Part time', 'Included'],
  ],
  [
    'a job request',
    { ...JOB, listingType: 'request', includesLodging: true },
    ['Seeking work', 'Negotiable', 'Needed'],
  ],
  ['an item', { ...ITEM, price: 0 }, ['Free', 'Baby', 'Like new']],
])('%s shows its fields', async (_name, fields, expectedTexts) => {
  await renderPost(fields);

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['2026-03-15T12:00:00Z', 'Member since March 2026'],
  [YESTERDAY, 'New member · joined yesterday'],
])('the poster shows the age of the account (%#)', async (createdAt, expectedText) => {
  await renderPost({ owner: { id: 'user-2', displayName: '陈老板', createdAt } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a post opens from its card before the API answers', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));
  mockApi.onGet('/posts/post-1').reply(() => new Promise(() => {}));
  await renderApp('/browse?category=rental');

  await fireEvent.press(await screen.findByRole('link'));

  expect(screen.getByRole('heading', { name: 'Sunny room by the 7 train' })).toBeOnTheScreen();
});

test('the owner sees their contacts in place of the buttons', async () => {
  await renderPost({}, { account: buildAccount({ id: 'user-2' }) });

  expect(screen.getByText('+1 212 555 0142')).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test('the owner can try a contact', async () => {
  await renderPost({}, { account: buildAccount({ id: 'user-2' }) });

  await fireEvent.press(getButton(/^Phone/));

  expect(getServices().system.openUrl).toHaveBeenCalledWith('tel:+12125550142');
});

test('Share sends the title and the public link', async () => {
  await renderPost();

  await fireEvent.press(getButton('Share'));

  expect(getServices().system.shareText).toHaveBeenCalledWith(
    'Sunny room by the 7 train\nhttps://api.example.com/p/post-1'
  );
});

test('a photo opens on the full screen', async () => {
  await renderPost({ photos: PHOTOS, thumbnailUrl: PHOTOS[0].thumbnailUrl });

  await fireEvent.press(getButton('Photo 1 of 2, view full screen'));

  expect(await screen.findByLabelText('Photo 1 of 2')).toBeOnTheScreen();
});

test('a closed post leads to the list of its type', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await renderPost({ status: 'closed', contactPhone: null });

  await fireEvent.press(getButton('See similar posts'));

  expect(await screen.findByRole('radio', { name: 'Shared' })).toBeChecked();
});

test('a cached post that has expired since shows no contacts offline', async () => {
  queryClient.setQueryData(queryKeys.post('post-1'), buildPost({ expiresAt: YESTERDAY }), {
    updatedAt: Date.now() - 2 * DAY_MS,
  });
  onlineManager.setOnline(false);

  await renderApp('/posts/post-1');

  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test('a phone whose clock is past the expiry of an active post shows its contacts', async () => {
  await renderPost({ status: 'active', expiresAt: YESTERDAY });

  expect(getButton('Call')).toBeOnTheScreen();
});

test('a cached post that answers 404 shows no contacts', async () => {
  await renderPost();
  mockApi.onGet('/posts/post-1').reply(404, { code: 'not_found' });

  await refetchPost();

  expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test('a timeout after a 404 does not bring the contacts back', async () => {
  await renderPost();
  mockApi.onGet('/posts/post-1').reply(404, { code: 'not_found' });
  await refetchPost();
  await screen.findByText(UNAVAILABLE);
  mockApi.onGet('/posts/post-1').timeout();

  await refetchPost();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(queryButton('Call')).toBeNull();
});

test('Retry loads the post after a timeout', async () => {
  mockApi.onGet('/posts/post-1').timeoutOnce().onGet('/posts/post-1').reply(200, buildPost());
  await renderApp('/posts/post-1');

  await fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
});

test('Back from a post that opened before onboarding leads to onboarding', async () => {
  const app = await renderPost({}, { cityId: null });

  await fireEvent.press(getButton('Back'));

  await waitFor(() => expect(app.getPathname()).toBe('/onboarding'));
});

test.each([
  ['us-new-york', '/'],
  [null, '/onboarding'],
])('with city %s, an unknown post leads to %s', async (cityId, expectedPathname) => {
  mockApi.onGet('/posts/post-1').reply(404, { code: 'not_found' });
  const app = await renderApp('/posts/post-1', { cityId });

  await fireEvent.press(await screen.findByRole('button', { name: 'See other posts' }));

  await waitFor(() => expect(app.getPathname()).toBe(expectedPathname));
});
