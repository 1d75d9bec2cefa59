import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { useBottomPadding } from './useBottomPadding';

/** Holds a screen's main actions above the home indicator. */
export function BottomBar({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.bar, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
