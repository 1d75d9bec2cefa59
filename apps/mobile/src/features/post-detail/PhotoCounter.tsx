import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, radius, spacing } from '@/theme';

interface PhotoCounterProps {
  index: number;
  count: number;
}

export function PhotoCounter({ index, count }: PhotoCounterProps): ReactElement | null {
  const styles = useStyles();
  if (count < 2) return null;
  return (
    <View style={styles.counter}>
      <Text variant="tag" weight="semibold" color="onPrimary">
        {`${index + 1} / ${count}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.photoScrim,
  },
}));
