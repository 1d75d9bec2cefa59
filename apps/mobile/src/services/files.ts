import { File } from 'expo-file-system';

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface Files {
  /** Returns the value that FormData takes for the local file. */
  createUploadPart: (file: LocalFile) => Promise<Blob>;
  deleteFile: (uri: string) => void;
}

export const files: Files = {
  // React Native's FormData takes {uri, name, type} where the DOM types declare a Blob.
  createUploadPart: (file) => Promise.resolve(file as LocalFile & Blob),
  deleteFile: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
