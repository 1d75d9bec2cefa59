import { Directory, File, Paths } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** A draft file is addressed by name, because iOS moves the app's directory on each update. */
export interface Files {
  /** Returns the value that FormData takes for the local file. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  deleteFile: (uri: string) => void;
  /** Moves a file out of the cache, which the system may empty at any time. */
  saveDraftFile: (name: string, cacheUri: string) => Promise<void>;
  getDraftFileUri: (name: string) => string;
  listDraftFiles: () => string[];
  deleteDraftFile: (name: string) => void;
}

function getDraftDirectory(): Directory {
  return new Directory(Paths.document, 'drafts');
}

function getDraftFileUri(name: string): string {
  return new File(getDraftDirectory(), name).uri;
}

function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

export const files: Files = {
  // React Native's FormData takes {uri, name, type} where the DOM types declare a Blob.
  createUploadPart: (file) => Promise.resolve(file as LocalFile & Blob),
  deleteFile,
  saveDraftFile: async (name, cacheUri) => {
    const directory = getDraftDirectory();
    directory.create({ idempotent: true });
    await new File(cacheUri).move(new File(directory, name));
  },
  getDraftFileUri,
  listDraftFiles: () => {
    const directory = getDraftDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
  deleteDraftFile: (name) => deleteFile(getDraftFileUri(name)),
};
