import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { createThemedStyles, radius, useTheme } from '@/theme';

/** The surface of the composer, and of whatever the assistant or the translator produces. */
export function GradientSurface({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.composerStart, colors.composerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.surface, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    borderWidth: 1,
    borderColor: colors.composerBorder,
    borderRadius: radius.composer,
    boxShadow: `0 6px 18px -6px ${colors.shadow}`,
  },
}));
