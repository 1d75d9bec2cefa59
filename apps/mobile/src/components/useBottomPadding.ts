import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** The space that keeps content clear of the home indicator and the screen's edge. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's three-button bar fills its whole inset; the iPhone's home indicator leaves a margin.
  return Platform.OS === 'android' ? bottom + spacing.lg : Math.max(bottom, spacing.lg);
}

/** The bottom padding of scrolling content under the floating tab bar. */
export function useTabBarPadding(): number {
  return useBottomPadding() + sizes.tabBar + spacing.lg;
}
