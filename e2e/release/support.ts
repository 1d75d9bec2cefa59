import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');
export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../.data/release');

const RELEASE_ENVIRONMENT = {
  API_URL: 'https://api.example.com',
  SUPPORT_EMAIL: 'help@example.org',
  APPLE_TEAM_ID: 'ABCDE12345',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  GOOGLE_SERVICES_JSON: path.join(__dirname, 'fixtures/google-services.json'),
  GOOGLE_SERVICES_PLIST: path.join(__dirname, 'fixtures/GoogleService-Info.plist'),
};

/** Runs the Expo CLI with a complete release environment, and throws its output if it fails. */
export function runExpo(cliArguments: string[], { cwd = APP_DIRECTORY, environment = {} } = {}) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd,
      encoding: 'utf8',
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...RELEASE_ENVIRONMENT, ...environment },
    }
  );
  if (status !== 0) throw new Error(stdout + stderr);
}
