import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, useTheme } from '@/theme';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  hasGradient?: boolean;
  /** For the offline banner: when the posts on screen were fetched, in epoch milliseconds. */
  cachedAt?: number;
}

/** The root of a screen: its background, the top safe area and the offline banner. */
export function Screen({ children, hasGradient, cachedAt }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasGradient && (
        <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.gradient} />
      )}
      <OfflineBanner cachedAt={cachedAt} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.headerGradient,
    pointerEvents: 'none',
  },
}));
