import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { City } from '@/api/generated/endpoints.schemas';
import { queryClient } from '@/api/queryClient';
import { queryKeys } from '@/api/queryKeys';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { Touchable } from '@/components/Touchable';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { openPostList } from '@/features/posts/postFilters';
import { CATEGORY_ICONS, CATEGORY_TONES } from '@/features/posts/postIcons';
import { describeSearch } from '@/features/posts/searchLabels';
import { updatePreferences } from '@/features/preferences/preferencesStore';
import { spacing } from '@/theme';

import { getSearchKey, removeSavedSearch, type SavedSearch } from './savedSearchesStore';
import { useNewPostCountQuery } from './useNewPostCountQuery';

interface SavedSearchRowProps {
  search: SavedSearch;
  city: City;
}

export function SavedSearchRow({ search, city }: SavedSearchRowProps): ReactElement {
  const { t } = useTranslation();
  const currentCity = useCity();
  const { category } = search.filters;
  const { title, description } = describeSearch(search.filters, city, t);

  function openSearch(): void {
    if (city.id !== currentCity.id) {
      updatePreferences({ cityId: city.id });
      showToast(t('saved.searches.cityChanged', { city: getCityName(city) }));
    }
    // A list that is still fresh in the cache can lack the posts that this row counts as new.
    const queryKey = queryKeys.postList({ ...search.filters, cityId: city.id });
    void queryClient.invalidateQueries({ queryKey, exact: true });
    openPostList(search.filters);
  }

  function removeSearch(): void {
    removeSavedSearch(getSearchKey(search));
    showToast(t('saved.searches.removed'));
  }

  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={openSearch} style={styles.link}>
        <IconTile
          icon={category ? CATEGORY_ICONS[category] : Search}
          tone={category ? CATEGORY_TONES[category] : 'neutral'}
          size={40}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="subhead" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <NewPostCountTag search={search} />
          </View>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('saved.searches.remove', { title })}
        onPress={removeSearch}
      />
    </View>
  );
}

function NewPostCountTag({ search }: { search: SavedSearch }): ReactElement | null {
  const { t } = useTranslation();
  const { data } = useNewPostCountQuery(search);
  if (!data?.count) return null;
  const key = data.hasMore ? 'saved.searches.newCountOverflow' : 'saved.searches.newCount';
  return <Tag tone="accent" label={t(key, { count: data.count })} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { maxWidth: '100%' },
});
