import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useUserId } from '@/features/auth/sessionStore';
import { requireSignIn } from '@/features/auth/signInGate';
import { getPolicyTitle, openPolicy } from '@/features/policies/policies';
import { spacing } from '@/theme';

import { BlockedUserRow, BlockedUsersSkeleton } from './BlockedUserRow';
import { useBlockedUsersQuery } from './blocks';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  return (
    <Screen>
      <ScreenHeader title={t('policies.blockedUsers')} />
      {userId ? (
        <BlockedUserList />
      ) : (
        <EmptyState
          icon={UserRoundX}
          title={t('moderation.blockedUsers.guestTitle')}
          action={{ label: t('common.signIn'), onPress: () => requireSignIn('account') }}
        />
      )}
    </Screen>
  );
}

function BlockedUserList(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsersQuery();
  const paddingBottom = useBottomPadding();
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <BlockedUserRow user={item} />}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      skeleton={<BlockedUsersSkeleton />}
      emptyState={
        <EmptyState
          icon={UserRoundX}
          title={t('moderation.blockedUsers.emptyTitle')}
          description={t('moderation.blockedUsers.emptyDescription')}
          action={{
            label: getPolicyTitle('safety'),
            variant: 'secondary',
            onPress: () => openPolicy('safety'),
          }}
        />
      }
    />
  );
}
