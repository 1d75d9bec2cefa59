import { appendMessage, clearMessages, getMessages } from '@/features/assistant/conversationStore';
import { requestReply } from '@/features/assistant/requestReply';

import { buildDraftReply, getSentBodies, mockReply, storeReplies } from './support';

function askQuestion(options = {}) {
  mockReply();
  const question = appendMessage({ role: 'user', text: 'Question' });
  return requestReply({ question, cityId: 'us-new-york', ...options });
}

test('the history holds the eight messages before the question', async () => {
  await storeReplies(Array.from({ length: 10 }, (_, index) => ({ text: String(index) })));

  await askQuestion();

  expect(getSentBodies()[0].history.map(({ text }) => text)).toEqual(Array.from('23456789'));
});

test('the history holds the filters of a search and not its results', async () => {
  const filters = { cityId: 'us-new-york', category: 'job' };
  await storeReplies([{ attachment: { intent: 'search', filters, postIds: ['post-1'] } }]);

  await askQuestion();

  expect(getSentBodies()[0].history).toEqual([
    { role: 'assistant', text: 'Reply', intent: 'search', filters },
  ]);
});

test('the history omits a published draft', async () => {
  const [draftMessage] = await storeReplies([buildDraftReply()]);

  await askQuestion({ publishedDraftId: draftMessage.id });

  expect(getSentBodies()[0].history).toEqual([]);
});

test('a reply that arrives after the conversation was cleared is dropped', async () => {
  await storeReplies();
  const reply = askQuestion();

  clearMessages();
  await reply;

  expect(getMessages()).toEqual([]);
});
