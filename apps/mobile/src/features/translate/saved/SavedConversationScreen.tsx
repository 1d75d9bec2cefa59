import { useLocalSearchParams } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/toast';
import { useBottomPadding } from '@/components/useBottomPadding';
import { formatDate } from '@/i18n/dates';
import { spacing } from '@/theme';

import { AccuracyNote } from '../AccuracyNote';
import {
  deleteSavedConversation,
  useSavedConversation,
} from '../conversation/savedConversationStore';
import { TurnBubble } from '../conversation/TurnBubble';

export function SavedConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { id } = useLocalSearchParams<{ id: string }>();
  // A copy, so that a deleted conversation stays visible while its screen closes.
  const [turns] = useState(useSavedConversation(id)?.turns ?? []);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [firstTurn] = turns;

  function deleteConversation(): void {
    setIsConfirmingDelete(false);
    deleteSavedConversation(id);
    goBack();
    showToast(t('translate.saved.deleted'));
  }

  if (!firstTurn) {
    return (
      <Screen>
        <ScreenHeader />
        <EmptyState icon={Bookmark} tone="neutral" title={t('errors.not_found')} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={formatDate(new Date(firstTurn.createdAt))}>
        <IconButton
          icon={Trash}
          color="danger"
          label={t('translate.saved.delete.label')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ScreenHeader>
      <ScrollView contentContainerStyle={[styles.turns, { paddingBottom }]}>
        {turns.map((turn) => (
          <TurnBubble key={turn.id} turn={turn} />
        ))}
        <AccuracyNote />
      </ScrollView>
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('translate.saved.delete.title')}
          description={t('translate.saved.delete.description')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteConversation}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  turns: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
