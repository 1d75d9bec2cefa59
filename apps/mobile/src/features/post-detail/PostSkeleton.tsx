import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radius, spacing } from '@/theme';

export function PostSkeleton(): ReactElement {
  return (
    <Skeleton style={[styles.column, styles.screen]}>
      <SkeletonBlock aspectRatio={1.8} borderRadius={radius.card} />
      <SkeletonBlock width="40%" height={30} />
      <SkeletonBlock width="80%" height={22} />
      <View style={styles.row}>
        <SkeletonBlock flex={1} height={88} />
        <SkeletonBlock flex={1} height={88} />
        <SkeletonBlock flex={1} height={88} />
      </View>
      <BodyBlocks />
    </Skeleton>
  );
}

/** Stands for what a card lacks: the description and the poster. */
export function PostBodySkeleton(): ReactElement {
  return (
    <Skeleton style={styles.column}>
      <BodyBlocks />
    </Skeleton>
  );
}

function BodyBlocks(): ReactElement {
  return (
    <>
      <SkeletonBlock height={14} />
      <SkeletonBlock width="70%" height={14} />
      <View style={styles.row}>
        <SkeletonBlock width={40} height={40} borderRadius={radius.full} />
        <SkeletonBlock width="40%" height={14} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg },
  column: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
});
