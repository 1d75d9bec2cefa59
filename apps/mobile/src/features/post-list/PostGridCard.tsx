import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getPostIcon } from '@/features/posts/postIcons';
import { formatCaption } from '@/features/posts/postLabels';
import { PostPrice } from '@/features/posts/PostPrice';
import { createThemedStyles, durations, spacing } from '@/theme';

export const GRID_CELL_PADDING = spacing.md / 2;
const PHOTO_ASPECT_RATIO = 1.1;

export const PostGridCard = memo(function PostGridCard({ post }: { post: PostCard }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={() => router.push(`/posts/${post.id}`)} style={styles.cell}>
      <Card style={styles.card}>
        <View style={[styles.photo, !post.thumbnailUrl && styles.placeholder]}>
          {post.thumbnailUrl ? (
            <Image
              accessibilityLabel=""
              source={post.thumbnailUrl}
              recyclingKey={post.id}
              transition={durations.short}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon icon={getPostIcon(post)} color="success" size={44} />
          )}
          {post.listingType === 'request' && (
            <View style={styles.requestTag}>
              <Tag label={t('posts.request.item')} tone="warning" />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {post.title}
          </Text>
          <PostPrice post={post} />
          <Text variant="caption" color="textSecondary">
            {formatCaption(post)}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
});

export function renderPostGridCard({ item }: { item: PostCard }): ReactElement {
  return <PostGridCard post={item} />;
}

export function PostGridSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeletonGrid}>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Card>
            <View style={styles.photo} />
            <View style={styles.skeletonTexts}>
              <SkeletonBlock width="90%" height={14} />
              <SkeletonBlock width="40%" height={18} />
              <SkeletonBlock width="70%" height={12} />
            </View>
          </Card>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flexGrow: 1, paddingHorizontal: GRID_CELL_PADDING, paddingBottom: spacing.md },
  card: { flexGrow: 1 },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: PHOTO_ASPECT_RATIO,
    backgroundColor: colors.surfaceRaised,
  },
  placeholder: { backgroundColor: colors.successSoft },
  requestTag: { position: 'absolute', top: spacing.md, left: spacing.md },
  texts: { gap: 2, padding: spacing.md },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
  skeletonTexts: { gap: spacing.sm, padding: spacing.md },
}));
