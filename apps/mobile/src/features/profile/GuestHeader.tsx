import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { requireSignIn } from '@/features/auth/signInGate';
import { spacing } from '@/theme';

export function GuestHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <Logo size={68} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {t('profile.guest.title')}
          </Text>
          <Text variant="label" weight="regular" color="textSecondary">
            {t('profile.guest.description')}
          </Text>
        </View>
      </View>
      <Button label={t('common.signIn')} onPress={() => void requireSignIn('account')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
  greeting: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
