import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, OUTPUT_DIRECTORY, WEB_PORT, WEB_URL } from './e2e/support/environment';
import { PYTHON_PATH, SERVER_DIRECTORY } from './scripts/server';

const WEB_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');

/** CHROMIUM_PATH, or Chromium on PATH. Without either, Playwright uses its own download. */
function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name))
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

const apiServer = {
  command: `"${PYTHON_PATH}" manage.py prepare_database --reset && "${PYTHON_PATH}" manage.py seed && "${PYTHON_PATH}" -m uvicorn config.asgi:application --port ${API_PORT} --lifespan off --log-level warning --timeout-keep-alive 120`,
  cwd: SERVER_DIRECTORY,
  env: {
    DJANGO_SETTINGS_MODULE: 'test.e2e_server.settings',
    E2E_API_PORT: String(API_PORT),
    PUBLIC_URL: API_URL,
    CHAT_BASE_URL: '',
    TRANSCRIPTION_BASE_URL: '',
  },
  url: `${API_URL}/health`,
  timeout: 180_000,
};

const webServer = {
  command: `expo export --platform web --dev --no-minify --output-dir "${WEB_EXPORT_DIRECTORY}" && sirv "${WEB_EXPORT_DIRECTORY}" --single --quiet --port ${WEB_PORT}`,
  cwd: 'dev/mobile',
  env: { EXPO_OFFLINE: '1' },
  url: WEB_URL,
  // E2E_WEB_URL names a running Metro server, which saves the export while developing a test.
  reuseExistingServer: Boolean(process.env.E2E_WEB_URL),
  timeout: 600_000,
};

function createGalleryProject(language: string, colorScheme: 'light' | 'dark', width = 390) {
  return {
    name: `gallery-${language}-${colorScheme}-${width}`,
    testDir: 'e2e/gallery',
    use: {
      locale: language,
      colorScheme,
      deviceScaleFactor: 2,
      viewport: { width, height: width === 390 ? 844 : 640 },
    },
  };
}

export default defineConfig({
  outputDir: path.join(OUTPUT_DIRECTORY, 'results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  webServer: [apiServer, webServer],
  use: {
    baseURL: WEB_URL,
    locale: 'en',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${path.join(__dirname, 'e2e/fixtures/speech.wav')}`,
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...['zh', 'en', 'es'].flatMap((language) => [
      createGalleryProject(language, 'light'),
      createGalleryProject(language, 'dark'),
    ]),
    createGalleryProject('es', 'light', 320),
  ],
});
