import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, createThemedStyles, sizes } from '@/theme';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLOR_BY_VARIANT = {
  glass: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** The translated accessibility label. */
  label: string;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'glass',
  color = ICON_COLOR_BY_VARIANT[variant],
  size = sizes.touchTarget,
  isFilled,
  isLoading,
  disabled,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const Surface = variant === 'glass' ? GlassSurface : View;
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable aria-label={label} disabled={disabled || isLoading} {...props}>
      <Surface style={[styles.surface, shape, variant === 'primary' && styles.primary]}>
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <Icon icon={icon} color={color} isFilled={isFilled} />
        )}
      </Surface>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { alignItems: 'center', justifyContent: 'center' },
  primary: { backgroundColor: colors.primary },
}));
