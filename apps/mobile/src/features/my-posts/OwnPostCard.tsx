import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import type { TagProps } from '@/components/Tag';
import { useUnreadAnswerCount } from '@/features/answers/unreadAnswers';
import { buildPostTags, formatCaption } from '@/features/posts/postLabels';
import { PostListCard } from '@/features/posts/PostListCard';
import { formatAge } from '@/i18n/dates';
import { spacing } from '@/theme';

import { OwnerActions } from './OwnerActions';
import { buildStatusTag, formatRemovalNotice } from './postStatus';

export const OwnPostCard = memo(function OwnPostCard({
  post,
}: {
  post: PostLifecycle;
}): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadAnswerCount((postId) => postId === post.id);
  return (
    <PostListCard
      post={post}
      tags={buildOwnPostTags(post, unreadCount, t)}
      caption={formatOwnPostCaption(post, t)}
    >
      <View style={styles.actions}>
        {/* The key keeps a recycled card from inheriting another post's pending action. */}
        <OwnerActions key={post.id} post={post} />
      </View>
    </PostListCard>
  );
});

function buildOwnPostTags(post: PostLifecycle, unreadCount: number, t: TFunction): TagProps[] {
  const tags = [buildStatusTag(post, t)];
  if (post.status !== 'removed' && post.reviewOutcome === 'restored') {
    tags.push({ label: t('myPosts.status.restored'), tone: 'accent' });
  }
  if (unreadCount > 0) {
    tags.push({ label: t('myPosts.unreadAnswers', { count: unreadCount }), tone: 'danger' });
  } else if (post.status !== 'removed') {
    // A help post's last tag is its answer count. Another post's first tag is its type.
    const summaryTag = buildPostTags(post, t).at(post.category === 'help' ? -1 : 0);
    if (summaryTag) tags.push({ label: summaryTag.label });
  }
  return tags;
}

function formatOwnPostCaption(post: PostLifecycle, t: TFunction): string {
  if (post.status === 'removed') return formatRemovalNotice(post, t);
  const timeLabel =
    post.status === 'active'
      ? t('myPosts.postedAge', { age: formatAge(post.createdAt) })
      : t('myPosts.endedAge', { age: formatAge(post.closedAt ?? post.expiresAt) });
  return formatCaption(post, timeLabel);
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
