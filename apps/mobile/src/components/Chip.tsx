import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchTarget}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { maxWidth: '100%', paddingVertical: (sizes.touchTarget - sizes.chip) / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  label: { flexShrink: 1 },
}));
