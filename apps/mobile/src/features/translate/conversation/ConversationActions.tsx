import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/toast';
import { stopPlayback } from '@/features/voice/audioSession';
import { spacing } from '@/theme';

import { clearConversation, useConversationStore } from './conversationStore';
import { saveConversation, useSavedConversation } from './savedConversationStore';
import { isTranslated } from './turns';

export function ConversationActions(): ReactElement {
  const { t } = useTranslation();
  const { id, turns } = useConversationStore();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const translatedTurns = turns.filter(isTranslated);
  const isSaved = useSavedConversation(id)?.turns.length === translatedTurns.length;

  function saveTurns(): void {
    if (saveConversation({ id, turns: translatedTurns })) showToast(t('translate.saved.added'));
    else showToast(t('translate.saved.full'), 'danger');
  }

  function clearTurns(): void {
    stopPlayback();
    clearConversation();
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="link"
        size="small"
        icon={isSaved ? Check : Bookmark}
        label={t(isSaved ? 'translate.conversation.saved' : 'translate.conversation.save')}
        disabled={isSaved}
        onPress={saveTurns}
      />
      <Button
        variant="link"
        size="small"
        icon={Eraser}
        label={t('common.clear')}
        onPress={() => setIsConfirmingClear(true)}
      />
      {isConfirmingClear && (
        <ConfirmSheet
          title={t('translate.conversation.clear.title')}
          description={t('translate.conversation.clear.description')}
          confirmLabel={t('common.clear')}
          onConfirm={clearTurns}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
