import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durations, radius, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { hideToast, useToastStore } from './toast';

const DURATION_MS_BY_TONE = { success: 2500, danger: 6000 };

/** Shows the current toast below the header, where the keyboard cannot cover it. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, DURATION_MS_BY_TONE[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + sizes.control + spacing.sm }]}>
      <Animated.View
        key={toast.message}
        role="status"
        entering={FadeInUp.duration(durations.short)}
        style={styles.toast}
      >
        <Icon icon={toast.tone === 'success' ? CircleCheck : CircleAlert} color={toast.tone} />
        <Text variant="label" style={styles.message}>
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.composer,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
