import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTabBarPadding } from '@/components/useBottomPadding';
import { useIsNarrow } from '@/components/useIsNarrow';
import { getCityName } from '@/features/cities/cities';
import { useCity } from '@/features/cities/useCity';
import { openPostList } from '@/features/posts/postFilters';
import { renderPostListCard } from '@/features/posts/PostListCard';
import { PostListSkeleton } from '@/features/posts/PostListSkeleton';
import { usePostListQuery } from '@/features/posts/postQueries';
import { spacing } from '@/theme';

import { AssistantBar } from './AssistantBar';
import { CategoryTiles } from './CategoryTiles';
import { NewPostSheet } from './NewPostSheet';

const NEWEST_POST_COUNT = 10;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const city = useCity();
  const cityName = getCityName(city);
  const query = usePostListQuery({ cityId: city.id });
  const isNarrow = useIsNarrow();
  const paddingBottom = useTabBarPadding();
  const [isNewPostSheetOpen, setIsNewPostSheetOpen] = useState(false);

  return (
    <Screen hasGradient cachedAt={query.dataUpdatedAt}>
      <View style={styles.header}>
        <Pill
          icon={MapPin}
          label={cityName}
          aria-label={t('home.changeCity', { city: cityName })}
          onPress={() => router.push('/city-picker')}
        />
        <IconButton
          icon={Search}
          label={t('postList.searchTitle')}
          onPress={() => openPostList({})}
        />
      </View>
      <PagedList
        query={query}
        maxItemCount={NEWEST_POST_COUNT}
        renderItem={renderPostListCard}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <AssistantBar
              isCompact={isNarrow}
              title={t('home.askAssistant')}
              example={t('home.askAssistantExample')}
            />
            <CategoryTiles />
            <Text role="heading" variant="title">
              {t('home.newestPosts', { city: cityName })}
            </Text>
          </View>
        }
        skeleton={<PostListSkeleton />}
        emptyState={
          <EmptyState
            icon={MapPinPlus}
            title={t('home.emptyCity', { city: cityName })}
            description={t('postList.empty.description')}
            action={{
              label: t('posts.create'),
              icon: Plus,
              onPress: () => setIsNewPostSheetOpen(true),
            }}
          />
        }
      />
      {isNewPostSheetOpen && <NewPostSheet onClose={() => setIsNewPostSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  listHeader: { gap: 20, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
