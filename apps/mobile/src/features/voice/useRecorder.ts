import { type RecorderState, useAudioRecorder } from 'expo-audio';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { playImpactHaptic } from '@/components/haptics';
import { getServices } from '@/services/registry';

import {
  MAX_RECORDING_MS,
  RECORDING_OPTIONS,
  requireRecordingAccess,
  startRecording,
  stopRecording,
} from './recording';

type ClipHandler = (clipUri: string) => void;

export interface Recorder {
  status: 'idle' | 'starting' | 'recording';
  /** `onClip` receives the finished clip, and must delete it. */
  start: (onClip: ClipHandler) => Promise<void>;
  finish: () => Promise<void>;
  cancel: () => void;
  readState: () => RecorderState;
}

interface Recording {
  onClip: ClipHandler;
  isRunning: boolean;
  isCancelled: boolean;
}

/** Records one clip at a time. Leaving the screen cancels it; leaving the app finishes it. */
export function useRecorder(): Recorder {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<Recorder['status']>('idle');
  const recordingRef = useRef<Recording>(null);

  const finish = useCallback(async () => {
    const recording = recordingRef.current;
    if (!recording?.isRunning) return;
    recording.isRunning = false;
    const clipUri = await stopRecording(audioRecorder);
    recordingRef.current = null;
    setStatus('idle');
    if (!clipUri) return;
    if (recording.isCancelled) {
      getServices().files.deleteFile(clipUri);
    } else {
      playImpactHaptic();
      recording.onClip(clipUri);
    }
  }, [audioRecorder]);

  const cancel = useCallback(() => {
    if (recordingRef.current) recordingRef.current.isCancelled = true;
    void finish();
  }, [finish]);

  async function start(onClip: ClipHandler): Promise<void> {
    if (recordingRef.current) return;
    const recording = { onClip, isRunning: false, isCancelled: false };
    recordingRef.current = recording;
    setStatus('starting');
    if ((await requireRecordingAccess()) && !recording.isCancelled) {
      recording.isRunning = await startRecording(audioRecorder);
    }
    setStatus(recording.isRunning ? 'recording' : 'idle');
    if (!recording.isRunning) recordingRef.current = null;
    else if (recording.isCancelled) await finish();
  }

  // A layout effect's cleanup runs before useAudioRecorder releases the native recorder.
  useLayoutEffect(() => (isFocused ? cancel : undefined), [isFocused, cancel]);

  useEffect(() => {
    if (status !== 'recording') return undefined;
    const timer = setTimeout(finish, MAX_RECORDING_MS);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') void finish();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [status, finish]);

  const readState = useCallback(() => audioRecorder.getStatus(), [audioRecorder]);
  return { status, start, finish, cancel, readState };
}
