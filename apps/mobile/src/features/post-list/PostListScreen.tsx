import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCity } from '@/features/cities/useCity';
import { type PostFilters, postFiltersSchema } from '@/features/posts/postFilters';
import { usePostListQuery } from '@/features/posts/postQueries';
import { useMarkSearchSeen } from '@/features/saved-items/useMarkSearchSeen';

import { CategoryChips } from './CategoryChips';
import { FilterButton } from './FilterButton';
import { FilterChips } from './FilterChips';
import { type FilterScope, FilterSheet } from './FilterSheet';
import { KeywordSearch } from './KeywordSearch';
import { normalizeFilters } from './normalizeFilters';
import { PostResults } from './PostResults';
import { RegionPill } from './RegionPill';

/** One category's list, or the search across categories if the route names none. */
export function PostListScreen(): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const routeFilters = normalizeFilters(postFiltersSchema.parse(useLocalSearchParams()), city);
  const [selectedFilters, setSelectedFilters] = useState(routeFilters);
  const [openSheetScope, setOpenSheetScope] = useState<FilterScope | null>(null);

  const fixedCategory = routeFilters.category;
  const filters = normalizeFilters(selectedFilters, city);
  const { category, q, district } = filters;
  const search = { cityId: city.id, filters };
  const query = usePostListQuery({ ...filters, cityId: city.id });
  useMarkSearchSeen(search, query.data);

  function updateFilters(changes: PostFilters): void {
    setSelectedFilters((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen cachedAt={query.dataUpdatedAt}>
      <ScreenHeader
        title={t(fixedCategory ? `posts.category.${fixedCategory}` : 'postList.searchTitle')}
      >
        <RegionPill district={district} onPress={() => setOpenSheetScope('all')} />
      </ScreenHeader>
      <KeywordSearch
        query={q ?? ''}
        category={category}
        autoFocus={!fixedCategory && !routeFilters.q}
        onSearch={(newQuery) => updateFilters({ q: newQuery })}
      >
        <FilterButton filters={filters} onPress={() => setOpenSheetScope('all')} />
      </KeywordSearch>
      {!fixedCategory && (
        <CategoryChips
          value={category}
          onChange={(newCategory) => setSelectedFilters({ category: newCategory, q, district })}
        />
      )}
      <FilterChips
        filters={filters}
        onChange={updateFilters}
        onPricePress={() => setOpenSheetScope('price')}
      />
      <PostResults
        query={query}
        search={search}
        onClearFilters={() => setSelectedFilters({ category: fixedCategory })}
      />
      {openSheetScope && (
        <FilterSheet
          scope={openSheetScope}
          filters={filters}
          onApply={updateFilters}
          onClose={() => setOpenSheetScope(null)}
        />
      )}
    </Screen>
  );
}
