import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Where the row scrolls to when its chips are laid out: 0 is its start and 1 its end. */
  scrollFraction?: number;
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ scrollFraction = 0, children, style }: ChipRowProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();

  function scrollToFraction(contentWidth: number): void {
    const x = scrollFraction * Math.max(0, contentWidth - width);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <View style={style}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToFraction}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
