import * as z from 'zod';

import { getServices } from '@/services/registry';

export const MAX_PHOTO_COUNT = 9;

export const draftPhotoSchema = z.object({
  /** The name of the draft file, or the key of a photo that is already published. */
  id: z.string(),
  /** The server's object key. Null until the upload succeeds. */
  key: z.string().nullable(),
  /** Set for a photo that is already published, which has no draft file. */
  publishedUrl: z.string().nullable(),
});

export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function getPhotoUri(photo: DraftPhoto): string {
  return photo.publishedUrl ?? getServices().files.getDraftFileUri(photo.id);
}

/** Deletes the files of all draft photos except `retainedPhotos`. */
export function clearDraftPhotos(retainedPhotos: DraftPhoto[] = []): void {
  const { files } = getServices();
  const retainedNames = new Set(retainedPhotos.map((photo) => photo.id));
  for (const name of files.listDraftFiles()) {
    if (!retainedNames.has(name)) files.deleteDraftFile(name);
  }
}
