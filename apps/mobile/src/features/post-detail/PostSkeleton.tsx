import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, spacing } from '@/theme';

export function PostSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.screen}>
      <Card style={styles.card}>
        <SkeletonBlock aspectRatio={1.8} />
        <SkeletonBlock width="40%" height={28} />
        <SkeletonBlock width="80%" height={20} />
        <View style={styles.row}>
          <SkeletonBlock flex={1} height={80} />
          <SkeletonBlock flex={1} height={80} />
          <SkeletonBlock flex={1} height={80} />
        </View>
      </Card>
      <BodyBlocks />
    </Skeleton>
  );
}

/** Stands for what a list's card lacks: the description and the poster. */
export function PostBodySkeleton(): ReactElement {
  return (
    <Skeleton>
      <BodyBlocks />
    </Skeleton>
  );
}

function BodyBlocks(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock height={14} />
      <SkeletonBlock width="70%" height={14} />
      <View style={styles.row}>
        <SkeletonBlock width={40} height={40} borderRadius={radius.full} />
        <SkeletonBlock width="40%" height={14} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.lg },
  card: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
});
