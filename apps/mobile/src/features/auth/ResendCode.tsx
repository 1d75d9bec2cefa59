import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { getErrorMessage } from '@/i18n/errorMessages';
import { spacing } from '@/theme';

import { useLastSignInStore } from './lastSignInStore';
import { getSendRefusalMessage, RESEND_DELAY_MS, sendCode } from './signInCode';
import { useSecondsUntil } from './useSecondsUntil';

export function ResendCode({ onResent }: { onResent: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { email, codeSentAt } = useLastSignInStore();
  const seconds = useSecondsUntil(codeSentAt + RESEND_DELAY_MS);
  const mutation = useMutation({
    mutationFn: sendCode,
    onSuccess: () => {
      showToast(t('auth.code.resent'));
      onResent();
    },
    onError: (error) => showToast(getSendRefusalMessage(error) ?? getErrorMessage(error), 'danger'),
  });

  return (
    <View style={styles.container}>
      <Text variant="label" weight="regular" color="textSecondary" style={styles.hint}>
        {seconds > 0 ? t('auth.code.hintWithCountdown', { seconds }) : t('auth.code.hint')}
      </Text>
      {seconds === 0 && (
        <Button
          variant="secondary"
          size="small"
          icon={RotateCw}
          label={t('auth.code.resend')}
          isLoading={mutation.isPending}
          disabled={!isOnline}
          onPress={() => mutation.mutate(email)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: spacing.md, paddingTop: spacing.sm },
  hint: { fontVariant: ['tabular-nums'] },
});
