import AsyncStorage from '@react-native-async-storage/async-storage';
import { microphone } from '@test/support/audioMock';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { grantModelConsent } from '@/features/consent/consentStore';

const SHEET_TITLE = 'Before you use AI';

async function submitText(text = 'Hello') {
  await fireEvent.changeText(await screen.findByLabelText('Text to translate'), text);
  await pressButton('Translate');
}

beforeEach(() => {
  mockApi.onPost('/translate/text').reply(200, { text: '你好' });
});

test('agreeing resumes the interrupted translation', async () => {
  await renderApp('/translate');
  await submitText();

  await pressButton('Agree and continue');

  expect(await screen.findByText('你好')).toBeOnTheScreen();
});

test('declining sends no text', async () => {
  await renderApp('/translate');
  await submitText();

  await pressButton('Not now');

  expect(getRequests('post', '/translate/text')).toEqual([]);
});

test('declining records no audio', async () => {
  await renderApp('/translate');
  await pressButton('Voice input');

  await pressButton('Not now');

  expect(microphone.clipCount).toBe(0);
});

test('consent is asked only once', async () => {
  await renderApp('/translate');
  await submitText();
  await pressButton('Agree and continue');

  await submitText('Goodbye');

  await screen.findByText('你好');
  expect(getRequests('post', '/translate/text')).toHaveLength(2);
});

test('consent to an older disclosure is asked again', async () => {
  const storedValue = { state: { acceptedVersion: 0 }, version: 1 };
  await AsyncStorage.setItem('store.consent', JSON.stringify(storedValue));
  await renderApp('/translate');

  await submitText();

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});

test('consent revoked in the settings is asked again', async () => {
  grantModelConsent();
  await renderApp('/me');
  await fireEvent(await screen.findByLabelText('Allow AI processing'), 'valueChange', false);
  await act(async () => router.push('/translate'));

  await submitText();

  expect(await screen.findByText(SHEET_TITLE)).toBeOnTheScreen();
});
