import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/IconButton';
import {
  playUtterance,
  stopPlayback,
  useAudioSession,
  type Utterance,
} from '@/features/voice/audioSession';

type SpeakControl = Pick<IconButtonProps, 'icon' | 'label' | 'disabled' | 'onPress'>;

/** The props of a button that speaks `utterance`, and stops it while it plays. */
export function useSpeakControl(utterance: Utterance): SpeakControl {
  const { t } = useTranslation();
  const isRecording = useAudioSession((session) => session.isRecording);
  const isPlaying = useAudioSession((session) => session.playingUtterance?.text === utterance.text);
  if (isPlaying) return { icon: Square, label: t('translate.stop'), onPress: stopPlayback };
  return {
    icon: Volume2,
    label: t('translate.speak'),
    disabled: isRecording,
    onPress: () => void playUtterance(utterance),
  };
}

interface SpeakButtonProps extends Pick<IconButtonProps, 'color' | 'variant'> {
  utterance: Utterance;
}

export function SpeakButton({ utterance, ...props }: SpeakButtonProps): ReactElement {
  return <IconButton variant="plain" {...useSpeakControl(utterance)} {...props} />;
}
