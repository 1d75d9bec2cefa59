import Bookmark from 'lucide-react-native/icons/bookmark';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/RowGroup';
import { Text } from '@/components/Text';
import { findCity } from '@/features/cities/cities';
import { spacing } from '@/theme';

import { getSearchKey, type SavedSearch } from './savedSearchesStore';
import { SavedSearchRow } from './SavedSearchRow';

interface SavedListHeaderProps {
  searches: SavedSearch[];
  hasPosts: boolean;
}

/** The saved searches, then the heading of the saved posts. An empty section says how to fill it. */
export function SavedListHeader({ searches, hasPosts }: SavedListHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="headline">
        {t('saved.searches.title')}
      </Text>
      {searches.length === 0 ? (
        <Banner tone="neutral" icon={Bookmark} message={t('saved.searches.hint')} />
      ) : (
        <RowGroup>
          {searches.map((search) => {
            const city = findCity(search.cityId);
            return (
              city && <SavedSearchRow key={getSearchKey(search)} search={search} city={city} />
            );
          })}
        </RowGroup>
      )}
      <Text role="heading" variant="headline" style={styles.postsHeading}>
        {t('saved.posts.title')}
      </Text>
      {!hasPosts && <Banner tone="neutral" icon={Heart} message={t('saved.posts.hint')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  postsHeading: { marginTop: spacing.md },
});
