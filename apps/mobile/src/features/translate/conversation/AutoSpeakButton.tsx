import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/toast';
import { stopPlayback } from '@/features/voice/audioSession';

import { useTranslatePreferences } from '../translatePreferences';

export function AutoSpeakButton(): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useTranslatePreferences(({ isAutoSpeakEnabled }) => isAutoSpeakEnabled);

  function toggleAutoSpeak(): void {
    stopPlayback();
    useTranslatePreferences.setState({ isAutoSpeakEnabled: !isEnabled });
    showToast(t(`translate.conversation.autoSpeak.${isEnabled ? 'disabled' : 'enabled'}`));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isEnabled}
      icon={isEnabled ? Volume2 : VolumeX}
      color={isEnabled ? 'text' : 'textSecondary'}
      label={t('translate.conversation.autoSpeak.label')}
      onPress={toggleAutoSpeak}
    />
  );
}
