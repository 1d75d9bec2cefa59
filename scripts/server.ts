/** Runs the tools of the server's virtual environment. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/server');
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python'
);
export const SERVER_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: 'dev.settings', ...process.env };

/** Exits with one line that names the fix if the server's packages are missing. */
export function checkServerPackages(): void {
  const isInstalled =
    existsSync(PYTHON_PATH) &&
    spawnSync(PYTHON_PATH, ['-c', 'import corsheaders, django, uvicorn']).status === 0;
  if (!isInstalled) {
    console.error("The server's packages are missing. Run: poetry -C apps/server install");
    process.exit(1);
  }
}

/** Runs Python in the server's directory, and exits with its status if it fails. */
export function runPython(...pythonArguments: string[]): void {
  const { status } = spawnSync(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: SERVER_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
