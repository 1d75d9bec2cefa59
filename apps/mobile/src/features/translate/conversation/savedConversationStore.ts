import * as z from 'zod';

import { createPersistedStore } from '@/storage/persistedStore';

import { turnSchema } from './turns';

// Android cannot read a stored value above 2 MB, and a Chinese character takes three bytes.
const MAX_SERIALIZED_LENGTH = 600_000;

const savedConversationSchema = z.object({ id: z.string(), turns: z.array(turnSchema) });

export type SavedConversation = z.infer<typeof savedConversationSchema>;

/** Most recently saved first. */
export const useSavedConversationStore = createPersistedStore({
  name: 'savedConversations',
  version: 1,
  isPrivate: true,
  schema: z.object({ conversations: z.array(savedConversationSchema) }),
  initialState: { conversations: [] },
});

function getOtherConversations(conversationId: string): SavedConversation[] {
  const { conversations } = useSavedConversationStore.getState();
  return conversations.filter(({ id }) => id !== conversationId);
}

/** Adds or updates `conversation`. Returns false, and changes nothing, if the store is full. */
export function saveConversation(conversation: SavedConversation): boolean {
  const conversations = [conversation, ...getOtherConversations(conversation.id)];
  if (JSON.stringify(conversations).length > MAX_SERIALIZED_LENGTH) return false;
  useSavedConversationStore.setState({ conversations });
  return true;
}

export function deleteSavedConversation(conversationId: string): void {
  useSavedConversationStore.setState({ conversations: getOtherConversations(conversationId) });
}

export function useSavedConversation(conversationId: string): SavedConversation | undefined {
  return useSavedConversationStore(({ conversations }) =>
    conversations.find(({ id }) => id === conversationId)
  );
}
