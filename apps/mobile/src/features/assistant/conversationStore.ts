import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import type { AssistantDraft } from '@/api/generated/endpoints.schemas';
import { useSessionStore, useUserId } from '@/features/auth/sessionStore';
import { buildStoredListSchema } from '@/features/saved-items/storedSchemas';
import { createPersistedStore } from '@/storage/persistedStore';

import { type Message, messageSchema } from './messageSchema';

const MAX_MESSAGE_COUNT = 200;
const NO_MESSAGES: Message[] = [];

const conversationSchema = z.object({
  ownerId: z.string().nullable(),
  messages: buildStoredListSchema(messageSchema),
});

const useConversationStore = createPersistedStore({
  name: 'assistantConversation',
  version: 1,
  isPrivate: true,
  schema: conversationSchema,
  initialState: { ownerId: null, messages: NO_MESSAGES },
});

function selectMessages(
  { ownerId, messages }: z.infer<typeof conversationSchema>,
  userId: string | null
): Message[] {
  return ownerId === userId ? messages : NO_MESSAGES;
}

function getUserId(): string | null {
  return useSessionStore.getState().session?.userId ?? null;
}

/** The signed-in user's messages, oldest first. */
export function useMessages(): Message[] {
  const userId = useUserId();
  return useConversationStore((conversation) => selectMessages(conversation, userId));
}

export function getMessages(): Message[] {
  return selectMessages(useConversationStore.getState(), getUserId());
}

export function appendMessage(content: Omit<Message, 'id' | 'createdAt'>): Message {
  const message = { ...content, id: randomUUID(), createdAt: new Date().toISOString() };
  const { attachment } = message;
  const earlierMessages =
    attachment?.intent === 'draftPost'
      ? getMessages().map((earlierMessage) => supersedeDraft(earlierMessage, attachment.draft))
      : getMessages();
  useConversationStore.setState({
    ownerId: getUserId(),
    messages: [...earlierMessages, message].slice(-MAX_MESSAGE_COUNT),
  });
  return message;
}

/** Marks the draft of `message` if `revision` has the same category and title. */
function supersedeDraft(message: Message, revision: AssistantDraft): Message {
  const { attachment } = message;
  const isSameDraft =
    attachment?.intent === 'draftPost' &&
    attachment.draft.category === revision.category &&
    attachment.draft.title === revision.title;
  return isSameDraft ? { ...message, attachment: { ...attachment, isSuperseded: true } } : message;
}

export function clearMessages(): void {
  useConversationStore.setState({ messages: NO_MESSAGES });
}
