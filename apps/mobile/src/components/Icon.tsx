import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, sizes, useTheme } from '@/theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={sizes.iconStroke}
      />
    </View>
  );
}
