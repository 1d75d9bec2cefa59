import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';

interface AttachmentLinkProps {
  label: string;
  onPress: () => void;
}

/** Leads from a reply to the screen that has more. */
export function AttachmentLink({ label, onPress }: AttachmentLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="label" color="accent" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ArrowRight} color="accent" size={sizes.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    // The touch target's height already separates the label from the content above.
    marginTop: -spacing.sm,
  },
  label: { flexShrink: 1 },
});
