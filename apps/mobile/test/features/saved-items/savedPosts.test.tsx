import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { buildPost } from '@test/support/factories';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_SAVED_POST_COUNT, useSavedPostsStore } from '@/features/saved-items/savedPostsStore';
import { hydrateStores } from '@/storage/persistedStore';

const TITLE = 'Sunny room by the 7 train';

function storeEntries(entries) {
  return AsyncStorage.setItem(
    'store.savedPosts',
    JSON.stringify({ state: { entries }, version: 1 })
  );
}

function buildEntry(fields = {}) {
  return { card: buildPost(fields), fetchedAt: Date.now() };
}

function getSavedPostIds() {
  return useSavedPostsStore.getState().entries.map(({ card }) => card.id);
}

async function renderSavedTab(currentCards) {
  await storeEntries([buildEntry()]);
  mockApi.onGet('/posts/cards').reply(200, currentCards);
  await renderApp('/saved');
}

async function saveFromDetail() {
  mockApi.onGet('/posts/post-1').reply(200, buildPost());
  await renderApp('/posts/post-1');
  await fireEvent.press(await screen.findByRole('button', { name: 'Save post' }));
}

test('a guest saves a post, without its contacts', async () => {
  await saveFromDetail();

  const storedJson = await AsyncStorage.getItem('store.savedPosts');
  expect(storedJson).toContain(TITLE);
  expect(storedJson).not.toContain('+12125550142');
});

test('a save above the limit is refused, and drops no other post', async () => {
  const postIds = Array.from({ length: MAX_SAVED_POST_COUNT }, (_, index) => `saved-${index}`);
  await storeEntries(postIds.map((id) => buildEntry({ id })));

  await saveFromDetail();

  expect(screen.getByText(/You can save up to 100 posts/)).toBeOnTheScreen();
  expect(getSavedPostIds()).toEqual(postIds);
});

test('a saved post is listed offline', async () => {
  onlineManager.setOnline(false);

  await renderSavedTab([]);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a saved post shows its current price', async () => {
  await renderSavedTab([buildPost({ rent: 850 })]);

  expect(await screen.findByText('$850 /month')).toBeOnTheScreen();
});

test('a saved post that has ended says so', async () => {
  await renderSavedTab([buildPost({ status: 'closed' })]);

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a saved post that the server withholds shows no title', async () => {
  await renderSavedTab([]);

  expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the heart removes a saved post', async () => {
  await renderSavedTab([buildPost()]);

  await fireEvent.press(await screen.findByRole('button', { name: 'Remove from Saved' }));

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a damaged entry does not take the others with it', async () => {
  await storeEntries([{ card: { id: 7 } }, buildEntry(), null]);

  await hydrateStores();

  expect(getSavedPostIds()).toEqual(['post-1']);
});
