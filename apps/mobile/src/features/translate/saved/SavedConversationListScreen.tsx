import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useBottomPadding } from '@/components/useBottomPadding';
import { VirtualList } from '@/components/VirtualList';
import { spacing } from '@/theme';

import { useSavedConversationStore } from '../conversation/savedConversationStore';
import { SavedConversationCard } from './SavedConversationCard';

export function SavedConversationListScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { conversations } = useSavedConversationStore();
  return (
    <Screen>
      <ScreenHeader title={t('translate.saved.title')} />
      {conversations.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          tone="translate"
          title={t('translate.saved.empty.title')}
          description={t('translate.saved.empty.description')}
          action={{
            label: t('translate.saved.empty.action'),
            onPress: () => router.dismissTo('/translate'),
          }}
        />
      ) : (
        <VirtualList
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SavedConversationCard {...item} />}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
          ListFooterComponent={
            <Text variant="caption" color="textSecondary" align="center">
              {t('translate.saved.storageNote')}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
