import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildPost } from '@test/support/factories';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  MAX_SAVED_SEARCH_COUNT,
  useSavedSearchesStore,
} from '@/features/saved-items/savedSearchesStore';

const SHARED_RENTALS_URL = '/browse?category=rental&rentalType=shared';

function buildSearch(fields = {}) {
  const filters = { rentalType: 'shared', category: 'rental' };
  return { cityId: 'us-new-york', filters, newestSeenAt: null, ...fields };
}

function storeSearches(searches) {
  return AsyncStorage.setItem(
    'store.savedSearches',
    JSON.stringify({ state: { searches }, version: 1 })
  );
}

function getLastListParams() {
  return getRequests('get', '/posts').at(-1).params;
}

async function saveSharedRentals(posts) {
  mockApi.onGet('/posts').reply(200, buildPage(posts));
  await renderApp(SHARED_RENTALS_URL);
  await fireEvent.press(await screen.findByRole('button', { name: 'Save this search' }));
}

test.each([
  ['ahead', '2001-01-01T08:00:00.123456Z'],
  ['behind', '2099-01-01T08:00:00.123456Z'],
])(
  'with the phone’s clock %s, new posts count from the newest result',
  async (_name, createdAt) => {
    await saveSharedRentals([buildPost({ createdAt })]);

    await act(() => router.navigate('/saved'));

    await waitFor(() => expect(getLastListParams().createdAfter).toBe(createdAt));
  }
);

test('the first match of a search that was saved without results is new', async () => {
  await saveSharedRentals([]);
  mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));

  await act(() => router.navigate('/saved'));

  expect(await screen.findByText('1 new')).toBeOnTheScreen();
});

test.each([
  [null, '20 new'],
  [2, '20+ new'],
])('a full page with nextPage %s counts as %s', async (nextPage, expectedText) => {
  const posts = Array.from({ length: 20 }, (_, index) => buildPost({ id: `post-${index}` }));
  mockApi.onGet('/posts').reply(200, buildPage(posts, nextPage));
  await storeSearches([buildSearch()]);

  await renderApp('/saved');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the deletion of the newest seen post does not move the count’s start back', async () => {
  const search = buildSearch({ newestSeenAt: '2027-01-08T12:00:00Z' });
  await storeSearches([search]);
  mockApi.onGet('/posts').reply(200, buildPage([buildPost({ createdAt: '2027-01-07T12:00:00Z' })]));

  await renderApp(SHARED_RENTALS_URL);
  await screen.findByRole('button', { name: 'Search saved' });

  expect(useSavedSearchesStore.getState().searches).toEqual([search]);
});

test('a saved search names its city and its filters', async () => {
  const filters = {
    category: 'job',
    q: '炒锅',
    district: 'Usera',
    includesLodging: true,
    minPrice: 1500,
    priceUnit: 'month',
  };
  await storeSearches([buildSearch({ cityId: 'es-madrid', filters })]);

  await renderApp('/saved');

  expect(await screen.findByRole('link')).toHaveTextContent(
    '炒锅Usera, Madrid · Jobs · Lodging included From €1,500/month'
  );
});

test('a saved search opens in its own city', async () => {
  mockApi.onGet('/posts').reply(200, buildPage([]));
  await storeSearches([buildSearch({ cityId: 'es-madrid' })]);
  await renderApp('/saved');

  await fireEvent.press(await screen.findByRole('link'));

  await waitFor(() =>
    expect(getLastListParams()).toMatchObject({
      cityId: 'es-madrid',
      rentalType: 'shared',
      page: 1,
    })
  );
});

test('a saved search can be removed', async () => {
  await storeSearches([buildSearch()]);
  await renderApp('/saved');

  await fireEvent.press(await screen.findByRole('button', { name: 'Remove the search Shared' }));

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a save above the limit is refused, and drops no other search', async () => {
  const searches = Array.from({ length: MAX_SAVED_SEARCH_COUNT }, (_, index) =>
    buildSearch({ filters: { q: `query ${index}` } })
  );
  await storeSearches(searches);

  await saveSharedRentals([]);

  expect(screen.getByText(/You can save up to 10 searches/)).toBeOnTheScreen();
  expect(useSavedSearchesStore.getState().searches).toEqual(searches);
});
