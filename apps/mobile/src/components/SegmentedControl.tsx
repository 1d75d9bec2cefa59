import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import type { SelectionProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight="semibold"
                align="center"
                color={isSelected ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  touchTarget: { flexGrow: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
