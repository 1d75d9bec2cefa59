import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useBottomPadding } from '@/components/useBottomPadding';
import { spacing } from '@/theme';

// Keeps a field's message and the button below it above the keyboard.
const KEYBOARD_OFFSET = 136;

interface SignInPageProps {
  leadingButton: 'back' | 'close';
  children: ReactNode;
}

/** The scrolling frame of every screen of the sign-in flow. */
export function SignInPage({ leadingButton, children }: SignInPageProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <Screen hasGradient>
      <ScreenHeader leadingButton={leadingButton} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
