import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durations, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useBottomPadding } from './useBottomPadding';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

export interface SheetProps {
  title: string;
  description?: string;
  /** Called for the close button, the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  /** The moment to focus a field: Android shows no keyboard for `autoFocus` inside a modal. */
  onShow?: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It hides while another route covers its screen.
 * It covers toasts, so show its errors in a Banner. iOS presents one modal at a time, so a flow of
 * several steps changes the content of one Sheet.
 */
export function Sheet({
  title,
  description,
  onClose,
  onShow,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { height: windowHeight } = useWindowDimensions();

  const offset = useSharedValue(windowHeight);
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={isScreenFocused}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
          <Pressable tabIndex={-1} onPress={onClose} style={styles.root} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom }, slideStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <View style={styles.header}>
                  <Text role="heading" variant="title" style={styles.root}>
                    {title}
                  </Text>
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {Boolean(description) && <Text color="textSecondary">{description}</Text>}
              {children}
            </ScrollView>
            {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.textSecondary,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
