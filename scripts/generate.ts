/** Writes openapi.yaml, the app's API client and its bundled data. `--check` fails on a change. */
import { execSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkServerPackages, REPOSITORY_ROOT, runPython, SERVER_DIRECTORY } from './server';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile/src/api/generated');
const BUNDLED_DATA_PATHS = ['qiaolin/cities/cities.json', 'qiaolin/public_pages/policies.json'];

function readGeneratedFiles(): string {
  const outputPaths = readdirSync(OUTPUT_DIRECTORY).map((name) =>
    path.join(OUTPUT_DIRECTORY, name)
  );
  return [SCHEMA_PATH, ...outputPaths].map((filePath) => readFileSync(filePath, 'utf8')).join('');
}

checkServerPackages();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const previousContent = readGeneratedFiles();

runPython('manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', SCHEMA_PATH);
execSync('orval', { cwd: REPOSITORY_ROOT, stdio: 'inherit' });
for (const dataPath of BUNDLED_DATA_PATHS) {
  const data: unknown = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, dataPath), 'utf8'));
  writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(dataPath)), `${JSON.stringify(data)}\n`);
}

if (process.argv.includes('--check') && readGeneratedFiles() !== previousContent) {
  console.error('The generated files were stale and are now rewritten. Commit them.');
  process.exit(1);
}
