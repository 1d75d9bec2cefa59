import { getRequests, mockApi } from '@test/support/mockApi';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { grantModelConsent } from '@/features/consent/consentStore';
import { getServices, setServices } from '@/services/registry';

export const FIRST_CLIP_URI = 'file:///cache/clip-1.m4a';

const appStateListeners = new Set<(state) => void>();

/** Grants consent, and replaces the phone's files, speech and app state with fakes. */
export function setUpVoice() {
  grantModelConsent();
  setServices({
    ...getServices(),
    files: {
      ...getServices().files,
      createUploadPart: jest.fn(async ({ uri }) => new Blob([uri])),
      deleteFile: jest.fn(),
    },
    speech: {
      hasVoice: jest.fn(async () => true),
      speakText: jest.fn(() => new Promise(() => {})),
      stopSpeaking: jest.fn(async () => {}),
    },
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function changeAppState(state) {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export function getSpeechRequests() {
  return getRequests('post', '/translate/speech');
}

export function getLanguages({ data }) {
  return [data.get('from'), data.get('to')];
}

/** Holds the next POST to `url`, and returns the function that answers it. */
export function deferResponse(url) {
  let resolveResponse;
  const response = new Promise<[number, object]>((resolve) => {
    resolveResponse = resolve;
  });
  mockApi.onPost(url).replyOnce(() => response);
  return (status, body) => act(async () => resolveResponse([status, body]));
}
