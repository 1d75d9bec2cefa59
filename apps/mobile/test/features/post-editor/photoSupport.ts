import * as picker from '@test/support/imagePickerMock';
import { pressButton } from '@test/support/interactions';
import { File } from 'expo-file-system';

import { files } from '@/services/files';

export const PHOTO_URI = 'file:///4000x3000.heic';

beforeEach(picker.resetImagePicker);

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
