import { onlineManager } from '@tanstack/react-query';
import { advanceTime, pressButton } from '@test/support/interactions';
import { getRequests, mockApi } from '@test/support/mockApi';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pickPhotos } from './photoSupport';
import { getLastBody, publishPost, renderEditor, typeText } from './support';

jest.mock('expo-image-manipulator', () => require('./imageManipulatorMock'));

/** Each upload request in order, with the function that answers it. */
let uploads = [];

async function renderWithPhotos(count) {
  uploads = [];
  mockApi
    .onPost('/media')
    .reply((request) => new Promise((respond) => uploads.push({ request, respond })));
  await renderEditor();
  await typeText('Question', 'What is this plant?');
  await pickPhotos(count);
  await screen.findByLabelText(`Uploading photo ${count}`);
}

async function answerUpload(index, status = 201) {
  await waitFor(() => expect(uploads[index]).toBeDefined());
  uploads[index].respond([status, { key: `key-${index}` }]);
  await advanceTime(0);
}

function pressRetry() {
  return userEvent.press(screen.getByRole('button', { name: 'Retry photo 1' }));
}

test('a photo shows its upload progress', async () => {
  await renderWithPhotos(1);

  await act(() => uploads[0].request.onUploadProgress({ progress: 0.64 }));

  expect(screen.getByText('64%')).toBeOnTheScreen();
});

test('three photos upload at a time', async () => {
  await renderWithPhotos(5);
  expect(uploads).toHaveLength(3);

  await answerUpload(0);

  expect(uploads).toHaveLength(4);
});

test('Save waits for the uploads and keeps the picked order', async () => {
  await renderWithPhotos(2);

  await pressButton('Save');
  await answerUpload(1);
  await answerUpload(0);

  await screen.findByText('Your post is live');
  expect(getLastBody('post', '/posts').photos).toEqual(['key-0', 'key-1']);
});

test('an upload that fails after Save stops the post', async () => {
  await renderWithPhotos(1);

  await pressButton('Save');
  await answerUpload(0, 503);

  expect(screen.getByText('Retry or remove the failed photo to save.')).toBeOnTheScreen();
  expect(getRequests('post', '/posts')).toEqual([]);
});

test('the chosen cover comes first', async () => {
  await renderWithPhotos(2);
  await answerUpload(0);
  await answerUpload(1);

  await pressButton('Use photo 2 as the cover');

  expect((await publishPost()).photos).toEqual(['key-1', 'key-0']);
});

test('a failed photo blocks Save until it is removed', async () => {
  await renderWithPhotos(1);
  await answerUpload(0, 503);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await pressButton('Remove photo 1');

  expect((await publishPost()).photos).toEqual([]);
});

test('removing a photo aborts its upload', async () => {
  await renderWithPhotos(1);

  await pressButton('Remove photo 1');

  expect(uploads[0].request.signal.aborted).toBe(true);
});

test('a failed photo uploads by itself after a reconnection', async () => {
  await renderWithPhotos(1);
  await answerUpload(0, 503);

  await act(() => onlineManager.setOnline(false));
  await act(() => onlineManager.setOnline(true));
  await answerUpload(1);

  expect((await publishPost()).photos).toEqual(['key-1']);
});

test('a photo whose key the server has purged is uploaded again', async () => {
  mockApi
    .onPost('/posts')
    .replyOnce(400, { code: 'validation_failed', fields: { photos: ['unknown_photo'] } });
  await renderWithPhotos(1);
  await answerUpload(0);

  await pressButton('Save');
  await answerUpload(1);

  await screen.findByText('Your post is live');
  expect(getLastBody('post', '/posts').photos).toEqual(['key-1']);
});

test('a restart uploads only the photo that had not finished', async () => {
  await renderWithPhotos(2);
  await answerUpload(0);
  await screen.unmount();

  await renderEditor();
  await answerUpload(2);

  expect((await publishPost()).photos).toEqual(['key-0', 'key-2']);
});

describe('a slow upload', () => {
  test('offers Retry at 10 s and runs for 60 s', async () => {
    await renderWithPhotos(1);

    await advanceTime(10_000);

    expect(screen.getByRole('button', { name: 'Retry photo 1' })).toBeOnTheScreen();
    expect(uploads[0].request).toMatchObject({ timeout: 60_000, signal: { aborted: false } });
  });

  test('counts if it succeeds before its retry', async () => {
    await renderWithPhotos(1);
    await advanceTime(10_000);
    await pressRetry();

    await answerUpload(0);

    expect(uploads[1].request.signal.aborted).toBe(true);
    expect((await publishPost()).photos).toEqual(['key-0']);
  });

  test('does not fail the photo while its retry runs', async () => {
    await renderWithPhotos(1);
    await advanceTime(10_000);
    await pressRetry();

    await answerUpload(0, 503);

    expect(screen.getByLabelText('Uploading photo 1')).toBeOnTheScreen();
  });

  test('can be retried beside a waiting Save', async () => {
    await renderWithPhotos(1);
    await pressButton('Save');
    await screen.findByText('Uploading your photos…');
    await advanceTime(10_000);

    await fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1));
    await answerUpload(1);

    expect(await screen.findByText('Your post is live')).toBeOnTheScreen();
  });
});
