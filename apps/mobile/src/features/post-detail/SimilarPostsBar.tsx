import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Post } from '@/api/generated/endpoints.schemas';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { useOptionalCity } from '@/features/cities/useCity';
import { openPostList } from '@/features/posts/postFilters';

/** Leads from a closed post to the list of its type. Before onboarding there is no list. */
export function SimilarPostsBar({ post }: { post: Post }): ReactElement | null {
  const { t } = useTranslation();
  const city = useOptionalCity();
  if (!city) return null;
  const filters = {
    category: post.category,
    jobType: post.jobType ?? undefined,
    rentalType: post.rentalType ?? undefined,
    itemCategory: post.itemCategory ?? undefined,
  };
  return (
    <BottomBar>
      <Button
        icon={Search}
        label={t('postDetail.closed.seeSimilar')}
        onPress={() => openPostList(filters)}
      />
    </BottomBar>
  );
}
