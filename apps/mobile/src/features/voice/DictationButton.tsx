import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { useIsMicrophoneDenied } from './microphonePermission';
import type { Dictation } from './useDictation';

interface DictationButtonProps {
  dictation: Dictation;
  variant?: 'plain' | 'primary';
}

/** Renders nothing while the microphone is denied. */
export function DictationButton({
  dictation,
  variant = 'plain',
}: DictationButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  if (isMicrophoneDenied) return null;
  return (
    <IconButton
      variant={variant}
      icon={Mic}
      label={t('voice.dictate')}
      disabled={dictation.isActive}
      onPress={() => void dictation.start()}
    />
  );
}
