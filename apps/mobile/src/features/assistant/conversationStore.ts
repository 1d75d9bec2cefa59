import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import { useSessionStore, useUserId } from '@/features/auth/sessionStore';
import { createPersistedStore } from '@/storage/persistedStore';
import { buildStoredListSchema } from '@/storage/storedListSchema';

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
  useConversationStore.setState({
    ownerId: getUserId(),
    messages: [...getMessages(), message].slice(-MAX_MESSAGE_COUNT),
  });
  return message;
}

/** Takes Publish away from the latest draft, which a revision is about to replace. */
export function supersedeLatestDraft(): void {
  const latestDraft = getMessages().findLast(
    ({ attachment }) => attachment?.intent === 'draftPost'
  );
  const messages = getMessages().map((message) =>
    message === latestDraft && message.attachment
      ? { ...message, attachment: { ...message.attachment, isSuperseded: true } }
      : message
  );
  useConversationStore.setState({ messages });
}

export function clearMessages(): void {
  useConversationStore.setState({ messages: NO_MESSAGES });
}
