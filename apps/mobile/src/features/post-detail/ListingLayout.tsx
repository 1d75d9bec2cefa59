import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { BottomBar } from '@/components/BottomBar';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useBottomPadding } from '@/components/useBottomPadding';
import { SafetyNotice } from '@/features/moderation/SafetyNotice';
import { OwnerActionBar } from '@/features/my-posts/OwnerActionBar';
import { spacing } from '@/theme';

import { ClosedNotice } from './ClosedNotice';
import { ContactButtons } from './ContactButtons';
import { ListingAttributes } from './ListingAttributes';
import { ListingSummary } from './ListingSummary';
import { OwnContacts } from './OwnContacts';
import { PhotoCoverScreen } from './PhotoCoverScreen';
import { PostBody } from './PostBody';
import { Poster } from './Poster';
import { PostHeader } from './PostHeader';
import { PostBodySkeleton } from './PostSkeleton';
import { SimilarPostsBar } from './SimilarPostsBar';
import type { PostLayoutProps } from './usePostDetail';

/** A job, a rental or an item. */
export function ListingLayout({ card, post, query, isOwner }: PostLayoutProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const isActive = card.status === 'active';
  const safetyNotice = post && !isOwner && isActive && <SafetyNotice post={post} />;
  // The contact buttons are always in view, so a warning must not sit below a long description.
  const hasScamWarning = Boolean(post?.scamWarnings.length);

  const header = <PostHeader card={card} post={post} isOwner={isOwner} />;
  const footer = post && <ListingActions post={post} isOwner={isOwner} />;
  const content = (
    <View style={[styles.content, { paddingBottom }]}>
      {!isOwner && !isActive && <ClosedNotice />}
      <ListingSummary card={card} ownPost={isOwner ? post : undefined} />
      {hasScamWarning && safetyNotice}
      <ListingAttributes card={card} />
      {post ? (
        <>
          <PostBody post={post} />
          <Poster user={post.owner} />
          {isOwner && <OwnContacts post={post} />}
          {!hasScamWarning && safetyNotice}
        </>
      ) : (
        <QueryFallback query={query} skeleton={<PostBodySkeleton />} />
      )}
    </View>
  );

  if (card.thumbnailUrl) {
    const photos = post?.photos ?? [{ url: card.thumbnailUrl, thumbnailUrl: card.thumbnailUrl }];
    return (
      <PhotoCoverScreen postId={card.id} photos={photos} header={header} footer={footer}>
        {content}
      </PhotoCoverScreen>
    );
  }
  return (
    <Screen hasGradient>
      {header}
      <ScrollView>{content}</ScrollView>
      {footer}
    </Screen>
  );
}

function ListingActions({ post, isOwner }: { post: Post; isOwner: boolean }): ReactElement {
  if (isOwner) return <OwnerActionBar post={post} />;
  if (post.status !== 'active') return <SimilarPostsBar post={post} />;
  return (
    <BottomBar>
      <ContactButtons post={post} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
