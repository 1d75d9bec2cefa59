import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/api/connectivity';
import { closePost, renewPost } from '@/api/generated/endpoints';
import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import { Button, type ButtonProps } from '@/components/Button';
import { useIsNarrow } from '@/components/useIsNarrow';
import { openExistingPostEditor } from '@/features/post-editor/openEditor';
import { spacing } from '@/theme';

import { DeletePostSheet } from './DeletePostSheet';
import { usePostStatusMutation } from './ownPostQueries';
import { isExpiringSoon } from './postStatus';

interface OwnerActionsProps {
  post: PostLifecycle;
  /** For a screen's main actions: larger buttons, with colour on Edit and Delete. */
  isProminent?: boolean;
  onDeleted?: () => void;
}

/** The buttons that the status of `post` allows. */
export function OwnerActions({ post, isProminent, onDeleted }: OwnerActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // On a narrow screen, three buttons fit on one line only without their icons.
  const isNarrow = useIsNarrow();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const closeMutation = usePostStatusMutation(closePost, t('myPosts.closed'));
  const renewMutation = usePostStatusMutation(renewPost, t('myPosts.renewed'));
  const canRenew = post.status === 'closed' || isExpiringSoon(post);

  function renderButton({ icon, style, ...props }: ButtonProps): ReactElement {
    return (
      <Button
        size={isProminent ? 'regular' : 'small'}
        icon={isNarrow ? undefined : icon}
        disabled={!isOnline || closeMutation.isPending || renewMutation.isPending}
        style={[styles.button, style]}
        {...props}
      />
    );
  }

  return (
    <View style={styles.row}>
      {canRenew &&
        renderButton({
          label: t('myPosts.renew'),
          icon: RotateCw,
          isLoading: renewMutation.isPending,
          onPress: () => renewMutation.mutate(post.id),
          style: post.status === 'active' && styles.fullWidth,
        })}
      {post.status !== 'removed' &&
        renderButton({
          label: t('common.edit'),
          icon: Pencil,
          variant: isProminent && !canRenew ? 'primary' : 'secondary',
          onPress: () => openExistingPostEditor(post.id),
        })}
      {post.status === 'active' &&
        renderButton({
          label: t('myPosts.close'),
          icon: CircleCheck,
          variant: 'secondary',
          isLoading: closeMutation.isPending,
          onPress: () => closeMutation.mutate(post.id),
        })}
      {renderButton({
        label: t('common.delete'),
        icon: Trash,
        variant: isProminent ? 'danger' : 'secondary',
        onPress: () => setIsDeleteSheetOpen(true),
      })}
      {isDeleteSheetOpen && (
        <DeletePostSheet
          post={post}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={onDeleted}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.sm },
  fullWidth: { width: '100%' },
});
