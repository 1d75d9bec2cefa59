import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getServices } from '@/services/registry';

import type { DraftPhoto } from '../draftPhotos';

const MAX_EDGE_LENGTH = 1600;
const JPEG_QUALITY = 0.8;

/** Returns the URI of a JPEG in the cache. A small image is converted but not enlarged. */
async function resizeImage(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The decoded size is upright. The size that the picker reports can be 0 or ignore the rotation.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_EDGE_LENGTH) {
      image.release();
      context.resize(width >= height ? { width: MAX_EDGE_LENGTH } : { height: MAX_EDGE_LENGTH });
      image = await context.renderAsync();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A decoded camera photo takes about 50 MB, too much to leave to the garbage collector.
    image.release();
    context.release();
  }
}

/** Resizes a picked image and stores it as a draft file. */
export async function importPhoto(sourceUri: string): Promise<DraftPhoto> {
  const fileName = `${randomUUID()}.jpg`;
  await getServices().files.saveDraftFile(fileName, await resizeImage(sourceUri));
  return { id: fileName, key: null, publishedUrl: null };
}
