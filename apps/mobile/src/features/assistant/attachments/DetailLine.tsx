import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/theme';

export function DetailLine({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color="textSecondary" size={sizes.smallIcon} />
      <Text variant="label" weight="regular" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
});
