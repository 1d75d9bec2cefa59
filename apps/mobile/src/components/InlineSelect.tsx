import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface InlineSelectProps extends Omit<TouchableProps, 'children'> {
  /** The translated name of the choice, for screen readers. */
  label: string;
  value: string;
}

/** Shows a choice inside a TextField, such as a unit, and opens its picker. */
export function InlineSelect({ label, value, style, ...props }: InlineSelectProps): ReactElement {
  return (
    <Touchable aria-label={`${label}: ${value}`} style={[styles.select, style]} {...props}>
      <Text variant="label">{value}</Text>
      <Icon icon={ChevronDown} color="textSecondary" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  select: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
