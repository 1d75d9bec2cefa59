import { AccessibilityInfo } from 'react-native';

import { sendAssistantMessage } from '@/api/generated/endpoints';
import type { AssistantResponse, HistoryEntryRequest } from '@/api/generated/endpoints.schemas';
import { getLanguage } from '@/i18n';

import { cacheAttachedCards } from './attachedCards';
import { appendMessage, getMessages, supersedeLatestDraft } from './conversationStore';
import type { Attachment, Message } from './messageSchema';

const MAX_HISTORY_LENGTH = 24;
const MAX_OWN_CARD_COUNT = 5;

interface ReplyRequest {
  question: Message;
  cityId: string;
  /** The history starts after this draft, so that no follow-up revises it into a second post. */
  publishedDraftId?: string;
}

/** Appends the assistant's reply to `question`, which is the last stored message. */
export async function requestReply({
  question,
  cityId,
  publishedDraftId,
}: ReplyRequest): Promise<void> {
  const messages = getMessages();
  const startIndex = messages.findIndex(({ id }) => id === publishedDraftId) + 1;
  const response = await sendAssistantMessage({
    message: question.text,
    history: messages.slice(startIndex, -1).slice(-MAX_HISTORY_LENGTH).map(toHistoryEntry),
    cityId,
    language: getLanguage(),
  });
  // The user cleared the conversation or changed account during the request.
  if (getMessages().at(-1)?.id !== question.id) return;

  if (response.intent === 'draftPost' && response.isRevision) supersedeLatestDraft();
  appendMessage({ role: 'assistant', text: response.text, attachment: createAttachment(response) });
  AccessibilityInfo.announceForAccessibility(response.text);
}

function toHistoryEntry({ role, text, attachment }: Message): HistoryEntryRequest {
  return {
    role,
    text,
    intent: attachment?.intent,
    filters: attachment?.intent === 'search' ? attachment.filters : undefined,
    draft: attachment?.intent === 'draftPost' ? attachment.draft : undefined,
    postId: attachment?.intent === 'closePost' ? attachment.postId : undefined,
  };
}

/** A message stores only post ids. The cards go to the query cache, which keeps them current. */
function createAttachment(response: AssistantResponse): Attachment | undefined {
  const { intent } = response;
  switch (intent) {
    case 'search':
      return { intent, filters: response.filters, postIds: cacheAttachedCards(response.posts) };
    case 'draftPost':
      return { intent, draft: response.draft, missingFields: response.missingFields };
    case 'listMine':
      return { intent, postIds: cacheAttachedCards(response.posts.slice(0, MAX_OWN_CARD_COUNT)) };
    case 'closePost':
      cacheAttachedCards([response.post]);
      return { intent, postId: response.post.id };
    case 'reply':
      return undefined;
  }
}
