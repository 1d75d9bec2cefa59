import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostLifecycle } from '@/api/generated/endpoints.schemas';
import { Tag } from '@/components/Tag';

import { buildStatusTag } from './postStatus';

export function PostStatusTag({ post }: { post: PostLifecycle }): ReactElement {
  const { t } = useTranslation();
  const { label, tone } = buildStatusTag(post, t);
  const prefix = post.status === 'active' ? `${t('myPosts.status.active')} · ` : '';
  return <Tag label={`${prefix}${label}`} tone={tone} />;
}
