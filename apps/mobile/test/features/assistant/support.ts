import { buildAccount } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { appendMessage } from '@/features/assistant/conversationStore';
import { saveSession } from '@/features/auth/sessionStore';
import { grantModelConsent } from '@/features/consent/consentStore';
import { clearPrivateStores } from '@/storage/persistedStore';

const ROOM_DRAFT = {
  category: 'rental',
  title: 'Room for rent',
  cityId: 'us-new-york',
  rentalType: 'shared',
  rent: 900,
  rentUnit: 'month',
  contactPhone: '+12125550142',
};

/** Starts as the default account, with `replies` as its only stored messages. */
export async function storeReplies(replies = []) {
  await clearPrivateStores();
  await saveSession({ token: 'session-token', userId: buildAccount().id });
  return replies.map((reply) => appendMessage({ role: 'assistant', text: 'Reply', ...reply }));
}

export async function renderAssistant(replies = []) {
  await storeReplies(replies);
  grantModelConsent();
  await renderApp('/assistant', { account: buildAccount() });
  await screen.findByRole('heading', { name: 'Assistant' });
}

export function buildDraftReply(fields = {}, missingFields = []) {
  return {
    attachment: { intent: 'draftPost', draft: { ...ROOM_DRAFT, ...fields }, missingFields },
  };
}

export function mockReply(body: object = { intent: 'reply', text: 'Hello there' }) {
  mockApi.onPost('/assistant').reply(200, body);
}

export function getSentBodies() {
  return getRequests('post', '/assistant').map((request) => JSON.parse(request.data));
}

export function getMessageField() {
  return screen.getByLabelText('Ask or say anything');
}

export async function sendMessage(text) {
  await fireEvent.changeText(getMessageField(), text);
  await pressButton('Send');
}
