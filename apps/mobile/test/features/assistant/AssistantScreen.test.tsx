import { onlineManager } from '@tanstack/react-query';
import { buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { buildPage, getRequests, mockApi } from '@test/support/mockApi';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';

import { revokeModelConsent } from '@/features/consent/consentStore';
import { getServices } from '@/services/registry';

import {
  buildDraftReply,
  getMessageField,
  getSentBodies,
  mockReply,
  renderAssistant,
  sendMessage,
} from './support';

function buildListReply(postId) {
  return { attachment: { intent: 'listMine', postIds: [postId] } };
}

describe('sending', () => {
  test('a message carries the city and the language', async () => {
    mockReply();
    await renderAssistant();

    await sendMessage(' Hello ');

    await screen.findByText('Hello there');
    expect(getSentBodies()).toEqual([
      { message: 'Hello', history: [], cityId: 'us-new-york', language: 'en' },
    ]);
  });

  test('a screen reader announces the reply', async () => {
    mockReply({ intent: 'reply', text: 'Announced reply' });
    await renderAssistant();

    await sendMessage('Hello');

    await screen.findByText('Announced reply');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Announced reply');
  });

  test('declining consent keeps the typed message and sends nothing', async () => {
    await renderAssistant();
    await act(revokeModelConsent);
    await sendMessage('Hello');

    await pressButton('Not now');

    expect(getMessageField()).toHaveDisplayValue('Hello');
    expect(getSentBodies()).toEqual([]);
  });

  test('a message above 2,000 characters cannot be sent', async () => {
    await renderAssistant();

    await fireEvent.changeText(getMessageField(), '😀'.repeat(2002));

    expect(screen.getByText('This message is 2 characters too long.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('being offline disables Send and Publish', async () => {
    await renderAssistant([buildDraftReply()]);
    await fireEvent.changeText(getMessageField(), 'Hello');

    await act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Needs connection')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  test('typing does not render the message list', async () => {
    await renderAssistant([buildDraftReply()]);
    const renderSpy = jest.spyOn(FlatList.prototype, 'render');

    await fireEvent.changeText(getMessageField(), 'make it 950');

    expect(renderSpy).not.toHaveBeenCalled();
    renderSpy.mockRestore();
  });
});

describe('failures', () => {
  test('a timeout offers the category lists', async () => {
    mockApi.onPost('/assistant').timeout();
    mockApi.onGet('/posts').reply(200, buildPage([]));
    await renderAssistant();
    await sendMessage('Hello');
    await screen.findByText('Assistant unavailable, try the filters');

    await pressButton('Jobs');

    expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeVisible();
  });

  test('the daily limit has its own message', async () => {
    mockApi.onPost('/assistant').reply(429, { code: 'assistant_daily_limit' });
    await renderAssistant();

    await sendMessage('Hello');

    expect(await screen.findByText(/today’s 100 messages/)).toBeVisible();
  });

  test('a message that fails to render leaves the others standing', async () => {
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderAssistant([buildDraftReply({ cityId: 'atlantis' }), { text: 'Intact' }]);

    expect(screen.getByText('This message can’t be shown.')).toBeVisible();
    expect(screen.getByText('Intact')).toBeVisible();
    expect(getServices().crashReporter.recordError).toHaveBeenCalled();
    consoleSpy.mockRestore();
  });
});

describe('attachments', () => {
  test('a draft shows a request, weekly pay, lodging and WeChat', async () => {
    const job = { category: 'job', listingType: 'request', payAmount: 800, payUnit: 'week' };

    await renderAssistant([
      buildDraftReply({ ...job, includesLodging: true, contactWechat: 'lily_88' }),
    ]);

    for (const text of ['Seeking work', '$800 /week', 'Lodging', 'WeChat lily_88']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('a draft lists what is missing', async () => {
    await renderAssistant([buildDraftReply({ rent: null }, ['rent', 'contact'])]);

    expect(screen.getByText('Rent · A way to reach you')).toBeVisible();
  });

  test('a refused publication shows the reason and keeps the draft', async () => {
    mockApi.onPost('/posts').reply(409, { code: 'active_post_limit' });
    await renderAssistant([buildDraftReply()]);

    await pressButton('Publish');

    expect(await screen.findByText(/limit of 20 active posts/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
  });

  test('a card whose post is gone says so', async () => {
    mockApi.onGet('/posts/cards').reply(200, []);

    await renderAssistant([buildListReply('post-1')]);

    expect(await screen.findByText('This post is no longer available.')).toBeVisible();
  });

  test('the cards of stored messages load in one request', async () => {
    const posts = ['a', 'b', 'c'].map((id) => buildPost({ id, title: `Room ${id}` }));
    mockApi.onGet('/posts/cards').reply(200, posts);

    await renderAssistant(posts.map(({ id }) => buildListReply(id)));

    await screen.findByText('Room a');
    expect(getRequests('get', '/posts/cards')).toHaveLength(1);
  });
});

test('clearing the conversation returns to the suggestions', async () => {
  await renderAssistant([{ text: 'Old reply' }]);
  await pressButton('Clear conversation');

  await pressButton('Clear');

  expect(screen.getByRole('button', { name: 'Show my posts' })).toBeVisible();
  expect(screen.queryByText('Old reply')).toBeNull();
});
