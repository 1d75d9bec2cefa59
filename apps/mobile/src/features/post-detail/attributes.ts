import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { getDistrictLabel } from '@/features/cities/cities';
import { getPostIcon } from '@/features/posts/postIcons';
import { formatSubtype } from '@/features/posts/searchLabels';
import { formatDate, parseIsoDate, toIsoDate } from '@/i18n/dates';

const MAX_ATTRIBUTE_COUNT = 3;

interface Attribute {
  icon: LucideIcon;
  label: string;
  value: string;
}

/** Lists the fields of the post's category. The district fills a row that has room for it. */
export function buildAttributes(card: PostCard, t: TFunction): Attribute[] {
  const { category, listingType, employment, bedrooms, availableFrom, condition, district } = card;
  if (category === 'help') return [];
  const attributes = [
    {
      icon: getPostIcon(card),
      label: t(`posts.typeLabel.${category}`),
      value: formatSubtype(card, t),
    },
    {
      icon: Clock,
      label: t('postDetail.attributes.employment'),
      value: employment && t(`posts.employment.${employment}`),
    },
    {
      icon: House,
      label: t('postDetail.attributes.lodging'),
      value: card.includesLodging && t(`postDetail.attributes.lodgingValue.${listingType}`),
    },
    {
      icon: BedDouble,
      label: t('postDetail.attributes.bedrooms'),
      value: bedrooms === 0 ? t('posts.studio') : bedrooms?.toString(),
    },
    {
      icon: Calendar,
      label: t(`postDetail.attributes.availableFrom.${listingType}`),
      value: availableFrom && formatStartDate(availableFrom, t),
    },
    {
      icon: Sparkles,
      label: t('postDetail.attributes.condition'),
      value: condition && t(`posts.condition.${condition}`),
    },
    {
      icon: MapPin,
      label: t('postDetail.attributes.district'),
      value: district && getDistrictLabel(card.cityId, district),
    },
  ];
  return attributes
    .filter((attribute): attribute is Attribute => Boolean(attribute.value))
    .slice(0, MAX_ATTRIBUTE_COUNT);
}

function formatStartDate(isoDate: string, t: TFunction): string {
  if (isoDate <= toIsoDate(new Date())) return t('postDetail.attributes.now');
  return formatDate(parseIsoDate(isoDate));
}
