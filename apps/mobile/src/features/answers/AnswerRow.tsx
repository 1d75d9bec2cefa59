import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { Answer } from '@/api/generated/endpoints.schemas';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useUserId } from '@/features/auth/sessionStore';
import { openTranslation } from '@/features/translate/openTranslation';
import { formatAge } from '@/i18n/dates';
import { radius, spacing } from '@/theme';

const AVATAR_SIZE = 36;

interface AnswerRowProps {
  answer: Answer;
  isFromAsker: boolean;
  onDelete: (answer: Answer) => void;
  onReport: (answer: Answer) => void;
}

export const AnswerRow = memo(function AnswerRow({
  answer,
  isFromAsker,
  onDelete,
  onReport,
}: AnswerRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOwnAnswer = useUserId() === answer.authorId;
  const name = answer.author.displayName;

  return (
    <View role="article" style={styles.row}>
      <Avatar name={name} size={AVATAR_SIZE} />
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.author}>
            <Text variant="label" weight="semibold" numberOfLines={1} style={styles.shrinkable}>
              {name}
            </Text>
            {isFromAsker && <Tag label={t('answers.asker')} tone="help" />}
          </View>
          {isOwnAnswer ? (
            <IconButton
              variant="plain"
              icon={Trash}
              label={t('answers.delete.action')}
              disabled={!isOnline}
              onPress={() => onDelete(answer)}
            />
          ) : (
            <IconButton
              variant="plain"
              icon={Ellipsis}
              label={t('answers.report', { name })}
              onPress={() => onReport(answer)}
            />
          )}
        </View>
        <Text selectable style={styles.body}>
          {answer.body}
        </Text>
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" style={styles.shrinkable}>
            {formatAge(answer.createdAt)}
          </Text>
          <Button
            variant="link"
            size="small"
            icon={Languages}
            label={t('answers.translate')}
            onPress={() => openTranslation(answer.body)}
          />
        </View>
      </Card>
    </View>
  );
});

export function AnswerListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
          <Card style={[styles.card, styles.skeletonCard]}>
            <SkeletonBlock width="35%" height={14} />
            <SkeletonBlock width="95%" height={14} />
            <SkeletonBlock width="60%" height={14} />
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  card: { flex: 1, borderRadius: radius.button },
  skeletonCard: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The touch targets above and below are taller than their content, and supply the spacing.
  body: { marginHorizontal: spacing.md, marginVertical: -6, zIndex: -1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
