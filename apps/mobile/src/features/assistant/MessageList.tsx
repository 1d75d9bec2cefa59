import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { FailureCard } from './FailureCard';
import { MessageRow } from './MessageRow';
import type { Message } from './messageSchema';
import { ThinkingIndicator } from './ThinkingIndicator';
import type { Conversation } from './useConversation';

/** Inverted, so that the newest message stays in view when the keyboard or a card resizes it. */
export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const { messages, isAwaitingReply, error, retryMessage } = conversation;
  const newestFirst = [...messages].reverse();
  const lastMessage = messages.at(-1);

  const listRef = useRef<FlatList<Message>>(null);
  useEffect(() => {
    if (lastMessage) listRef.current?.scrollToOffset({ offset: 0 });
  }, [lastMessage]);

  function renderReplyStatus(): ReactElement | null {
    if (lastMessage?.role !== 'user') return null;
    if (isAwaitingReply) return <ThinkingIndicator />;
    return <FailureCard error={error} onRetry={() => retryMessage(lastMessage)} />;
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={({ item, index }) => (
        <MessageRow message={item} previousText={newestFirst[index + 1]?.text ?? ''} />
      )}
      ListHeaderComponent={renderReplyStatus()}
      initialNumToRender={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The end of an inverted list is the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
