import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { playImpactHaptic } from '@/components/haptics';
import { IconButton, type IconButtonProps } from '@/components/IconButton';
import { showToast } from '@/components/toast';

import { MAX_SAVED_POST_COUNT, removeSavedPost, savePost, useSavedCard } from './savedPostsStore';

interface SavePostButtonProps extends Pick<IconButtonProps, 'variant' | 'size' | 'style'> {
  post: PostCard;
}

/** The heart. A post that has ended can be removed from Saved, but not added. */
export function SavePostButton({ post, ...props }: SavePostButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isSaved = useSavedCard(post.id) !== undefined;
  if (!isSaved && post.status !== 'active') return null;

  function toggleSaved(): void {
    if (isSaved) {
      removeSavedPost(post.id);
      showToast(t('saved.posts.removed'));
    } else if (savePost(post)) {
      playImpactHaptic();
      showToast(t('saved.posts.saved'));
    } else {
      showToast(t('saved.posts.limitReached', { count: MAX_SAVED_POST_COUNT }), 'danger');
    }
  }

  return (
    <IconButton
      icon={Heart}
      label={t(isSaved ? 'saved.posts.remove' : 'saved.posts.save')}
      color={isSaved ? 'translate' : undefined}
      isFilled={isSaved}
      onPress={toggleSaved}
      {...props}
    />
  );
}
