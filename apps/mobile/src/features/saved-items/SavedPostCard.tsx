import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { CATEGORY_ICONS } from '@/features/posts/postIcons';
import { PostListCard } from '@/features/posts/PostListCard';
import { sizes, spacing } from '@/theme';

import { SavePostButton } from './SavePostButton';

const HEART_SIZE = 34;

export function SavedPostCard({ post }: { post: PostCard }): ReactElement {
  const { t } = useTranslation();
  if (post.status === 'removed') return <RemovedPostCard post={post} />;
  const hasEnded = post.status === 'closed';
  return (
    <PostListCard
      post={post}
      tags={hasEnded ? [{ label: t('saved.posts.ended'), tone: 'warning' }] : undefined}
    >
      <SavePostButton
        post={post}
        variant={post.thumbnailUrl ? 'glass' : 'plain'}
        size={HEART_SIZE}
        style={[styles.heart, post.thumbnailUrl ? styles.onThumbnail : styles.belowIcon]}
      />
    </PostListCard>
  );
}

/** Shows nothing of a post that was deleted or taken down, or whose owner the user has blocked. */
function RemovedPostCard({ post }: { post: PostCard }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.removedCard}>
      <Row
        icon={CATEGORY_ICONS[post.category]}
        color="textSecondary"
        label={t('postDetail.closed.title')}
        trailing={<SavePostButton post={post} variant="plain" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  removedCard: { marginBottom: spacing.md },
  heart: { position: 'absolute', padding: (sizes.touchTarget - HEART_SIZE) / 2 },
  onThumbnail: { top: spacing.md, right: spacing.md },
  belowIcon: { bottom: 0, right: 14 },
});
