import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="headline" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md },
});
