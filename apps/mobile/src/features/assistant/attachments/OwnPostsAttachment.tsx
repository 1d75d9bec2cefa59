import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachedPosts } from './AttachedPosts';
import { AttachmentLink } from './AttachmentLink';

export function OwnPostsAttachment({ postIds }: { postIds: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {postIds.length > 0 && <AttachedPosts postIds={postIds} />}
      <AttachmentLink
        label={t('assistant.openMyPosts')}
        onPress={() => router.dismissTo('/my-posts')}
      />
    </>
  );
}
