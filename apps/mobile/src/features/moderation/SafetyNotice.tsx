import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated/endpoints.schemas';
import { Banner } from '@/components/Banner';

import { ScamWarningCard } from './ScamWarningCard';

/** The post's specific scam warnings, or else the calm tip of its category. */
export function SafetyNotice({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  if (post.scamWarnings.length > 0) return <ScamWarningCard warnings={post.scamWarnings} />;
  // The reader of a request is the employer, landlord or seller, whom the category's tip misses.
  const topic = post.listingType === 'request' ? 'request' : post.category;
  return <Banner tone="warning" icon={ShieldAlert} message={t(`moderation.tip.${topic}`)} />;
}
