import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, type Tone, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  title?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  title,
  tone = 'accent',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }, style]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="label" weight="semibold" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="label" weight="regular">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" weight="semibold" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
  },
  texts: { flex: 1, paddingVertical: 10 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
  },
});
