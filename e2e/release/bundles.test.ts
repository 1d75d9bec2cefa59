import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';

import { OUTPUT_DIRECTORY, runExpo } from './support';

const MAX_BUNDLE_BYTES = 7_500_000;
const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'export');

function getBundlePath(platform) {
  const metadata = JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function readSourcePaths(platform) {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

before(() => runExpo(['export', '--source-maps', '--output-dir', EXPORT_DIRECTORY]));

for (const platform of ['ios', 'android']) {
  void test(`the ${platform} bundle is within its size limit`, (context) => {
    const { size } = statSync(getBundlePath(platform));

    context.diagnostic(`${size} bytes`);
    assert.ok(size <= MAX_BUNDLE_BYTES, `${size} bytes exceed ${MAX_BUNDLE_BYTES}`);
  });

  void test(`the ${platform} bundle holds no development code`, () => {
    const developmentPaths = readSourcePaths(platform).filter((sourcePath) =>
      /dev\/mobile|dev-mobile|mobile\/test\/|react-native-web\//.test(sourcePath)
    );

    assert.deepEqual(developmentPaths, []);
  });

  void test(`the ${platform} bundle holds Crashlytics`, () => {
    assert.ok(
      readSourcePaths(platform).some((sourcePath) =>
        sourcePath.includes('@react-native-firebase/crashlytics')
      )
    );
  });
}
