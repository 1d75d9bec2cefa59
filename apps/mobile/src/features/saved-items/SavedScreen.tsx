import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTabBarPadding } from '@/components/useBottomPadding';
import { VirtualList } from '@/components/VirtualList';
import { openPostList } from '@/features/posts/postFilters';
import { spacing } from '@/theme';

import { SavedListHeader } from './SavedListHeader';
import { SavedPostCard } from './SavedPostCard';
import { useSavedCards } from './savedPostsStore';
import { useSavedSearchesStore } from './savedSearchesStore';
import { useSavedItemsRefresh } from './useSavedItemsRefresh';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarPadding();
  const cards = useSavedCards();
  const { searches } = useSavedSearchesStore();
  const { isRefreshing, refreshItems } = useSavedItemsRefresh(cards.map(({ id }) => id));

  return (
    <Screen hasGradient>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4} style={styles.title}>
        {t('saved.title')}
      </Text>
      {cards.length === 0 && searches.length === 0 ? (
        <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
          <EmptyState
            icon={Heart}
            tone="translate"
            title={t('saved.empty.title')}
            description={t('saved.empty.description')}
            action={{
              label: t('saved.empty.action'),
              icon: Search,
              onPress: () => openPostList({}),
            }}
          />
        </ScrollView>
      ) : (
        <VirtualList
          data={cards}
          keyExtractor={({ id }) => id}
          renderItem={renderSavedPostCard}
          ListHeaderComponent={<SavedListHeader searches={searches} hasPosts={cards.length > 0} />}
          refreshing={isRefreshing}
          onRefresh={refreshItems}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        />
      )}
    </Screen>
  );
}

function renderSavedPostCard({ item }: { item: PostCard }): ReactElement {
  return <SavedPostCard post={item} />;
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
