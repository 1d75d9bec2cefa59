import { onlineManager } from '@tanstack/react-query';
import { microphone } from '@test/support/audioMock';
import { advanceTime, pressButton } from '@test/support/interactions';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import {
  deferResponse,
  FIRST_CLIP_URI,
  getLanguages,
  getSpeechRequests,
  setUpVoice,
} from '@test/support/voice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getServices } from '@/services/registry';

const SPEECH_URL = '/translate/speech';
const QUESTION = { transcript: 'Does it hurt?', translation: '疼吗？' };
const ANSWER = { transcript: '很疼。', translation: 'It hurts a lot.' };
const FAILURE = { code: 'translation_unavailable' };

async function openConversation() {
  await act(async () => router.push('/translate'));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Conversation' }));
}

async function recordTurn(label = 'Tap to speak English') {
  await pressButton(label);
  await pressButton(/Tap to finish|说完再点一下/);
}

async function translateTurn(result = QUESTION) {
  mockApi.onPost(SPEECH_URL).replyOnce(200, result);
  await recordTurn();
  await screen.findByText(result.translation);
}

async function failTurn() {
  mockApi.onPost(SPEECH_URL).replyOnce(503, FAILURE);
  await recordTurn();
  await screen.findByRole('button', { name: 'Retry' });
}

beforeEach(async () => {
  setUpVoice();
  await renderApp('/me');
  await screen.findByLabelText('Allow AI processing');
  await openConversation();
});

describe('a turn', () => {
  test('on side B translates in the opposite direction', async () => {
    await recordTurn('点一下，说中文');

    await waitFor(() => expect(getSpeechRequests().map(getLanguages)).toEqual([['zh', 'en']]));
  });

  test('keeps its spoken order when a later one is translated first', async () => {
    const respond = deferResponse(SPEECH_URL);
    await recordTurn();
    await translateTurn(ANSWER);

    await respond(200, QUESTION);

    expect(screen.getAllByRole('button', { name: /疼/ })[0]).toHaveTextContent(/疼吗/);
  });

  test('that failed retries with its own clip, after later turns too', async () => {
    await failTurn();
    await translateTurn(ANSWER);

    await pressButton('Retry');

    expect(getServices().files.createUploadPart).toHaveBeenLastCalledWith(
      expect.objectContaining({ uri: FIRST_CLIP_URI })
    );
    expect(getServices().files.deleteFile).not.toHaveBeenCalledWith(FIRST_CLIP_URI);
  });

  test('that is slow still counts when it arrives after Retry', async () => {
    const respondToFirstAttempt = deferResponse(SPEECH_URL);
    deferResponse(SPEECH_URL);
    await recordTurn();
    await advanceTime(10_000);
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    await respondToFirstAttempt(200, QUESTION);

    expect(screen.getByText(QUESTION.translation)).toBeOnTheScreen();
  });

  test('from the face-to-face view stays in the conversation', async () => {
    await pressButton('Face to face');
    await translateTurn();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: /疼吗/ })).toBeOnTheScreen();
  });

  test('cannot start offline', async () => {
    await act(async () => onlineManager.setOnline(false));

    expect(screen.getByRole('button', { name: 'Tap to speak English' })).toBeDisabled();
  });

  test('cannot start with a denied microphone, which is explained', async () => {
    microphone.promptResult = 'denied';

    await pressButton('Tap to speak English');

    expect(await screen.findByText('Conversations need the microphone')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tap to speak English' })).toBeNull();
  });
});

describe('automatic speech', () => {
  test('reads the translation through the speaker, whatever the silent switch', async () => {
    await translateTurn();

    await waitFor(() =>
      expect(getServices().speech.speakText).toHaveBeenCalledWith('疼吗？', 'zh')
    );
    expect(microphone.audioMode).toEqual({ allowsRecording: false, playsInSilentMode: true });
  });

  test('can be switched off', async () => {
    await fireEvent.press(screen.getByRole('switch', { name: 'Read translations aloud' }));

    await translateTurn();

    expect(getServices().speech.speakText).not.toHaveBeenCalled();
  });

  test('does not interrupt the next recording', async () => {
    const respond = deferResponse(SPEECH_URL);
    await recordTurn();
    await pressButton('点一下，说中文');
    await screen.findByRole('timer');

    await respond(200, QUESTION);

    expect(getServices().speech.speakText).not.toHaveBeenCalled();
  });
});

describe('leaving Translate', () => {
  test('drops unsaved turns', async () => {
    await translateTurn();

    await pressButton('Back');
    await openConversation();

    expect(screen.getByText('Take turns speaking')).toBeOnTheScreen();
  });

  test('deletes the clip of a failed turn', async () => {
    await failTurn();

    await pressButton('Back');

    expect(getServices().files.deleteFile).toHaveBeenCalledWith(FIRST_CLIP_URI);
  });

  test('deletes a running recording without sending it', async () => {
    await pressButton('Tap to speak English');
    await screen.findByRole('timer');

    await pressButton('Back');

    await waitFor(() => expect(getServices().files.deleteFile).toHaveBeenCalled());
    expect(getSpeechRequests()).toEqual([]);
  });
});

describe('a saved conversation', () => {
  beforeEach(async () => {
    await translateTurn();
    await pressButton('Save conversation');
  });

  test('gains the later turns when it is saved again', async () => {
    await translateTurn(ANSWER);

    await pressButton('Save conversation');
    await pressButton('Saved conversations');

    expect(await screen.findByRole('link')).toHaveTextContent(/2 turns/);
  });

  test('outlasts Clear', async () => {
    await pressButton('Clear');
    await pressButton('Clear');
    await screen.findByText('Take turns speaking');

    await pressButton('Saved conversations');

    expect(await screen.findByRole('link')).toHaveTextContent(/Does it hurt/);
  });

  test('is deleted after a confirmation', async () => {
    await pressButton('Saved conversations');
    await fireEvent.press(await screen.findByRole('link'));

    await pressButton('Delete conversation');
    await pressButton('Delete');

    expect(await screen.findByText('No saved conversations')).toBeOnTheScreen();
  });

  test('cannot grow beyond what Android can read back', async () => {
    await translateTurn({ transcript: '疼'.repeat(600_000), translation: 'It hurts.' });

    await pressButton('Save conversation');

    expect(screen.getByText(/no room for more/)).toBeOnTheScreen();
  });
});
