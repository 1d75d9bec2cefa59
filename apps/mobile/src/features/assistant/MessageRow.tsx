import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, radius, spacing } from '@/theme';

import { AssistantReply } from './AssistantReply';
import { MessageErrorBoundary } from './MessageErrorBoundary';
import type { Message } from './messageSchema';

interface MessageRowProps {
  message: Message;
  previousText: string;
}

export const MessageRow = memo(function MessageRow({
  message,
  previousText,
}: MessageRowProps): ReactElement {
  const styles = useStyles();
  if (message.role === 'user') {
    return (
      <View style={styles.bubble}>
        <Text selectable color="onPrimary">
          {message.text}
        </Text>
      </View>
    );
  }
  return (
    <MessageErrorBoundary>
      <AssistantReply message={message} questionText={previousText} />
    </MessageErrorBoundary>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radius.composer,
    borderBottomRightRadius: radius.tag,
    backgroundColor: colors.primary,
  },
}));
