import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme';

/** One line of chips that scrolls sideways. */
export function ChipRow({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  return (
    <View style={style}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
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
