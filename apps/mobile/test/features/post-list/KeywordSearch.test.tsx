import { FlashList } from '@shopify/flash-list';
import { buildPost } from '@test/support/factories';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// As a mock function, the list counts its renders.
jest.mock('@shopify/flash-list', () => {
  const { FlatList } = require('react-native');
  return { useFlashListContext: jest.fn(), FlashList: jest.fn((props) => <FlatList {...props} />) };
});

async function renderSearch() {
  mockApi.onGet('/posts').reply(200, buildPage([buildPost()]));
  await renderApp('/browse');
  await screen.findByRole('link');
}

function typeQuery(text) {
  return fireEvent.changeText(screen.getByRole('searchbox'), text);
}

async function submitQuery(text) {
  await typeQuery(text);
  await fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

function waitForSearch(q) {
  return waitFor(() => expect(getRequests('get', '/posts').at(-1).params).toMatchObject({ q }));
}

async function showRecentSearches() {
  await typeQuery('');
  return screen.queryByLabelText('Recent searches');
}

test('typing does not re-render the list', async () => {
  await renderSearch();
  jest.mocked(FlashList).mockClear();

  for (const text of ['s', 'so', 'sof', 'sofa']) await typeQuery(text);

  expect(FlashList).not.toHaveBeenCalled();
});

test('submitted queries are recent, newest first and once each', async () => {
  await renderSearch();

  for (const text of ['sofa', '炒锅', ' Sofa ']) await submitQuery(text);

  expect(await showRecentSearches()).toHaveTextContent('Sofa炒锅Clear');
});

test('a pause in typing makes no recent search', async () => {
  await renderSearch();

  await typeQuery('chao');
  await waitForSearch('chao');

  expect(await showRecentSearches()).toBeNull();
});

test('opening a result makes its query recent', async () => {
  await renderSearch();
  await typeQuery('sunny');
  await waitForSearch('sunny');

  await fireEvent.press(await screen.findByRole('link'));
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await showRecentSearches()).toHaveTextContent(/sunny/);
});

test('a recent search fills the search box', async () => {
  await renderSearch();
  await submitQuery('sofa');
  await showRecentSearches();

  await fireEvent.press(screen.getByRole('button', { name: 'sofa' }));

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('sofa');
});

test('a search among jobs is not offered among rentals', async () => {
  await renderSearch();
  await fireEvent.press(screen.getByRole('radio', { name: 'Jobs' }));
  await submitQuery('炒锅');

  await fireEvent.press(screen.getByRole('radio', { name: 'Rentals' }));

  expect(await showRecentSearches()).toBeNull();
});

test('recent searches can be cleared', async () => {
  await renderSearch();
  await submitQuery('sofa');
  await showRecentSearches();

  await fireEvent.press(screen.getByRole('button', { name: 'Clear recent searches' }));

  expect(screen.queryByLabelText('Recent searches')).toBeNull();
});

test('a query that is too long shows its limit and is not sent', async () => {
  await renderSearch();

  await submitQuery('床'.repeat(101));

  expect(screen.getByText(/up to 100 characters/)).toBeOnTheScreen();
  expect(getRequests('get', '/posts')).toHaveLength(1);
});
