import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = 'dist/phone';
const MAX_BYTECODE_BYTES = 3_200_000;
/** Four weights of Onest, and the icon font. */
const FONT_COUNT = 5;
const FORBIDDEN_SOURCE =
  /^\/?(dev|test|e2e)\/|\.test\.tsx?$|\/react-native-(reanimated|worklets|web)\//;

/**
 * @param {string} relativePath
 * @returns {object}
 */
function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));

  assert.ok(
    sources.some((source) => /^\/?App\.tsx$/.test(source)),
    `${platform} source map lacks App.tsx`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, FONT_COUNT);
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${platform} bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${FONT_COUNT} fonts, no development code`,
  );
}
