import type { TFunction } from 'i18next';

import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import type { TagProps } from '@/components/Tag';
import { DAY_MS } from '@/i18n/dates';

const EXPIRY_WARNING_DAY_COUNT = 7;

/** Rounds, so that a new post has 30 days left even if the phone's clock is slightly off. */
function countDaysLeft(post: PostLifecycle): number {
  return Math.max(0, Math.round((Date.parse(post.expiresAt) - Date.now()) / DAY_MS));
}

export function isExpiringSoon(post: PostLifecycle): boolean {
  return post.status === 'active' && countDaysLeft(post) <= EXPIRY_WARNING_DAY_COUNT;
}

/** The days that an active post has left, or the reason why a post is not active. */
export function buildStatusTag(post: PostLifecycle, t: TFunction): TagProps {
  switch (post.status) {
    case 'active': {
      const count = countDaysLeft(post);
      return {
        label: count > 0 ? t('myPosts.status.daysLeft', { count }) : t('myPosts.status.lastDay'),
        tone: isExpiringSoon(post) ? 'warning' : 'success',
      };
    }
    case 'closed':
      return post.closedAt
        ? { label: t('myPosts.status.closed') }
        : { label: t('myPosts.status.expired'), tone: 'warning' };
    case 'removed':
      return {
        label: t(
          isRemovalConfirmed(post) ? 'myPosts.status.removed' : 'myPosts.status.underReview'
        ),
        tone: 'danger',
      };
  }
}

/** Explains to its owner why a removed post is hidden. */
export function formatRemovalNotice(post: PostLifecycle, t: TFunction): string {
  return isRemovalConfirmed(post)
    ? t(`myPosts.removalReason.${post.removalReason ?? 'other'}`)
    : t('myPosts.underReviewNotice');
}

function isRemovalConfirmed(post: PostLifecycle): boolean {
  return post.reviewOutcome === 'removal_confirmed';
}
