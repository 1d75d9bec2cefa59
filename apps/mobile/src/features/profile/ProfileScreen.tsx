import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useTabBarPadding } from '@/components/useBottomPadding';
import { useUserId } from '@/features/auth/sessionStore';
import { useAccountQuery } from '@/features/auth/useAccountQuery';
import { SafetyRows } from '@/features/policies/SafetyRows';
import { spacing } from '@/theme';

import { AccountHeader } from './AccountHeader';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayNameSheet } from './DisplayNameSheet';
import { GuestHeader } from './GuestHeader';
import { PreferenceRows } from './PreferenceRows';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const paddingBottom = useTabBarPadding();
  const isSignedIn = useUserId() !== null;
  const { data: account } = useAccountQuery();
  // The sheet is mounted here because a 401 unmounts AccountHeader, which would lose the typed name.
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  return (
    <Screen hasGradient>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {isSignedIn ? (
          <AccountHeader onEditName={() => setIsNameSheetOpen(true)} />
        ) : (
          <GuestHeader />
        )}
        <PreferenceRows />
        <SafetyRows />
        {isSignedIn && (
          <RowGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        )}
      </ScrollView>
      {isNameSheetOpen && account && (
        <DisplayNameSheet
          displayName={account.displayName}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
