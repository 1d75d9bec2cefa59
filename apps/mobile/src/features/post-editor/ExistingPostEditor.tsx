import PencilOff from 'lucide-react-native/icons/pencil-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type FailureCode, hasErrorCode } from '@/api/errors';
import type { Post } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { goBack } from '@/components/navigation';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { useUserId } from '@/features/auth/sessionStore';
import { usePostQuery } from '@/features/posts/postQueries';
import { sizes, spacing } from '@/theme';

import { PostEditor } from './PostEditor';

const SKELETON_FIELD_HEIGHTS = [84, sizes.control, sizes.touchTarget, sizes.control, 120];

interface ExistingPostEditorProps {
  postId: string;
  onDiscard: () => void;
}

function findRefusalCode(
  { data: post, error }: { data?: Post; error: unknown },
  userId: string | null
): FailureCode | undefined {
  if (hasErrorCode(error, 'not_found')) return 'not_found';
  if (post && post.ownerId !== userId) return 'permission_denied';
  return post?.status === 'removed' ? 'post_removed' : undefined;
}

/** Loads a post, then edits it. */
export function ExistingPostEditor({ postId, onDiscard }: ExistingPostEditorProps): ReactElement {
  const { t } = useTranslation();
  const query = usePostQuery(postId);
  const refusalCode = findRefusalCode(query, useUserId());

  // The form opens once, on current data. A later refetch or an expired session leaves it open.
  const [post, setPost] = useState<Post>();
  if (!post && query.data && !query.isFetching && !refusalCode) setPost(query.data);

  if (post) return <PostEditor params={{ postId }} initialPost={post} onDiscard={onDiscard} />;
  return (
    <Screen>
      <ScreenHeader leadingButton="close" title={t('editor.editHeading')} />
      {refusalCode ? (
        <EmptyState
          icon={PencilOff}
          tone="neutral"
          title={t('editor.cannotEdit')}
          description={t(`errors.${refusalCode}`)}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}

function FormSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_FIELD_HEIGHTS.flatMap((height, index) => [
        <SkeletonBlock key={`label-${index}`} width="30%" height={spacing.lg} />,
        <SkeletonBlock key={`field-${index}`} height={height} />,
      ])}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
