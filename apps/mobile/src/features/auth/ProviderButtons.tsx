import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { ApiError } from '@/api/errors';
import { signInWithApple, signInWithGoogle } from '@/api/generated/endpoints';
import type { SignInResult } from '@/api/generated/endpoints.schemas';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import type { IdentityProvider } from '@/services/identityProviders';
import { getServices } from '@/services/registry';
import { createThemedStyles, spacing } from '@/theme';

import { GoogleSignInButton } from './GoogleSignInButton';
import { useSignInFlow } from './signInFlow';

export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { continueSignIn } = useSignInFlow();
  const { apple, google } = getServices().identityProviders;
  const mutation = useMutation({ mutationFn: (signIn: () => Promise<void>) => signIn() });
  const isDisabled = !isOnline || mutation.isPending;

  function signInWith<Credential>(
    provider: IdentityProvider<Credential>,
    exchangeCredential: (credential: Credential) => Promise<SignInResult>
  ): void {
    // Apple's native button has no disabled state.
    if (isDisabled) return;
    mutation.mutate(async () => {
      const authentication = await provider.authenticate().catch(() => {
        throw new ApiError('identity_invalid');
      });
      if (!authentication) return;
      const result = await exchangeCredential(authentication.credential);
      await continueSignIn(result, authentication.fullName);
    });
  }

  if (!apple && !google) return null;
  return (
    <View style={styles.stack}>
      <View style={styles.divider}>
        <View style={styles.line} />
        {mutation.isPending ? (
          <Spinner />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('auth.or')}
          </Text>
        )}
        <View style={styles.line} />
      </View>
      {isOnline && <ErrorBanner error={mutation.error} />}
      <View aria-disabled={isDisabled} style={[styles.stack, isDisabled && styles.disabled]}>
        {apple && <apple.Button onPress={() => signInWith(apple, signInWithApple)} />}
        {google && <GoogleSignInButton onPress={() => signInWith(google, signInWithGoogle)} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: spacing.md },
  disabled: { opacity: 0.45, pointerEvents: 'none' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: spacing.xxl },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
