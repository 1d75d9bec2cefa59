import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';

import { clearMessages } from './conversationStore';

export function ClearConversationButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label={t('assistant.clear.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t('assistant.clear.title')}
          description={t('assistant.clear.description')}
          confirmLabel={t('common.clear')}
          onConfirm={clearMessages}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
