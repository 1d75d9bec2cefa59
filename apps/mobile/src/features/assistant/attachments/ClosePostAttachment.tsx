import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { closePost } from '@/api/generated/endpoints';
import type { PostCard } from '@/api/generated/endpoints.schemas';
import { Button } from '@/components/Button';
import { usePostStatusMutation } from '@/features/my-posts/ownPostQueries';
import { PostListCard } from '@/features/posts/PostListCard';
import { spacing } from '@/theme';

import { cacheAttachedCards } from '../attachedCards';
import { AttachedPosts } from './AttachedPosts';

export function ClosePostAttachment({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending } = usePostStatusMutation(closePost, t('myPosts.closed'));

  function confirmClose(): void {
    mutate(postId, { onSuccess: (post) => cacheAttachedCards([post]) });
  }

  function renderConfirmCard(post: PostCard): ReactElement {
    return (
      <PostListCard post={post}>
        <Button
          size="small"
          icon={CircleCheck}
          label={t('myPosts.close')}
          isLoading={isPending}
          disabled={!isOnline}
          onPress={confirmClose}
          style={styles.button}
        />
      </PostListCard>
    );
  }

  return <AttachedPosts postIds={[postId]} renderActivePost={renderConfirmCard} />;
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
