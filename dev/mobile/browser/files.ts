import type { Files } from '@/services/files';

const KEY_PREFIX = 'draftFile.';

/** Data URLs by file name. localStorage keeps those that fit its quota across reloads. */
const draftFiles = new Map(
  Object.entries<string>(globalThis.localStorage ?? {})
    .filter(([key]) => key.startsWith(KEY_PREFIX))
    .map(([key, dataUrl]) => [key.slice(KEY_PREFIX.length), dataUrl])
);

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(reader.result as string));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

export const files: Files = {
  createUploadPart: async ({ uri, name }) => {
    const blob = await fetchBlob(uri);
    return new File([blob], name, { type: blob.type });
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
  saveDraftFile: async (name, cacheUri) => {
    const dataUrl = await readDataUrl(await fetchBlob(cacheUri));
    draftFiles.set(name, dataUrl);
    try {
      localStorage.setItem(KEY_PREFIX + name, dataUrl);
    } catch {
      console.info(`${name} exceeds the quota of localStorage and will not survive a reload.`);
    }
  },
  getDraftFileUri: (name) => draftFiles.get(name) ?? 'data:,',
  listDraftFiles: () => [...draftFiles.keys()],
  deleteDraftFile: (name) => {
    draftFiles.delete(name);
    localStorage.removeItem(KEY_PREFIX + name);
  },
};
