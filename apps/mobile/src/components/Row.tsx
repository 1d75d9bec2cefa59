import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Tints the label and the icon of an action row. */
  color?: ColorName;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
}

export function Row({
  label,
  description,
  value,
  icon,
  color,
  trailing,
  ...props
}: RowProps): ReactElement {
  const hasChevron = props.onPress && trailing === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.shrinkable}>
          <Text color={color}>{label}</Text>
          {Boolean(description) && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="label" color="textSecondary" style={styles.shrinkable}>
            {value}
          </Text>
        )}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing}
    </>
  );
  if (!props.onPress && !props.onLongPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  // The value moves below the label when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
