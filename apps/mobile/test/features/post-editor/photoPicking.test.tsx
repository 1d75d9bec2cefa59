import * as picker from '@test/support/imagePickerMock';
import { pressButton } from '@test/support/interactions';
import { mockApi } from '@test/support/mockApi';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getServices } from '@/services/registry';

import { buildPickerResult, PHOTO_URI, pickPhotos, readDraftFiles } from './photoSupport';
import { publishPost, renderEditor, renderSignedIn, typeText } from './support';

jest.mock('expo-image-manipulator', () => require('./imageManipulatorMock'));

const DENIED = { granted: false, canAskAgain: false };

beforeEach(() => {
  mockApi.onPost('/media').reply(201, { key: 'key-1' });
});

test.each([
  ['file:///4000x3000.heic', { width: 1600 }],
  ['file:///3000x4000.jpg', { height: 1600 }],
  ['file:///800x600.png', null],
])('%s becomes a JPEG of quality 0.8, resized to %j', async (sourceUri, resizeOptions) => {
  await renderEditor();

  await pickPhotos(1, sourceUri);

  await screen.findByText('Cover');
  expect(readDraftFiles()).toEqual([
    { sourceUri, resizeOptions, saveOptions: { format: 'jpeg', compress: 0.8 } },
  ]);
});

test('the library offers only the remaining photo count', async () => {
  await renderEditor();
  await pickPhotos(2);

  await pickPhotos(1);

  expect(picker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({ selectionLimit: 7 });
});

test('a post takes at most nine photos', async () => {
  await renderEditor();

  await pickPhotos(12);

  expect(await screen.findByText('9 / 9')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

test('an unreadable image does not stop the others', async () => {
  await renderEditor();
  picker.launchImageLibraryAsync.mockResolvedValue(
    buildPickerResult(['file:///damaged', PHOTO_URI])
  );

  await pressButton('Library');

  expect(
    await screen.findByText('We can’t read this photo. Choose another one.')
  ).toBeOnTheScreen();
  expect(screen.getByText('1 / 9')).toBeOnTheScreen();
});

test('a camera that fails to open says so', async () => {
  await renderEditor();
  picker.launchCameraAsync.mockRejectedValue(new Error('No activity handles the intent.'));

  await pressButton('Camera');

  expect(await screen.findByText('We couldn’t open the camera. Try again.')).toBeOnTheScreen();
});

test('a photo taken while Android killed the app reaches the reopened editor', async () => {
  await renderEditor();
  await typeText('Question', 'What is this plant?');
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await userEvent.press(screen.getByRole('button', { name: 'Camera' }));
  await screen.unmount();
  picker.getPendingResultAsync.mockResolvedValue(buildPickerResult([PHOTO_URI]));

  await renderSignedIn('/');

  await screen.findByText('Cover');
  expect(await publishPost()).toMatchObject({ title: 'What is this plant?', photos: ['key-1'] });
});

describe('a denied source', () => {
  beforeEach(() => {
    picker.getCameraPermissionsAsync.mockResolvedValue(DENIED);
  });

  test('leaves the other source available', async () => {
    await renderEditor();

    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Library' })).toBeOnTheScreen();
  });

  test('links to the settings', async () => {
    await renderEditor();

    await pressButton('Open Settings');

    expect(getServices().system.openSettings).toHaveBeenCalled();
  });

  test('returns once the user has allowed it in the settings', async () => {
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    await renderEditor();
    picker.getCameraPermissionsAsync.mockResolvedValue(picker.UNDETERMINED_PERMISSION);

    await act(() => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
  });

  test('does not block a post without photos, even if both are denied', async () => {
    picker.getMediaLibraryPermissionsAsync.mockResolvedValue(DENIED);
    await renderEditor();
    await typeText('Question', 'Any dentist?');

    expect((await publishPost()).photos).toEqual([]);
  });
});

test.each([
  ['removing the photo', ['Remove photo 1']],
  ['discarding the draft', ['Discard draft', 'Discard']],
  ['publishing', ['Save']],
])('%s deletes the draft file', async (_action, buttonNames) => {
  await renderEditor();
  await typeText('Question', 'What is this plant?');
  await pickPhotos(1);
  await screen.findByText('Cover');

  for (const name of buttonNames) await pressButton(name);

  await waitFor(() => expect(readDraftFiles()).toEqual([]));
});
