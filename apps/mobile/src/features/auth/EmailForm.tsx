import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic } from '@/components/haptics';
import { TextField } from '@/components/TextField';
import { i18n } from '@/i18n';
import { spacing } from '@/theme';

import { isValidEmailAddress, normalizeEmailAddress } from './emailAddress';
import { useLastSignInStore } from './lastSignInStore';
import { CODE_LIFETIME_MS, getSendRefusalMessage, sendCode } from './signInCode';
import { useSecondsUntil } from './useSecondsUntil';

const emailFormSchema = z.object({
  email: z
    .string()
    .transform(normalizeEmailAddress)
    .refine(isValidEmailAddress, { error: () => i18n.t('auth.email.invalid') }),
});

function openCodeScreen(): void {
  router.navigate('/sign-in/code');
}

export function EmailForm(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const lastSignIn = useLastSignInStore();
  const mutation = useMutation({ mutationFn: sendCode, onError: playErrorHaptic });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: lastSignIn.email },
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'email' });

  const isLastCodeValid = useSecondsUntil(lastSignIn.codeSentAt + CODE_LIFETIME_MS) > 0;
  const hasCode = isLastCodeValid && normalizeEmailAddress(value) === lastSignIn.email;
  const refusalMessage = getSendRefusalMessage(mutation.error);

  const submitForm = handleSubmit(({ email }) => {
    if (hasCode) openCodeScreen();
    else if (!mutation.isPending) mutation.mutate(email, { onSuccess: openCodeScreen });
  }, playErrorHaptic);

  function changeEmail(text: string): void {
    onChange(text);
    if (mutation.isError) mutation.reset();
  }

  return (
    <View style={styles.form}>
      <TextField
        ref={ref}
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        hint={isOnline ? undefined : t('errors.offline')}
        error={fieldState.error?.message ?? refusalMessage}
        value={value}
        onChangeText={changeEmail}
        onSubmitEditing={submitForm}
      />
      {isOnline && !refusalMessage && <ErrorBanner error={mutation.error} onRetry={submitForm} />}
      <Button
        label={hasCode ? t('auth.email.enterCode') : t('auth.email.sendCode')}
        isLoading={mutation.isPending}
        disabled={!isOnline}
        onPress={submitForm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
