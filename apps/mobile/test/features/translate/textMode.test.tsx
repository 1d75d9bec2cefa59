import { advanceTime, pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { deferResponse, setUpVoice } from '@test/support/voice';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openTranslation } from '@/features/translate/openTranslation';
import { getServices } from '@/services/registry';

const findInput = () => screen.findByLabelText('Text to translate');
const getLastBody = () => JSON.parse(getRequests('post', '/translate/text').at(-1).data);

async function submitText(text) {
  await renderApp('/translate');
  await fireEvent.changeText(await findInput(), text);
  await pressButton('Translate');
}

async function renderResult() {
  mockApi.onPost('/translate/text').reply(200, { text: '你好' });
  await submitText('Hello');
  await screen.findByText('你好');
}

async function translatePost(text) {
  await renderApp('/me');
  await screen.findByLabelText('Allow AI processing');
  await act(async () => openTranslation(text));
  await findInput();
}

beforeEach(setUpVoice);

test('a Chinese user starts with the language of their country', async () => {
  await renderApp('/translate', { language: 'zh', cityId: 'es-madrid' });

  expect(await screen.findByRole('button', { name: '译文：Español' })).toBeOnTheScreen();
});

test('Translate opens before onboarding', async () => {
  await renderApp('/translate', { cityId: null });

  expect(await findInput()).toBeOnTheScreen();
});

test('a language that the server does not offer is replaced', async () => {
  mockApi.onGet('/translate/languages').reply(200, { languages: ['zh', 'it'] });

  await renderApp('/translate');

  expect(await screen.findByRole('button', { name: 'From: Italiano' })).toBeOnTheScreen();
});

test('choosing the source language as the target swaps the two', async () => {
  await renderApp('/translate');

  await pressButton('To: 中文');
  await fireEvent.press(screen.getByRole('radio', { name: 'English' }));

  expect(screen.getByRole('button', { name: 'From: 中文' })).toBeOnTheScreen();
});

test('another target language translates the text again', async () => {
  await renderResult();

  await pressButton('To: 中文');
  await fireEvent.press(screen.getByRole('radio', { name: /French/ }));

  await waitFor(() => expect(getLastBody()).toEqual({ text: 'Hello', from: 'en', to: 'fr' }));
});

test('Swap moves the translation into the input', async () => {
  await renderResult();

  await pressButton('Swap languages');

  expect(await findInput()).toHaveDisplayValue('你好');
});

test('editing the text removes its outdated translation', async () => {
  await renderResult();

  await fireEvent.changeText(await findInput(), 'Goodbye');

  await waitFor(() => expect(screen.queryByText('你好')).toBeNull());
});

test('typed text outlasts a change of mode', async () => {
  await renderResult();

  await fireEvent.press(screen.getByRole('radio', { name: 'Phrases' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Text' }));

  expect(await findInput()).toHaveDisplayValue('Hello');
});

test('text over the limit shows its cause and is not sent', async () => {
  await submitText('字'.repeat(2501));

  expect(screen.getByText(/over 2,500 characters/)).toBeOnTheScreen();
  expect(getRequests('post', '/translate/text')).toEqual([]);
});

test('Retry translates after a failure', async () => {
  mockApi.onPost('/translate/text').replyOnce(503, { code: 'translation_unavailable' });
  mockApi.onPost('/translate/text').replyOnce(200, { text: '你好' });
  await submitText('Hello');

  await pressButton('Retry');

  expect(await screen.findByText('你好')).toBeOnTheScreen();
});

test('a slow translation offers Retry after 10 seconds', async () => {
  deferResponse('/translate/text');
  await submitText('Hello');
  await screen.findByRole('progressbar');

  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Listen speaks the translation in its language', async () => {
  await renderResult();

  await pressButton('Listen');

  await waitFor(() => expect(getServices().speech.speakText).toHaveBeenCalledWith('你好', 'zh'));
});

test('a missing voice is explained', async () => {
  jest.mocked(getServices().speech.hasVoice).mockResolvedValue(false);
  await renderResult();

  await pressButton('Listen');

  expect(await screen.findByText(/no voice for that language/)).toBeOnTheScreen();
});

test('leaving the screen stops playback', async () => {
  await renderResult();
  await pressButton('Listen');

  await pressButton('Saved conversations');

  await waitFor(() => expect(getServices().speech.stopSpeaking).toHaveBeenCalled());
});

test('a post is translated from its own language into the UI language', async () => {
  const text = 'Alquilo habitación en Usera';

  await translatePost(text);

  await waitFor(() => expect(getLastBody()).toEqual({ text, from: 'es', to: 'en' }));
});

test('translating a post leaves the remembered languages unchanged', async () => {
  await translatePost('Alquilo habitación en Usera');
  await pressButton('Swap languages');
  await pressButton('Back');

  await act(async () => router.push('/translate'));

  expect(await screen.findByRole('button', { name: 'To: 中文' })).toBeOnTheScreen();
});
