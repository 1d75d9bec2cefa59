import CircleSlash from 'lucide-react-native/icons/circle-slash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useUserId } from '@/features/auth/sessionStore';
import { PostListCard } from '@/features/posts/PostListCard';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { spacing } from '@/theme';

import { useAttachedCardsQuery } from '../attachedCards';

interface AttachedPostsProps {
  /** At least one id. */
  postIds: string[];
  /** Replaces the card of a post that is still active. */
  renderActivePost?: (post: PostCard) => ReactElement;
}

/** The posts of a message as they are now, which may be closed or gone. */
export function AttachedPosts({ postIds, renderActivePost }: AttachedPostsProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const { data: posts, error, isPaused, isFetching, refetch } = useAttachedCardsQuery(postIds);

  function renderFallback(): ReactElement {
    if (isPaused) return <Banner tone="neutral" icon={WifiOff} message={t('common.offlineHint')} />;
    if (error && !isFetching) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
    return <PostListSkeleton cardCount={postIds.length} />;
  }

  function renderPost(post: PostCard | undefined): ReactElement {
    if (!post) {
      const message = t('assistant.postGone');
      return <Banner tone="neutral" icon={CircleSlash} message={message} style={styles.spaced} />;
    }
    if (post.status === 'active') return renderActivePost?.(post) ?? <PostListCard post={post} />;
    const isClosedOwnPost = post.status === 'closed' && post.ownerId === userId;
    const label = t(isClosedOwnPost ? 'myPosts.status.closed' : 'saved.posts.ended');
    return <PostListCard post={post} tags={[{ label, tone: 'warning' }]} />;
  }

  if (!posts) return <View style={styles.spaced}>{renderFallback()}</View>;
  return (
    <>
      {postIds.map((postId) => (
        <Fragment key={postId}>{renderPost(posts.find(({ id }) => id === postId))}</Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: spacing.md },
});
