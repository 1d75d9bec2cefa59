import { UPLOAD_TIMEOUT_MS } from '@/api/client';
import { type ApiError, hasErrorCode, toApiError } from '@/api/errors';
import { translateSpeech } from '@/api/generated/endpoints';
import type { SpeechInputRequest, SpeechTranslation } from '@/api/generated/endpoints.schemas';
import { showErrorToast } from '@/components/toast';
import { getServices } from '@/services/registry';

/** A clip that is being sent, or that has failed and waits for Retry. */
export interface ClipUpload {
  attemptNumber: number;
  error: ApiError | null;
  retry: () => void;
  discard: () => void;
}

interface UploadOptions extends Pick<SpeechInputRequest, 'from' | 'to'> {
  clipUri: string;
  onChange: (upload: ClipUpload) => void;
  /** Called once. The result is null if the clip was discarded or is unusable. */
  onEnd: (result: SpeechTranslation | null) => void;
}

/** Sends a clip, and deletes it at the end. A retry races earlier attempts: any success counts. */
export function uploadClip({ clipUri, from, to, onChange, onEnd }: UploadOptions): void {
  const { files } = getServices();
  const abortController = new AbortController();
  const { signal } = abortController;
  let attemptCount = 0;

  function endUpload(result: SpeechTranslation | null): void {
    if (signal.aborted) return;
    abortController.abort();
    onEnd(result);
    files.deleteFile(clipUri);
  }

  async function sendAttempt(): Promise<void> {
    attemptCount += 1;
    const upload = {
      attemptNumber: attemptCount,
      error: null,
      retry: () => void sendAttempt(),
      discard: () => endUpload(null),
    };
    onChange(upload);
    try {
      const clip = { uri: clipUri, name: 'speech.m4a', type: 'audio/mp4' };
      const audio = await files.createUploadPart(clip);
      endUpload(await translateSpeech({ audio, from, to }, { signal, timeout: UPLOAD_TIMEOUT_MS }));
    } catch (error) {
      if (signal.aborted) return;
      if (hasErrorCode(error, 'speech_not_detected', 'audio_invalid', 'audio_too_long')) {
        showErrorToast(error);
        endUpload(null);
      } else if (upload.attemptNumber === attemptCount) {
        onChange({ ...upload, error: toApiError(error) });
      }
    }
  }

  void sendAttempt();
}
