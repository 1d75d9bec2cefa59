// Replaces expo-image-manipulator. A source URI names its size, as in file:///4000x3000.heic.
import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg' };

/** Its saved file holds, as JSON, the source and the operations that produced it. */
class FakeContext {
  resizeOptions = null;

  constructor(readonly sourceUri) {}

  resize(options) {
    this.resizeOptions = options;
  }

  async renderAsync() {
    const size = /(\d+)x(\d+)/.exec(this.sourceUri);
    if (!size) throw new Error(`Cannot decode ${this.sourceUri}.`);
    const { sourceUri, resizeOptions } = this;
    return {
      width: Number(size[1]),
      height: Number(size[2]),
      saveAsync: async (saveOptions) => {
        const file = new File(Paths.cache, randomUUID());
        file.write(JSON.stringify({ sourceUri, resizeOptions, saveOptions }));
        return { uri: file.uri };
      },
      release: () => {},
    };
  }

  release() {}
}

export const ImageManipulator = { manipulate: (sourceUri) => new FakeContext(sourceUri) };
