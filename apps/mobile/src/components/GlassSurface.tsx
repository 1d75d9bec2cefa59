import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, useTheme } from '@/theme';

/** Liquid Glass where iOS offers it, and a translucent bordered surface elsewhere. */
export function GlassSurface({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { mode } = useTheme();
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView colorScheme={mode} style={style} {...props} />;
  }
  return <View style={[styles.fallback, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  fallback: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.border },
}));
