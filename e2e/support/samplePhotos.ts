import { createReadStream } from 'node:fs';
import path from 'node:path';

import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from './environment';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../../apps/server/dev/seed/photos');

/** Uploads the seed's pictures of the given names as `login`, and returns their keys. */
export function uploadSamplePhotos(request: APIRequestContext, login, names: string[]) {
  return Promise.all(
    names.map(async (name) => {
      const response = await request.post(`${API_URL}/media`, {
        headers: { Authorization: `Bearer ${login.token}` },
        multipart: { file: createReadStream(path.join(PHOTO_DIRECTORY, `${name}.jpg`)) },
      });
      await expect(response).toBeOK();
      return (await response.json()).key;
    })
  );
}
