import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';

import { useDeletePostMutation } from './ownPostQueries';

interface DeletePostSheetProps {
  post: PostLifecycle;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeletePostSheet({ post, onClose, onDeleted }: DeletePostSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useDeletePostMutation(post.id, () => {
    onClose();
    onDeleted?.();
    showToast(t('myPosts.delete.done'));
  });
  const descriptionKey = post.category === 'help' ? 'helpDescription' : 'description';
  return (
    <ConfirmSheet
      title={t('myPosts.delete.title')}
      description={t(`myPosts.delete.${descriptionKey}`, { title: post.title })}
      confirmLabel={t('myPosts.delete.confirm')}
      onConfirm={() => mutation.mutate()}
      isPending={mutation.isPending}
      error={mutation.error}
      onClose={onClose}
    >
      {post.status === 'active' && (
        <Text color="textSecondary">{t('myPosts.delete.alternative')}</Text>
      )}
    </ConfirmSheet>
  );
}
