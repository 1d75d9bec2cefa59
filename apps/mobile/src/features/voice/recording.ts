import { onlineManager } from '@tanstack/react-query';
import { type AudioRecorder, type RecordingOptions, RecordingPresets } from 'expo-audio';

import { playImpactHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { requireModelConsent } from '@/features/consent/consentStore';
import { i18n } from '@/i18n';

import { enterRecordingMode, exitRecordingMode } from './audioSession';
import { requestMicrophonePermission } from './microphonePermission';

export const MAX_RECORDING_MS = 60_000;

// Speech models hear 16 kHz mono. A minute of it is 240 KB, which a weak connection can upload.
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
};

/** Checks the connection, then asks for consent and for the microphone if they are missing. */
export async function requireRecordingAccess(): Promise<boolean> {
  if (!onlineManager.isOnline()) {
    showToast(i18n.t('errors.offline'), 'danger');
    return false;
  }
  return (await requireModelConsent()) && requestMicrophonePermission();
}

/** Resolves to whether recording has started. A failure shows its own message. */
export async function startRecording(audioRecorder: AudioRecorder): Promise<boolean> {
  // iOS mutes haptics while it records.
  playImpactHaptic();
  try {
    await enterRecordingMode();
    // Without options, iOS overwrites the previous clip, which may still be needed for Retry.
    await audioRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    audioRecorder.record();
    return true;
  } catch {
    // Android refuses to prepare a recorder again until it has been stopped.
    await stopRecording(audioRecorder);
    showToast(i18n.t('voice.recordingFailed'), 'danger');
    return false;
  }
}

/** Resolves to the URI of the clip. */
export async function stopRecording(audioRecorder: AudioRecorder): Promise<string | null> {
  let clipUri: string | null = null;
  try {
    clipUri = audioRecorder.uri;
    await audioRecorder.stop();
    clipUri = audioRecorder.uri;
  } catch {
    // Unmounting releases the native recorder. That stops it, and makes every later access throw.
  }
  await exitRecordingMode();
  return clipUri;
}
