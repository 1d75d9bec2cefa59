import { File, Paths } from 'expo-file-system';

import { files } from '@/services/files';

function createCacheFile(content) {
  const file = new File(Paths.cache, 'resized.jpg');
  file.write(content);
  return file;
}

afterEach(() => files.listDraftFiles().forEach(files.deleteDraftFile));

test('an upload part is the descriptor that React Native sends as a file', async () => {
  const file = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };

  expect(await files.createUploadPart(file)).toEqual(file);
});

test('a new install has no draft files', () => {
  expect(files.listDraftFiles()).toEqual([]);
});

test('saving a draft file moves it from the cache to the document directory', async () => {
  const cacheFile = createCacheFile('pixels');

  await files.saveDraftFile('photo.jpg', cacheFile.uri);

  expect(cacheFile.exists).toBe(false);
  expect(files.getDraftFileUri('photo.jpg')).toContain(Paths.document.uri);
  expect(await new File(files.getDraftFileUri('photo.jpg')).text()).toBe('pixels');
});

test('deleting a draft file leaves the others', async () => {
  await files.saveDraftFile('first.jpg', createCacheFile('first').uri);
  await files.saveDraftFile('second.jpg', createCacheFile('second').uri);

  files.deleteDraftFile('first.jpg');

  expect(files.listDraftFiles()).toEqual(['second.jpg']);
});

test('deleting a missing file does not throw', () => {
  expect(() => files.deleteDraftFile('missing.jpg')).not.toThrow();
});
