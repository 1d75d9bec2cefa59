import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description?: string;
  action?: ButtonProps;
  /** Shown below the action, such as a secondary link. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={80} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {Boolean(description) && (
          <Text variant="label" weight="regular" color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: 6 },
  action: { paddingHorizontal: spacing.xl },
});
