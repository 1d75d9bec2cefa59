import { setAudioModeAsync } from 'expo-audio';
import { create } from 'zustand';

import type { TranslationLanguage } from '@/api/generated/endpoints.schemas';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';

export interface Utterance {
  text: string;
  language: TranslationLanguage;
}

interface AudioSession {
  isRecording: boolean;
  playingUtterance: Utterance | null;
}

/** The phone records or speaks, never both. */
export const useAudioSession = create<AudioSession>(() => ({
  isRecording: false,
  playingUtterance: null,
}));

// Without allowsRecording this is iOS's playback category: the speaker, whatever the silent switch.
function setAudioMode({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export async function enterRecordingMode(): Promise<void> {
  stopPlayback();
  useAudioSession.setState({ isRecording: true });
  await setAudioMode({ allowsRecording: true });
}

export async function exitRecordingMode(): Promise<void> {
  useAudioSession.setState({ isRecording: false });
  // iOS refuses during a call. playUtterance sets the mode again.
  await setAudioMode({ allowsRecording: false }).catch(() => {});
}

/** Replaces whatever is playing. Does nothing during a recording, which it would cut off. */
export async function playUtterance({ text, language }: Utterance): Promise<void> {
  if (useAudioSession.getState().isRecording) return;
  stopPlayback();
  const utterance = { text, language };
  useAudioSession.setState({ playingUtterance: utterance });
  const isCurrent = (): boolean => useAudioSession.getState().playingUtterance === utterance;

  const { speech } = getServices();
  const languageCode = language.slice(0, 2);
  try {
    await setAudioMode({ allowsRecording: false });
    if (!(await speech.hasVoice(languageCode))) showToast(i18n.t('voice.voiceMissing'), 'danger');
    else if (isCurrent()) await speech.speakText(text, languageCode);
  } catch {
    showToast(i18n.t('voice.playbackFailed'), 'danger');
  }
  if (isCurrent()) useAudioSession.setState({ playingUtterance: null });
}

export function stopPlayback(): void {
  if (!useAudioSession.getState().playingUtterance) return;
  useAudioSession.setState({ playingUtterance: null });
  void getServices().speech.stopSpeaking();
}
