import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { AnswerThread } from '@/features/answers/AnswerThread';
import { SafetyNotice } from '@/features/moderation/SafetyNotice';
import { OwnerActionBar } from '@/features/my-posts/OwnerActionBar';
import { PostStatusTag } from '@/features/my-posts/PostStatusTag';
import { radius, spacing } from '@/theme';

import { ClosedNotice } from './ClosedNotice';
import { ContactButtons } from './ContactButtons';
import { OwnContacts } from './OwnContacts';
import { PhotoCarousel } from './PhotoCarousel';
import { PostBody } from './PostBody';
import { Poster } from './Poster';
import { PostHeader } from './PostHeader';
import { PostBodySkeleton } from './PostSkeleton';
import { PostTitle } from './PostTitle';
import type { PostLayoutProps } from './usePostDetail';

const PHOTO_ASPECT_RATIO = 3 / 2;

/** A question above its answers. The answer box takes the bottom, so the actions sit inline. */
export function HelpPostLayout({ card, post, query, isOwner }: PostLayoutProps): ReactElement {
  return (
    <Screen>
      <PostHeader card={card} post={post} isOwner={isOwner} />
      {post ? (
        <AnswerThread post={post} header={<Question post={post} isOwner={isOwner} />} />
      ) : (
        <ScrollView contentContainerStyle={styles.question}>
          <PostTitle card={card} />
          <QueryFallback query={query} skeleton={<PostBodySkeleton />} />
        </ScrollView>
      )}
    </Screen>
  );
}

function Question({ post, isOwner }: { post: Post; isOwner: boolean }): ReactElement {
  const photoWidth = useWindowDimensions().width - 2 * spacing.lg;
  const isActive = post.status === 'active';
  return (
    <View style={styles.question}>
      {!isOwner && !isActive && <ClosedNotice />}
      <PostTitle card={post} />
      {isOwner && (
        <View style={styles.status}>
          <PostStatusTag post={post} />
        </View>
      )}
      <PostBody post={post} />
      {post.photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoCarousel
            postId={post.id}
            photos={post.photos}
            width={photoWidth}
            height={photoWidth / PHOTO_ASPECT_RATIO}
          />
        </View>
      )}
      <Poster user={post.owner} />
      {isOwner && (
        <>
          <OwnContacts post={post} />
          <OwnerActionBar isInline post={post} />
        </>
      )}
      {!isOwner && isActive && (
        <View style={styles.contact}>
          <ContactButtons isInline post={post} />
          <SafetyNotice post={post} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.md, paddingHorizontal: spacing.lg },
  status: { flexDirection: 'row' },
  photos: { overflow: 'hidden', borderRadius: radius.card },
  contact: { gap: spacing.sm },
});
