import { onlineManager } from '@tanstack/react-query';
import { microphone } from '@test/support/audioMock';
import { advanceTime, pressButton } from '@test/support/interactions';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import {
  changeAppState,
  deferResponse,
  FIRST_CLIP_URI,
  getLanguages,
  getSpeechRequests,
  setUpVoice,
} from '@test/support/voice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getServices } from '@/services/registry';

const RESULT = { transcript: 'near the park', translation: 'near the park' };

const getInput = () => screen.getByLabelText('Text to translate');

async function startDictation() {
  await pressButton('Voice input');
  await screen.findByRole('timer');
}

async function dictateClip() {
  await startDictation();
  await pressButton('Finish recording');
}

async function denyMicrophone() {
  microphone.promptResult = 'denied';
  await pressButton('Voice input');
  await screen.findByText('Microphone is off');
}

beforeEach(async () => {
  setUpVoice();
  await renderApp('/translate');
  await screen.findByLabelText('Text to translate');
});

test('the transcript adds to text that was typed during the upload', async () => {
  const respond = deferResponse('/translate/speech');
  await dictateClip();
  await fireEvent.changeText(getInput(), 'A room');

  await respond(200, RESULT);

  expect(getInput()).toHaveDisplayValue('A room near the park');
});

test('the clip is sent with one language as source and target', async () => {
  await dictateClip();

  await waitFor(() => expect(getSpeechRequests().map(getLanguages)).toEqual([['en', 'en']]));
});

test('the clip is deleted once it is transcribed', async () => {
  const respond = deferResponse('/translate/speech');
  await dictateClip();

  await respond(200, RESULT);

  expect(getServices().files.deleteFile).toHaveBeenCalledWith(FIRST_CLIP_URI);
});

test('a discarded recording is deleted without being sent', async () => {
  await startDictation();

  await pressButton('Discard recording');

  await waitFor(() => expect(getServices().files.deleteFile).toHaveBeenCalledWith(FIRST_CLIP_URI));
  expect(getSpeechRequests()).toEqual([]);
});

test('a transcript that arrives after Discard is ignored', async () => {
  const respond = deferResponse('/translate/speech');
  await dictateClip();
  await pressButton('Discard recording');

  await respond(200, RESULT);

  expect(getInput()).toHaveDisplayValue('');
});

test('the timer shows the elapsed time', async () => {
  await startDictation();

  await advanceTime(7200);

  expect(screen.getByRole('timer')).toHaveTextContent('0:07 / 1:00');
});

test('a recording is sent by itself after 60 seconds', async () => {
  await startDictation();

  await advanceTime(60_000);

  expect(getSpeechRequests()).toHaveLength(1);
});

test('leaving the screen stops the recording', async () => {
  await startDictation();

  await pressButton('Saved conversations');

  await waitFor(() => expect(microphone.isRecording).toBe(false));
});

test('leaving the app finishes the recording', async () => {
  await startDictation();

  await changeAppState('background');

  await waitFor(() => expect(getSpeechRequests()).toHaveLength(1));
});

test('a silent clip asks the user to speak closer', async () => {
  mockApi.onPost('/translate/speech').reply(400, { code: 'speech_not_detected' });

  await dictateClip();

  expect(await screen.findByText(/We didn’t hear anything/)).toBeOnTheScreen();
});

test('a busy microphone shows its cause', async () => {
  microphone.isBusy = true;

  await pressButton('Voice input');

  expect(await screen.findByText(/The microphone didn’t start/)).toBeOnTheScreen();
});

test('offline, the button says “Needs connection” instead of recording', async () => {
  await act(async () => onlineManager.setOnline(false));

  await pressButton('Voice input');

  // One is the screen's notice, and the other is the toast.
  expect(screen.getAllByText('Needs connection')).toHaveLength(2);
  expect(microphone.clipCount).toBe(0);
});

test('a denied microphone hides the voice button', async () => {
  await denyMicrophone();

  expect(screen.queryByRole('button', { name: 'Voice input' })).toBeNull();
});

test('a denied microphone links to the system settings', async () => {
  await denyMicrophone();

  await pressButton('Open Settings');

  expect(getServices().system.openSettings).toHaveBeenCalled();
});

test('the voice button returns once the microphone is granted in the settings', async () => {
  await denyMicrophone();

  microphone.permission = 'granted';
  await changeAppState('active');

  expect(await screen.findByRole('button', { name: 'Voice input' })).toBeEnabled();
});
