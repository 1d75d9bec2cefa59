import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Tag, type TagProps } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsNarrow } from '@/components/useIsNarrow';
import { createThemedStyles, durations, radius, sizes, spacing } from '@/theme';

import { CATEGORY_TONES, getPostIcon } from './postIcons';
import { buildPostTags, formatCaption } from './postLabels';
import { PostPrice } from './PostPrice';

interface PostListCardProps {
  post: PostCard;
  /** Replaces the post's own tags. */
  tags?: TagProps[];
  /** Replaces the district and age. */
  caption?: string;
  /** Controls below the pressable area. */
  children?: ReactNode;
}

export const PostListCard = memo(function PostListCard({
  post,
  tags,
  caption,
  children,
}: PostListCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const details = (
    <>
      <View style={styles.tags}>
        {(tags ?? buildPostTags(post, t)).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {caption ?? formatCaption(post)}
      </Text>
    </>
  );
  return (
    <Card style={styles.card}>
      <Touchable
        role="link"
        onPress={() => router.push(`/posts/${post.id}`)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <View style={[styles.texts, isNarrow && styles.narrowTexts]}>
            <Text variant="subhead" numberOfLines={2}>
              {post.title}
            </Text>
            <PostPrice post={post} />
            {!isNarrow && details}
          </View>
          {post.thumbnailUrl ? (
            <Image
              accessibilityLabel=""
              source={post.thumbnailUrl}
              recyclingKey={post.id}
              transition={durations.short}
              style={[styles.thumbnail, isNarrow && styles.narrowThumbnail]}
            />
          ) : (
            <IconTile icon={getPostIcon(post)} tone={CATEGORY_TONES[post.category]} />
          )}
        </View>
        {isNarrow && details}
      </Touchable>
      {children}
    </Card>
  );
});

export function renderPostListCard({ item }: { item: PostCard }): ReactElement {
  return <PostListCard post={item} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.md },
  content: { gap: 6, padding: spacing.md, paddingLeft: spacing.lg },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, justifyContent: 'space-between', gap: 5 },
  narrowTexts: { justifyContent: 'flex-start' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  narrowThumbnail: { width: sizes.smallThumbnail, height: sizes.smallThumbnail },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radius.thumbnail,
    backgroundColor: colors.surfaceRaised,
  },
}));
