import ContactRound from 'lucide-react-native/icons/contact-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { useUserId } from '@/features/auth/sessionStore';
import { requireSignIn } from '@/features/auth/signInGate';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { CONTACT_METHODS } from '@/features/contacts/contactsSchema';
import { sizes, spacing } from '@/theme';

import { DefaultContactsForm } from './DefaultContactsForm';

export function DefaultContactsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('profile.contacts.title')} />
      <DefaultContactsContent />
    </Screen>
  );
}

function DefaultContactsContent(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useUserId() !== null;
  const query = useAccountQuery();

  // The account stays cached after a 401, which keeps the form mounted during sign-in.
  if (query.data) return <DefaultContactsForm account={query.data} />;
  if (isSignedIn) return <QueryFallback query={query} skeleton={<ContactFieldsSkeleton />} />;
  return (
    <EmptyState
      icon={ContactRound}
      title={t('profile.contacts.guestTitle')}
      action={{ label: t('common.signIn'), onPress: () => void requireSignIn('account') }}
    />
  );
}

function ContactFieldsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {CONTACT_METHODS.map((method) => (
        <View key={method} style={styles.skeletonField}>
          <SkeletonBlock width="25%" height={16} />
          <SkeletonBlock height={sizes.control} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
  skeletonField: { gap: spacing.sm },
});
