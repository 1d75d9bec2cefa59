import { defineConfig } from 'orval';

export default defineConfig({
  api: {
    input: 'apps/server/openapi.yaml',
    output: {
      client: 'axios-functions',
      mode: 'split',
      target: 'apps/mobile/src/api/generated/endpoints.ts',
      headers: true,
      urlEncodeParameters: true,
      override: {
        mutator: { path: 'apps/mobile/src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
