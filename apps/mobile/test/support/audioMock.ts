// Replaces expo-audio in every test. `microphone` is the device that a test arranges and inspects.
import { useEffect, useState } from 'react';

export const PermissionStatus = {
  GRANTED: 'granted',
  DENIED: 'denied',
  UNDETERMINED: 'undetermined',
};
export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

const INITIAL_MICROPHONE = {
  permission: PermissionStatus.UNDETERMINED,
  /** The user's choice in the system's permission prompt. */
  promptResult: PermissionStatus.GRANTED,
  isBusy: false,
  isRecording: false,
  clipCount: 0,
  audioMode: {},
};

export const microphone = { ...INITIAL_MICROPHONE };

export function resetMicrophone() {
  Object.assign(microphone, INITIAL_MICROPHONE);
}

export async function getRecordingPermissionsAsync() {
  const status = microphone.permission;
  return { status, granted: status === PermissionStatus.GRANTED };
}

export function requestRecordingPermissionsAsync() {
  if (microphone.permission === PermissionStatus.UNDETERMINED) {
    microphone.permission = microphone.promptResult;
  }
  return getRecordingPermissionsAsync();
}

export async function setAudioModeAsync(audioMode) {
  microphone.audioMode = audioMode;
}

class FakeRecorder {
  uri = 'file:///cache/clip-0.m4a';
  startedAt = null;

  async prepareToRecordAsync(options) {
    if (microphone.isBusy) throw new Error('Failed to configure audio session.');
    // Without options, iOS records over the previous file.
    if (options) this.uri = `file:///cache/clip-${++microphone.clipCount}.m4a`;
  }

  record() {
    this.startedAt = Date.now();
    microphone.isRecording = true;
  }

  async stop() {
    if (this.startedAt !== null) microphone.isRecording = false;
    this.startedAt = null;
  }

  getStatus() {
    const isRecording = this.startedAt !== null;
    const durationMillis = isRecording ? Date.now() - this.startedAt : 0;
    return { isRecording, durationMillis, metering: -20 };
  }
}

export function useAudioRecorder() {
  const [recorder] = useState(() => new FakeRecorder());
  // Releasing the native object stops it.
  useEffect(() => () => void recorder.stop(), [recorder]);
  return recorder;
}
