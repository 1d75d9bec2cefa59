import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { PolicyLinks } from '@/features/policies/PolicyLinks';
import { spacing } from '@/theme';

import { EmailForm } from './EmailForm';
import { ProviderButtons } from './ProviderButtons';
import { signInReasonSchema } from './signInGate';
import { SignInPage } from './SignInPage';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const reason = signInReasonSchema.parse(useLocalSearchParams().reason);
  return (
    <SignInPage leadingButton="close">
      <View style={styles.heading}>
        <Logo />
        <Text role="heading" variant="display" align="center" style={styles.title}>
          {t(`auth.headline.${reason}`)}
        </Text>
        <Text color="textSecondary" align="center">
          {reason === 'expired' ? t('auth.sessionExpired') : t('auth.noPassword')}
        </Text>
      </View>
      <EmailForm />
      <ProviderButtons />
      <View style={styles.footer}>
        <PolicyLinks />
      </View>
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { marginTop: spacing.sm },
  footer: { flexGrow: 2, justifyContent: 'flex-end', paddingTop: spacing.sm },
});
