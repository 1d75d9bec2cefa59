import { useIsMutating, useMutation } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { playErrorHaptic } from '@/components/haptics';
import { requireSignIn } from '@/features/auth/signInGate';
import { useCity } from '@/features/cities/useCity';
import { requireModelConsent } from '@/features/consent/consentStore';
import { usePublishedPostId } from '@/features/posts/publishedDrafts';

import { appendMessage, useMessages } from './conversationStore';
import type { Message } from './messageSchema';
import { requestReply } from './requestReply';

const mutationKey = ['assistantReply'];

export interface Conversation {
  messages: Message[];
  /** Also true for a request that started before the screen was reopened. */
  isAwaitingReply: boolean;
  error: Error | null;
  /** Resolves to false, with nothing sent, if the user declines sign-in or consent. */
  sendMessage: (text: string) => Promise<boolean>;
  retryMessage: (question: Message) => Promise<void>;
}

async function requireAssistantAccess(): Promise<boolean> {
  return (await requireSignIn('assistant')) && requireModelConsent();
}

export function useConversation(): Conversation {
  const { id: cityId } = useCity();
  const messages = useMessages();
  const lastDraftId = messages.findLast(({ attachment }) => attachment?.intent === 'draftPost')?.id;
  const publishedDraftId = usePublishedPostId(lastDraftId ?? '') ? lastDraftId : undefined;
  const isAwaitingReply = useIsMutating({ mutationKey }) > 0;
  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: (question: Message) => requestReply({ question, cityId, publishedDraftId }),
    onError: playErrorHaptic,
  });

  async function sendMessage(text: string): Promise<boolean> {
    // A double tap gets here twice, before a render has disabled the button.
    if (!(await requireAssistantAccess()) || queryClient.isMutating({ mutationKey })) return false;
    mutate(appendMessage({ role: 'user', text }));
    return true;
  }

  async function retryMessage(question: Message): Promise<void> {
    if (await requireAssistantAccess()) mutate(question);
  }

  return { messages, isAwaitingReply, error, sendMessage, retryMessage };
}
