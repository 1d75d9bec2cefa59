import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '@/theme';

import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  hasChevron?: boolean;
}

/** A glass button that shows the current choice and opens its picker. */
export function Pill({ label, icon, hasChevron = true, style, ...props }: PillProps): ReactElement {
  return (
    <Touchable style={[styles.shrinkable, style]} {...props}>
      <GlassSurface style={styles.surface}>
        {icon && <Icon icon={icon} color="accent" size={sizes.smallIcon} />}
        <Text variant="subhead" numberOfLines={1} style={styles.shrinkable}>
          {label}
        </Text>
        {hasChevron && <Icon icon={ChevronDown} color="textSecondary" size={sizes.smallIcon} />}
      </GlassSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.composer,
  },
});
