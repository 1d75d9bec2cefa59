import { router, Stack, useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';

import { startSession } from './sessionLifecycle';
import { useUserId } from './sessionStore';
import { type PendingUser, type SignInFlow, SignInFlowContext } from './signInFlow';
import { settleSignIn } from './signInGate';

export function SignInLayout(): ReactElement {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  // The token stays in this state until the user has a name, so no stored session lacks one.
  const [pendingUser, setPendingUser] = useState<PendingUser | null>(null);

  useEffect(() => {
    if (!isSignedIn) return;
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace('/');
  }, [isSignedIn, rootNavigation]);
  useEffect(() => settleSignIn, []);

  const flow: SignInFlow = {
    pendingUser,
    async continueSignIn({ token, user }, suggestedName = '') {
      if (user.displayName === '') {
        setPendingUser({ token, suggestedName });
        return;
      }
      await startSession({ token, userId: user.id });
      playSuccessHaptic();
      showToast(t('auth.signedIn'));
    },
  };

  return (
    <SignInFlowContext value={flow}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={pendingUser === null}>
          <Stack.Screen name="index" />
          <Stack.Screen name="code" />
        </Stack.Protected>
        <Stack.Protected guard={pendingUser !== null}>
          <Stack.Screen name="name" />
        </Stack.Protected>
      </Stack>
    </SignInFlowContext>
  );
}
