import Pencil from 'lucide-react-native/icons/pencil';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { radius, spacing } from '@/theme';

const AVATAR_SIZE = 68;

export function AccountHeader({ onEditName }: { onEditName: () => void }): ReactElement {
  const { t } = useTranslation();
  const { data: account, error, isFetching, refetch } = useAccountQuery();

  if (!account && isFetching) return <AccountHeaderSkeleton />;
  if (!account) {
    return (
      <>
        <Text role="heading" variant="display">
          {t('common.settings')}
        </Text>
        <ErrorBanner error={error} onRetry={() => refetch()} />
      </>
    );
  }

  const isSuspended = account.status === 'suspended';
  return (
    <>
      <View style={styles.header}>
        <Avatar name={account.displayName} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {account.displayName}
          </Text>
          {account.email !== null && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
              {account.email}
            </Text>
          )}
        </View>
        {!isSuspended && (
          <IconButton icon={Pencil} label={t('profile.name.edit')} onPress={onEditName} />
        )}
      </View>
      {isSuspended && (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t('profile.suspended.title')}
          message={t('profile.suspended.description')}
        />
      )}
    </>
  );
}

function AccountHeaderSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.header}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.full} />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock width="60%" height={14} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingBottom: spacing.sm },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { flex: 1, gap: spacing.sm },
});
