import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radius, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
  dangerFilled: { background: 'dangerPrimary', foreground: 'onPrimary' },
  link: { background: 'transparent', foreground: 'accent' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background] },
        variant === 'link' && styles.link,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={foreground} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant={size === 'small' ? 'label' : 'subhead'}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  regular: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  small: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.thumbnail,
  },
  link: { paddingHorizontal: 0 },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
