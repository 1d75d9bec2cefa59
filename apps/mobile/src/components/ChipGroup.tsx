import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import type { SelectionProps } from './options';

interface ChipGroupProps<Value> extends SelectionProps<Value> {
  /** For a group inside a horizontal ScrollView. */
  isSingleLine?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isSingleLine,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isSingleLine && styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
});
