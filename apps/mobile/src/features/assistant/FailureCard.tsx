import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { hasErrorCode } from '@/api/errors';
import { Category } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { openPostList } from '@/features/posts/postFilters';
import { getErrorMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

interface FailureCardProps {
  /** Null if the request failed before this screen opened. */
  error: Error | null;
  onRetry: () => unknown;
}

/** Takes the place of a reply that did not arrive. */
export function FailureCard({ error, onRetry }: FailureCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isLimitReached = hasErrorCode(error, 'assistant_daily_limit');
  const hasSpecificCause = isLimitReached || hasErrorCode(error, 'offline', 'account_suspended');
  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.header}>
        <Icon icon={isLimitReached ? Hourglass : CloudOff} color="warning" />
        <Text variant="subhead" style={styles.title}>
          {hasSpecificCause ? getErrorMessage(error) : t('errors.assistant_unavailable')}
        </Text>
      </View>
      <View style={styles.categories}>
        {Object.values(Category).map((category) => (
          <View key={category} style={styles.category}>
            <Chip
              label={t(`posts.category.${category}`)}
              onPress={() => openPostList({ category })}
            />
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        size="small"
        icon={RotateCw}
        label={t('common.retry')}
        disabled={!isOnline}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  category: { flexGrow: 1, minWidth: '34%' },
});
