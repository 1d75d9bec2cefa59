import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function ThinkingIndicator(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.row}>
      <Skeleton>
        <IconTile icon={Sparkles} size={36} />
      </Skeleton>
      <Text color="textSecondary">{t('assistant.thinking')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
