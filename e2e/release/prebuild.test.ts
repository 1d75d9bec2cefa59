import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { APP_DIRECTORY, OUTPUT_DIRECTORY, runExpo } from './support';

const PROJECT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'prebuild');

/** Generates the native projects in a copy of the app, because prebuild edits package.json. */
function runPrebuild(directory, environment = {}) {
  rmSync(directory, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'assets', 'native-locales', 'package.json']) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  runExpo(['prebuild', '--no-install'], { cwd: directory, environment });
}

function readOutput(relativePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

function findAll(text, pattern) {
  return new Set([...text.matchAll(pattern)].map((match) => match[1]));
}

before(() => runPrebuild(PROJECT_DIRECTORY));

void test('Android requests only the permissions in use', () => {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');

  const permissions = findAll(manifest, /permission\.(\w+)"(?![^>]*tools:node="remove")/g);

  // The camera needs WRITE_EXTERNAL_STORAGE on Android 9 and older.
  assert.deepEqual(
    permissions,
    new Set([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  );
});

for (const file of [
  'Info.plist',
  ...['en', 'es', 'zh-Hans', 'zh-Hant'].map(
    (locale) => `Supporting/${locale}.lproj/InfoPlist.strings`
  ),
]) {
  void test(`${file} explains exactly the permissions in use`, () => {
    const permissions = findAll(readOutput(`ios/Qiaolin/${file}`), /NS(\w+)UsageDescription/g);

    assert.deepEqual(
      permissions,
      new Set(['Camera', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'])
    );
  });
}

void test('iOS declares no background mode', () => {
  assert.doesNotMatch(readOutput('ios/Qiaolin/Info.plist'), /UIBackgroundModes/);
});

void test('iOS has the entitlement for Apple sign-in', () => {
  assert.match(
    readOutput('ios/Qiaolin/Qiaolin.entitlements'),
    /com\.apple\.developer\.applesignin/
  );
});

void test('a Chinese Android phone shows the Chinese name', () => {
  assert.match(readOutput('android/app/src/main/res/values-b+zh+Hans/strings.xml'), /侨邻/);
});

for (const [variable, expectedMessage] of Object.entries({
  API_URL: /API_URL/,
  SUPPORT_EMAIL: /SUPPORT_EMAIL/,
  GOOGLE_SERVICES_JSON: /google-services\.json/,
})) {
  void test(`a build without ${variable} is refused`, () => {
    assert.throws(
      () => runPrebuild(`${PROJECT_DIRECTORY}-refused`, { [variable]: undefined }),
      expectedMessage
    );
  });
}
