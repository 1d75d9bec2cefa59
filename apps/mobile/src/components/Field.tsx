import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label?: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  /** Shown opposite the label, such as a character counter. */
  labelAccessory?: ReactNode;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, error, hint, labelAccessory, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {labelAccessory}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
