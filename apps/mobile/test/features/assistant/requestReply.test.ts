import { appendMessage, clearMessages, getMessages } from '@/features/assistant/conversationStore';
import { requestReply } from '@/features/assistant/requestReply';

import { buildDraftReply, getSentBodies, mockReply, storeReplies } from './support';

function askQuestion(options = {}) {
  mockReply();
  const question = appendMessage({ role: 'user', text: 'Question' });
  return requestReply({ question, cityId: 'us-new-york', ...options });
}

test('the history holds the 24 messages before the question', async () => {
  const texts = Array.from({ length: 26 }, (_, index) => String(index));
  await storeReplies(texts.map((text) => ({ text })));

  await askQuestion();

  expect(getSentBodies()[0].history.map(({ text }) => text)).toEqual(texts.slice(2));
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

test.each([true, false])(
  'a draft with isRevision %s decides whether the earlier one is superseded',
  async (isRevision) => {
    await storeReplies([buildDraftReply()]);
    mockReply({ ...buildDraftReply().attachment, text: 'Draft', isRevision });
    const question = appendMessage({ role: 'user', text: 'Question' });

    await requestReply({ question, cityId: 'us-new-york' });

    expect(getMessages()[0].attachment.isSuperseded ?? false).toBe(isRevision);
  }
);
