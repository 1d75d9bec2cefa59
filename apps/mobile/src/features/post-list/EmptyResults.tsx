import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { openNewPostEditor } from '@/features/post-editor/openEditor';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import type { Search } from '@/features/saved-items/savedSearchesStore';
import { SaveSearchButton } from '@/features/saved-items/SaveSearchButton';

interface NoMatchesProps {
  search: Search;
  onClearFilters: () => void;
}

export function NoMatches({ search, onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const query = search.filters.q;
  return (
    <EmptyState
      icon={SearchX}
      title={
        query ? t('postList.empty.noQueryMatch', { query }) : t('postList.empty.noFilterMatch')
      }
      description={t('postList.empty.noMatchHint')}
      action={{ label: t('postList.empty.clearFilters'), onPress: onClearFilters }}
    >
      <SaveSearchButton search={search} />
    </EmptyState>
  );
}

/** A category, or a whole city, that has no posts. */
export function EmptyList({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { category } = search.filters;
  return (
    <EmptyState
      icon={category ? CATEGORY_ICONS[category] : SearchX}
      tone={category && CATEGORY_TONES[category]}
      title={t('postList.empty.title', { city: getCityName(city) })}
      description={t('postList.empty.description')}
      action={
        category && {
          label: t('posts.create'),
          icon: Plus,
          onPress: () => openNewPostEditor(category),
        }
      }
    >
      <SaveSearchButton search={search} />
    </EmptyState>
  );
}
