import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { sizes, spacing } from '@/theme';

import { ClosePostAttachment } from './attachments/ClosePostAttachment';
import { DraftAttachment } from './attachments/DraftAttachment';
import { OwnPostsAttachment } from './attachments/OwnPostsAttachment';
import { SearchAttachment } from './attachments/SearchAttachment';
import type { Attachment, Message } from './messageSchema';

interface AssistantReplyProps {
  message: Message;
  questionText: string;
}

export function AssistantReply({ message, questionText }: AssistantReplyProps): ReactElement {
  const { t } = useTranslation();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  return (
    <View style={styles.reply}>
      <View style={styles.textRow}>
        <Text selectable style={styles.text}>
          {message.text}
        </Text>
        <Touchable
          aria-label={t('assistant.reportReply')}
          onPress={() => setIsReportSheetOpen(true)}
          style={styles.reportButton}
        >
          <Icon icon={Flag} color="textSecondary" size={14} />
        </Touchable>
      </View>
      {message.attachment && renderAttachment(message.attachment, message.id)}
      {isReportSheetOpen && (
        <ReportSheet
          target={{ type: 'assistantReply', message: questionText, reply: getFullText(message) }}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </View>
  );
}

function renderAttachment(attachment: Attachment, messageId: string): ReactElement {
  switch (attachment.intent) {
    case 'search':
      return <SearchAttachment filters={attachment.filters} postIds={attachment.postIds} />;
    case 'draftPost':
      return <DraftAttachment draftId={messageId} {...attachment} />;
    case 'listMine':
      return <OwnPostsAttachment postIds={attachment.postIds} />;
    case 'closePost':
      return <ClosePostAttachment postId={attachment.postId} />;
  }
}

/** Includes the words of a draft, which a moderator needs because the model wrote them. */
function getFullText({ text, attachment }: Message): string {
  if (attachment?.intent !== 'draftPost') return text;
  return [text, attachment.draft.title, attachment.draft.body].filter(Boolean).join('\n');
}

const styles = StyleSheet.create({
  reply: { paddingBottom: spacing.xs },
  textRow: { flexDirection: 'row' },
  text: { flex: 1, minWidth: 0, paddingVertical: 10 },
  reportButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
