import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { spacing } from '@/theme';

interface OnboardingStepProps {
  illustration: ReactNode;
  title: string;
  description: string;
  /** The buttons, which stay visible while the rest scrolls. */
  actions: ReactNode;
  children?: ReactNode;
}

export function OnboardingStep({
  illustration,
  title,
  description,
  actions,
  children,
}: OnboardingStepProps): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          {illustration}
          <Text role="heading" variant="display" align="center" style={styles.title}>
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>{actions}</View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.md },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
