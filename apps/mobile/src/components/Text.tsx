import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  type TextVariant,
  typography,
  useTheme,
} from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

/** The one owner of the font and of text scaling. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        weight && fonts[weight],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
