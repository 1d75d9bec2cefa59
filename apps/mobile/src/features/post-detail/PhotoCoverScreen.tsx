import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { createThemedStyles, durations, sizes, spacing, useTheme } from '@/theme';

import { PhotoCarousel, type PhotoCarouselProps } from './PhotoCarousel';

const COVER_ASPECT_RATIO = 1.45;

interface PhotoCoverScreenProps extends Pick<PhotoCarouselProps, 'postId' | 'photos'> {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * A screen whose photos reach under the status bar. The header floats over them, and gets a
 * background once they have scrolled away.
 */
export function PhotoCoverScreen({
  header,
  footer,
  children,
  ...carouselProps
}: PhotoCoverScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const coverHeight = Math.round(width / COVER_ASPECT_RATIO);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isCoverVisible ? 0 : 1, { duration: durations.short }),
  }));

  return (
    <View style={styles.screen}>
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <LinearGradient
          colors={[colors.photoScrim, colors.transparent]}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <Animated.View style={[StyleSheet.absoluteFill, styles.headerBackground, fadeStyle]} />
        <OfflineBanner />
        {header}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverHeight - 2 * sizes.touchTarget)
        }
        contentContainerStyle={styles.content}
      >
        <PhotoCarousel width={width} height={insets.top + coverHeight} {...carouselProps} />
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { opacity: 0.8, pointerEvents: 'none' },
  headerBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  content: { gap: spacing.lg },
}));
