import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { getServices } from '@/services/registry';

export function MicrophoneDenied({ onOpenText }: { onOpenText?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MicOff}
      tone="translate"
      title={t('translate.conversation.denied.title')}
      description={t('translate.conversation.denied.description')}
      action={{
        label: t('common.openSettings'),
        onPress: () => getServices().system.openSettings(),
      }}
    >
      {onOpenText && (
        <Button
          variant="link"
          size="small"
          label={t('translate.conversation.denied.useText')}
          onPress={onOpenText}
        />
      )}
    </EmptyState>
  );
}
