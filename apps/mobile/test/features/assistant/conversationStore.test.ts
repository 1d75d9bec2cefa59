import AsyncStorage from '@react-native-async-storage/async-storage';

import { getMessages } from '@/features/assistant/conversationStore';
import { saveSession } from '@/features/auth/sessionStore';
import { hydrateStores } from '@/storage/persistedStore';

import { buildDraftReply, storeReplies } from './support';

const STORAGE_KEY = 'store.private.assistantConversation';

test('only the latest 200 messages are kept', async () => {
  await storeReplies(Array.from({ length: 205 }, (_, index) => ({ text: String(index) })));

  expect(getMessages()).toHaveLength(200);
  expect(getMessages()[0].text).toBe('5');
});

test('another account does not see the conversation', async () => {
  await storeReplies([{ text: 'Private' }]);

  await saveSession({ token: 'other-token', userId: 'user-9' });

  expect(getMessages()).toEqual([]);
});

test('a restart drops a damaged message and keeps the others whole', async () => {
  const [, intactMessage] = await storeReplies([{ text: 'Damaged' }, buildDraftReply()]);
  const storedJson = await AsyncStorage.getItem(STORAGE_KEY);
  await AsyncStorage.setItem(STORAGE_KEY, storedJson.replace('"Damaged"', 'null'));

  await hydrateStores();

  expect(getMessages()).toEqual([intactMessage]);
});
