import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

/** The space that keeps content clear of the home indicator and the screen's edge. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The bottom padding of scrolling content under the floating tab bar. */
export function useTabBarPadding(): number {
  return useBottomPadding() + sizes.tabBar + spacing.lg;
}
