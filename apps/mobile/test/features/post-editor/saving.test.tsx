import { onlineManager } from '@tanstack/react-query';
import { buildPost } from '@test/support/factories';
import { pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';

import {
  echoPost,
  getIdempotencyKeys,
  getLastBody,
  publishPost,
  renderEditor,
  renderSignedIn,
  typeText,
} from './support';

async function renderQuestion() {
  const app = await renderEditor();
  await typeText('Question', 'Any dentist?');
  return app;
}

function mockOwnPost(overrides = {}) {
  mockApi.onGet('/posts/post-1').reply(200, buildPost({ ownerId: 'user-1', ...overrides }));
}

describe('a new post', () => {
  test('opens after Save', async () => {
    const app = await renderQuestion();

    await publishPost();

    expect(await screen.findByRole('heading', { name: 'Any dentist?' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/posts/post-1');
  });

  test('takes one write', async () => {
    await renderQuestion();

    await publishPost();

    expect(getRequests('post', '/posts')).toHaveLength(1);
    expect(getRequests('patch', '/posts/post-1')).toEqual([]);
  });

  test.each([
    ['Any dentist?', 'success'],
    ['Hi', 'error'],
  ])('titled "%s" plays the %s haptic', async (title, expectedHaptic) => {
    const notify = jest.spyOn(Haptics, 'notificationAsync');
    await renderEditor();
    await typeText('Question', title);
    notify.mockClear();

    await pressButton('Save');

    await waitFor(() => expect(notify.mock.calls).toEqual([[expectedHaptic]]));
  });

  test('cannot be saved offline', async () => {
    await renderQuestion();

    await act(() => onlineManager.setOnline(false));

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps its form when the user leaves the sign-in that a 401 opened', async () => {
    const app = await renderQuestion();
    mockApi.onPost('/posts').reply(401, { code: 'not_authenticated' });
    await pressButton('Save');
    await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));

    await act(() => router.back());

    expect(await screen.findByText('Sign in to continue.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Any dentist?');
  });
});

describe('a retry after a timeout', () => {
  async function saveUntilTimeout(storedPost) {
    mockApi.onPost('/posts').timeoutOnce();
    mockApi.onPost('/posts').replyOnce(() => {
      const [status, firstPost] = echoPost(getRequests('post', '/posts')[0]);
      return [status, { ...firstPost, ...storedPost }];
    });
    await renderQuestion();
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Retry' });
  }

  test('repeats the idempotency key, also after a restart', async () => {
    await saveUntilTimeout({ status: 'active' });
    await screen.unmount();
    await renderEditor();

    await publishPost();

    const [firstKey, secondKey] = getIdempotencyKeys();
    expect(secondKey).toBe(firstKey);
  });

  test('applies what changed since to the post that the first attempt created', async () => {
    await saveUntilTimeout({ status: 'active' });
    await typeText('Question', 'Any dentist in Flushing?');

    await publishPost();

    expect(getLastBody('patch', '/posts/post-1').title).toBe('Any dentist in Flushing?');
  });

  test('creates a new post if the first one has ended', async () => {
    await saveUntilTimeout({ status: 'closed' });

    await publishPost();

    expect(getIdempotencyKeys().at(-1)).toBe('after:post-1');
  });
});

describe('a refusal', () => {
  async function saveUntilRefusal(status, body) {
    mockApi.onPost('/posts').replyOnce(status, body);
    const app = await renderQuestion();
    await pressButton('Save');
    return app;
  }

  test.each([
    [{ district: ['unknown_district'] }, 'This district isn’t available. Choose another one.'],
    [{ contactPhone: ['invalid'] }, 'We can’t save this as it is. Check it and try again.'],
    [{ cityId: ['unknown_city'] }, 'This city isn’t available. Choose another one.'],
    [{ category: ['invalid'] }, 'Something you entered isn’t valid. Check it and try again.'],
  ])('of %j is translated and loses no text', async (fields, expectedMessage) => {
    await saveUntilRefusal(400, { code: 'validation_failed', fields });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('Any dentist?');
  });

  test('at the daily limit says that the draft is kept', async () => {
    await saveUntilRefusal(429, { code: 'daily_post_limit' });

    expect(await screen.findByText(/limit of 10 posts a day/)).toBeOnTheScreen();
    expect(screen.getByText('Kept as a draft')).toBeOnTheScreen();
  });

  test('at the active limit leads to My posts', async () => {
    const app = await saveUntilRefusal(409, { code: 'active_post_limit' });

    await pressButton('My posts');

    expect(app.getPathname()).toBe('/my-posts');
  });
});

describe('an existing post', () => {
  test.each([
    ['en', 'Save'],
    ['es', 'Guardar'],
    ['zh', '保存'],
  ])(
    'keeps its untouched values when edited in %s from another city',
    async (language, saveLabel) => {
      const values = {
        rent: 1200.5,
        bedrooms: 0,
        district: 'Elmhurst',
        availableFrom: '2026-01-01',
        contactWhatsapp: '+4402079460000',
      };
      mockOwnPost({
        ...values,
        photos: [{ key: 'room.jpg', url: '/room.jpg', thumbnailUrl: '/room.jpg' }],
      });
      const app = await renderEditor('postId=post-1', { language, cityId: 'es-madrid' });

      await pressButton(saveLabel);

      await waitFor(() => expect(app.getPathname()).toBe('/posts/post-1'));
      expect(getLastBody('patch', '/posts/post-1')).toMatchObject({
        ...values,
        photos: ['room.jpg'],
      });
    }
  );

  test.each([{ ownerId: 'user-2' }, { status: 'removed' }])(
    'with %j has no form',
    async (overrides) => {
      mockOwnPost(overrides);

      await renderSignedIn('/editor?postId=post-1');

      expect(await screen.findByText('This post can’t be edited')).toBeOnTheScreen();
    }
  );
});

test('a link with an unknown category opens Home', async () => {
  const app = await renderSignedIn('/editor?category=event');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
