import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, useTheme } from '@/theme';

import { Text } from './Text';

interface BadgeProps {
  count: number;
  /** A larger count shows as "`max`+". */
  max?: number;
  color?: 'primary' | 'dangerPrimary';
  style?: StyleProp<ViewStyle>;
}

/** A count, absent at zero. Screen readers skip it: put the count in the control's label. */
export function Badge({
  count,
  max = 99,
  color = 'dangerPrimary',
  style,
}: BadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <Text variant="tab" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
        {count > max ? `${max}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
