import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

interface StackedButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  variant: 'primary' | 'secondary';
  size: 'regular' | 'small';
}

/** A button with its icon above its label, so that five fit in one row. */
export function StackedButton({
  label,
  icon,
  variant,
  size,
  style,
  ...props
}: StackedButtonProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <Touchable style={[styles.button, styles[variant], styles[size], style]} {...props}>
      <Icon icon={icon} color={color} />
      <Text variant="tab" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  label: { minWidth: sizes.touchTarget - 2 * spacing.xs },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceRaised },
  regular: { paddingVertical: 10, borderRadius: radius.button },
  small: { paddingVertical: spacing.sm, borderRadius: radius.thumbnail },
}));
