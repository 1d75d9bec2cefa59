import FilePen from 'lucide-react-native/icons/file-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';
import { PostListCard } from '@/features/posts/PostListCard';
import { usePublishedPostId } from '@/features/posts/publishedDrafts';
import { spacing } from '@/theme';

import { AttachedPosts } from './AttachedPosts';
import { DraftCard, type DraftCardProps } from './DraftCard';

/** A draft's card until it is published or revised. */
export function DraftAttachment({
  isSuperseded,
  ...props
}: DraftCardProps & { isSuperseded?: boolean }): ReactElement {
  const { t } = useTranslation();
  const postId = usePublishedPostId(props.draftId);

  function renderPublishedPost(post: PostCard): ReactElement {
    return (
      <PostListCard
        post={post}
        tags={[{ label: t('assistant.draft.published'), tone: 'success' }]}
        caption={t('assistant.draft.openPost')}
      />
    );
  }

  if (postId) return <AttachedPosts postIds={[postId]} renderActivePost={renderPublishedPost} />;
  if (!isSuperseded) return <DraftCard {...props} />;
  return (
    <Banner
      tone="neutral"
      icon={FilePen}
      message={t('assistant.draft.superseded')}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
