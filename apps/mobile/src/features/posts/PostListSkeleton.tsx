import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { sizes, spacing } from '@/theme';

export function PostListSkeleton({ cardCount = 5 }: { cardCount?: number }): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.lines}>
            <SkeletonBlock width="90%" height={14} />
            <SkeletonBlock width="40%" height={18} />
            <SkeletonBlock width="62%" height={14} />
            <SkeletonBlock width="50%" height={12} />
          </View>
          <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingLeft: spacing.lg },
  lines: { flex: 1, justifyContent: 'space-around' },
});
