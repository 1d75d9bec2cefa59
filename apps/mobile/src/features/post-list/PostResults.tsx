import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { useBottomPadding } from '@/components/useBottomPadding';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { openNewPostEditor } from '@/features/post-editor/openEditor';
import type { PostFilters } from '@/features/posts/postFilters';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { renderPostListCard } from '@/features/posts/PostListCard';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { spacing } from '@/theme';

import { GRID_CELL_PADDING, PostGridSkeleton, renderPostGridCard } from './PostGridCard';

interface NoResultsProps {
  filters: PostFilters;
  onClearFilters: () => void;
}

interface PostResultsProps extends NoResultsProps {
  query: UseInfiniteQueryResult<PostCard[]>;
}

export function PostResults({ query, filters, onClearFilters }: PostResultsProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const isGrid = filters.category === 'item';
  return (
    <PagedList
      // New filters remount the list, which scrolls it to the top.
      key={JSON.stringify(filters)}
      query={query}
      numColumns={isGrid ? 2 : 1}
      renderItem={isGrid ? renderPostGridCard : renderPostListCard}
      skeleton={isGrid ? <PostGridSkeleton /> : <PostListSkeleton />}
      emptyState={<NoResults filters={filters} onClearFilters={onClearFilters} />}
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: spacing.xs,
        paddingBottom,
        paddingHorizontal: spacing.lg - (isGrid ? GRID_CELL_PADDING : 0),
      }}
    />
  );
}

function NoResults({ filters, onClearFilters }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const { category, ...narrowingFilters } = filters;

  if (Object.values(narrowingFilters).some((value) => value !== undefined)) {
    return (
      <EmptyState
        icon={SearchX}
        title={
          filters.q
            ? t('postList.empty.noQueryMatch', { query: filters.q })
            : t('postList.empty.noFilterMatch')
        }
        description={t('postList.empty.noMatchHint')}
        action={{ label: t('postList.empty.clearFilters'), onPress: onClearFilters }}
      />
    );
  }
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
    />
  );
}
