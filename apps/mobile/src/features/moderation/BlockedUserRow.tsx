import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import type { BlockedUser } from '@/api/generated/endpoints.schemas';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { formatDate } from '@/i18n/dates';
import { radius, sizes, spacing } from '@/theme';

import { removeBlock } from './blocks';

export function BlockedUserRow({ user }: { user: BlockedUser }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mutation = useMutation({
    mutationFn: ({ id }: BlockedUser) => removeBlock(id),
    onSuccess: (_result, { displayName }) =>
      showToast(t('moderation.blockedUsers.unblocked', { name: displayName })),
    onError: showErrorToast,
  });
  return (
    <Card style={styles.row}>
      <View style={styles.identity}>
        <Avatar name={user.displayName} />
        <View style={styles.texts}>
          <Text variant="subhead">{user.displayName}</Text>
          <Text variant="caption" color="textSecondary">
            {isOnline
              ? t('moderation.blockedUsers.since', { date: formatDate(new Date(user.blockedAt)) })
              : t('errors.offline')}
          </Text>
        </View>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={t('moderation.blockedUsers.unblock')}
        aria-label={t('moderation.blockedUsers.unblockName', { name: user.displayName })}
        disabled={!isOnline}
        // The list recycles this row for other users.
        isLoading={mutation.isPending && mutation.variables.id === user.id}
        style={styles.button}
        onPress={() => mutation.mutate(user)}
      />
    </Card>
  );
}

export function BlockedUsersSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} borderRadius={radius.full} />
          <View style={[styles.texts, styles.skeletonLines]}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={80} height={sizes.touchTarget} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  // The button moves below the name when less than flexBasis remains beside it.
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    flexGrow: 1,
    flexBasis: 160,
  },
  texts: { flex: 1 },
  button: { marginLeft: 'auto' },
  skeletonLines: { gap: spacing.sm },
});
