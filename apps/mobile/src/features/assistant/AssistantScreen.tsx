import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBottomPadding } from '@/components/useBottomPadding';
import { spacing } from '@/theme';

import { ClearConversationButton } from './ClearConversationButton';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { useConversation } from './useConversation';
import { Welcome } from './Welcome';

export function AssistantScreen(): ReactElement {
  const { t } = useTranslation();
  const { input } = useLocalSearchParams();
  const paddingBottom = useBottomPadding();
  const conversation = useConversation();
  const isEmpty = conversation.messages.length === 0;

  return (
    <Screen hasGradient={isEmpty}>
      <ScreenHeader title={t('assistant.title')}>
        {!isEmpty && <ClearConversationButton />}
      </ScreenHeader>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so it may overlap that padding.
        keyboardVerticalOffset={spacing.sm - paddingBottom}
        style={styles.content}
      >
        {isEmpty ? (
          <Welcome onSelectSuggestion={conversation.sendMessage} />
        ) : (
          <MessageList conversation={conversation} />
        )}
        <View style={[styles.footer, { paddingBottom }]}>
          <MessageComposer
            onSend={conversation.sendMessage}
            isAwaitingReply={conversation.isAwaitingReply}
            autoStartDictation={input === 'voice'}
          />
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
