import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'neutral' }: TagProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Text variant="tag" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
  },
});
