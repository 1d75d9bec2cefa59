/** Prepares the development database, then runs the API and Expo until either one stops. */
import { spawn } from 'node:child_process';
import path from 'node:path';

import {
  checkServerPackages,
  PYTHON_PATH,
  REPOSITORY_ROOT,
  runPython,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from './server';

checkServerPackages();
runPython('manage.py', 'prepare_database');
runPython('manage.py', 'seed');

// The API listens on every interface, so that a phone on the same network reaches it.
const api = spawn(
  PYTHON_PATH,
  [
    '-u',
    '-m',
    'uvicorn',
    'config.asgi:application',
    '--host=0.0.0.0',
    '--port=8000',
    '--reload',
    '--lifespan=off',
    '--no-access-log',
  ],
  { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT, stdio: ['ignore', 'inherit', 'inherit'] }
);
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', ...process.argv.slice(2)],
  {
    cwd: path.join(REPOSITORY_ROOT, 'dev/mobile'),
    env: { EXPO_OFFLINE: '1', ...process.env },
    stdio: 'inherit',
  }
);

function stopChildren(): void {
  api.kill();
  expo.kill();
}

for (const child of [api, expo]) {
  child.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
}
process.on('SIGINT', stopChildren);
process.on('SIGTERM', stopChildren);
