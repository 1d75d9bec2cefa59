import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useTheme } from '@/theme';

/** Pulses its SkeletonBlocks, and announces them as one loading indicator. */
export function Skeleton({ style, ...props }: ViewProps): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity]
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
      {...props}
    />
  );
}

export function SkeletonBlock(
  shape: Pick<ViewStyle, 'width' | 'height' | 'borderRadius' | 'aspectRatio' | 'flex'>
): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{ borderRadius: radius.thumbnail, backgroundColor: colors.surfaceRaised, ...shape }}
    />
  );
}
