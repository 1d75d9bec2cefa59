import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function StepHeading({ icon, title, description }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Card style={styles.tile}>
        <Icon icon={icon} color="accent" size={28} />
      </Card>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.md },
  tile: { alignSelf: 'flex-start', padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
