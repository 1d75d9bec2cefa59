import { useFocusEffect } from 'expo-router';
import LayoutList from 'lucide-react-native/icons/layout-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListOwnPostsStatus } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { OfflineHint } from '@/components/OfflineHint';
import { buildOptions } from '@/components/options';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useTabBarPadding } from '@/components/useBottomPadding';
import { useUserId } from '@/features/auth/sessionStore';
import { requireSignIn } from '@/features/auth/signInGate';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { spacing } from '@/theme';

import { OwnPostList } from './OwnPostList';
import { invalidateOwnPosts, useOwnPostListQuery } from './ownPostQueries';

export function MyPostsScreen(): ReactElement {
  return useUserId() === null ? <GuestScreen /> : <SignedInScreen />;
}

function GuestScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarPadding();
  return (
    <Screen hasGradient>
      <Header />
      <ScrollView contentContainerStyle={[styles.guestContent, { paddingBottom }]}>
        <EmptyState
          icon={LayoutList}
          title={t('myPosts.guest.title')}
          description={t('myPosts.guest.description')}
          action={{ label: t('common.signIn'), onPress: () => void requireSignIn('account') }}
        />
      </ScrollView>
    </Screen>
  );
}

function SignedInScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ListOwnPostsStatus>('active');
  const query = useOwnPostListQuery(status);
  const { data: account } = useAccountQuery();

  // A tab stays mounted while its posts expire, get answers or come under review.
  useFocusEffect(invalidateOwnPosts);

  function formatTabLabel(tabStatus: ListOwnPostsStatus): string {
    const label = t(`myPosts.tabs.${tabStatus}`);
    const postCount = account?.[`${tabStatus}PostCount`];
    return postCount ? `${label} · ${postCount}` : label;
  }

  return (
    <Screen hasGradient cachedAt={query.dataUpdatedAt}>
      <Header>
        <SegmentedControl
          label={t('myPosts.title')}
          options={buildOptions(ListOwnPostsStatus, formatTabLabel)}
          value={status}
          onChange={setStatus}
        />
        {Boolean(query.data?.length) && <OfflineHint />}
      </Header>
      <OwnPostList key={status} status={status} query={query} onChangeStatus={setStatus} />
    </Screen>
  );
}

function Header({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {t('myPosts.title')}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  guestContent: { flexGrow: 1 },
});
