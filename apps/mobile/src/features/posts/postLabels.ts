import type { TFunction } from 'i18next';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import type { TagProps } from '@/components/Tag';
import { getDistrictLabel } from '@/features/cities/cities';
import { formatMoney } from '@/i18n/amounts';
import { formatAge, formatDate, parseIsoDate, toIsoDate } from '@/i18n/dates';

import { CATEGORY_TONES } from './postIcons';

/** The fields that price and tags read. A card, a post and an unpublished draft all have them. */
export type PostSummary = Pick<PostCard, 'category' | 'currency'> & Partial<PostCard>;

/** Returns null for a post that has no price to show. */
export function formatPrice(
  post: PostSummary,
  t: TFunction
): { amount: string; unit?: string } | null {
  const amount = post.payAmount ?? post.rent ?? post.price ?? null;
  if (amount === null) return post.category === 'job' ? { amount: t('posts.negotiable') } : null;
  if (amount === 0 && post.category === 'item') return { amount: t('posts.free') };
  const unit = post.payUnit ?? post.rentUnit;
  return {
    amount: formatMoney(amount, post.currency),
    unit: unit ? t(`posts.unitSuffix.${unit}`) : undefined,
  };
}

function formatAvailability(availableFrom: string, t: TFunction): string {
  if (availableFrom <= toIsoDate(new Date())) return t('posts.availableNow');
  return t('posts.availableFrom', { date: formatDate(parseIsoDate(availableFrom)) });
}

export function formatBedrooms(count: number, t: TFunction): string {
  return count === 0 ? t('posts.studio') : t('posts.bedrooms', { count });
}

export function buildPostTags(post: PostSummary, t: TFunction): TagProps[] {
  const tone = CATEGORY_TONES[post.category];
  if (post.category === 'help') {
    const count = post.answerCount;
    return [
      { label: t('posts.category.help'), tone },
      { label: count ? t('posts.answerCount', { count }) : t('posts.noAnswers') },
    ];
  }

  const tags: TagProps[] = [];
  if (post.listingType === 'request')
    tags.push({ label: t(`posts.request.${post.category}`), tone: 'warning' });
  if (post.jobType) tags.push({ label: t(`posts.jobType.${post.jobType}`), tone });
  if (post.rentalType) tags.push({ label: t(`posts.rentalType.${post.rentalType}`), tone });
  if (post.itemCategory) tags.push({ label: t(`posts.itemCategory.${post.itemCategory}`), tone });
  if (post.employment) tags.push({ label: t(`posts.employment.${post.employment}`) });
  if (post.includesLodging) tags.push({ label: t('posts.lodgingTag') });
  if (post.condition) tags.push({ label: t(`posts.condition.${post.condition}`) });
  if (post.rentalType === 'whole' && typeof post.bedrooms === 'number') {
    tags.push({ label: formatBedrooms(post.bedrooms, t) });
  } else if (post.availableFrom) {
    tags.push({ label: formatAvailability(post.availableFrom, t) });
  }
  return tags;
}

/** Joins the district with `timeLabel`, which is the post's age by default. */
export function formatCaption(
  post: PostCard,
  // No-break spaces keep the age in one piece when the caption wraps.
  timeLabel: string = formatAge(post.createdAt).replaceAll(' ', '\u00A0')
): string {
  return post.district
    ? `${getDistrictLabel(post.cityId, post.district)} · ${timeLabel}`
    : timeLabel;
}
