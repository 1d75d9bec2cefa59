import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getCityName, getDistrictLabel } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { type PostFilters, postFiltersSchema } from '@/features/posts/postFilters';
import { usePostListQuery } from '@/features/posts/postQueries';

import { FilterButton } from './FilterButton';
import { FilterSheet } from './FilterSheet';
import { KeywordSearch } from './KeywordSearch';
import { PostResults } from './PostResults';
import { SubtypeChips } from './SubtypeChips';

/** One category's list, or the search across categories if the route names none. */
export function PostListScreen(): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const routeParams = useLocalSearchParams();
  const [selectedFilters, setSelectedFilters] = useState(() =>
    postFiltersSchema.parse(routeParams)
  );
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  // A district stops applying when the user changes city.
  const district = city.districts.find(({ name }) => name === selectedFilters.district)?.name;
  const filters = { ...selectedFilters, district };
  const { category } = filters;
  const query = usePostListQuery({ ...filters, cityId: city.id });

  function updateFilters(changes: PostFilters): void {
    setSelectedFilters((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen cachedAt={query.dataUpdatedAt}>
      <ScreenHeader title={category ? t(`posts.category.${category}`) : t('postList.searchTitle')}>
        <Pill
          icon={MapPin}
          label={
            district
              ? getDistrictLabel(city.id, district)
              : t('postList.wholeCity', { city: getCityName(city) })
          }
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </ScreenHeader>
      <KeywordSearch
        query={filters.q ?? ''}
        placeholder={t(`postList.searchPlaceholder.${category ?? 'all'}`)}
        autoFocus={!category && !filters.q}
        onSearch={(q) => updateFilters({ q: q || undefined })}
      >
        <FilterButton filters={filters} onPress={() => setIsFilterSheetOpen(true)} />
      </KeywordSearch>
      <SubtypeChips filters={filters} onChange={updateFilters} />
      <PostResults
        query={query}
        filters={filters}
        onClearFilters={() => setSelectedFilters({ category })}
      />
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={updateFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
