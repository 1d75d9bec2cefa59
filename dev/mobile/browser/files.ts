import type { Files } from '@/services/files';

export const files: Files = {
  createUploadPart: async ({ uri, name }) => {
    const blob = await (await fetch(uri)).blob();
    return new File([blob], name, { type: blob.type });
  },
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};
