import { File } from 'expo-file-system';
import type * as ImagePicker from 'expo-image-picker';

import { files } from '@/services/files';

import { pressButton } from './support';

export const PHOTO_URI = 'file:///4000x3000.heic';
export const UNDETERMINED = { granted: false, canAskAgain: true };

/** The functions of expo-image-picker, which the test file replaces through `jest.mock`. */
export const picker: Record<keyof typeof ImagePicker, jest.Mock> =
  jest.requireMock('expo-image-picker');

beforeEach(() => {
  picker.getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED);
  picker.getMediaLibraryPermissionsAsync.mockResolvedValue(UNDETERMINED);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

export function buildPickerResult(uris) {
  return { canceled: false, assets: uris.map((uri) => ({ uri })) };
}

export function pickPhotos(count, uri = PHOTO_URI) {
  picker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(Array(count).fill(uri)));
  return pressButton('Library');
}

export function readDraftFiles() {
  return files
    .listDraftFiles()
    .map((name) => JSON.parse(new File(files.getDraftFileUri(name)).textSync()));
}
