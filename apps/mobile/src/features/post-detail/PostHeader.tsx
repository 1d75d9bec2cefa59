import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated/endpoints.schemas';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showErrorToast } from '@/components/toast';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { SavePostButton } from '@/features/saved-items/SavePostButton';
import { getServices } from '@/services/registry';

import type { PostLayoutProps } from './usePostDetail';

export function PostHeader({ card, post, isOwner }: Omit<PostLayoutProps, 'query'>): ReactElement {
  const { t } = useTranslation();
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  return (
    <>
      <ScreenHeader>
        {!isOwner && <SavePostButton post={card} />}
        {card.status === 'active' && (
          <IconButton
            icon={Share}
            label={t('postDetail.share')}
            disabled={!post}
            onPress={post && (() => sharePost(post))}
          />
        )}
        {!isOwner && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreOptions')}
            disabled={!post}
            onPress={() => setIsReportSheetOpen(true)}
          />
        )}
      </ScreenHeader>
      {isReportSheetOpen && post && !isOwner && (
        <ReportSheet
          target={{ type: 'post', postId: post.id, author: post.owner }}
          onClose={() => setIsReportSheetOpen(false)}
          onBlocked={goBack}
        />
      )}
    </>
  );
}

function sharePost(post: Post): void {
  getServices().system.shareText(`${post.title}\n${post.shareUrl}`).catch(showErrorToast);
}
