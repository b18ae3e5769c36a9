import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo.mjs';

const PROJECT_FILES = ['app.json', 'package.json', 'assets', 'plugins'];
const RELEASE_PERMISSIONS = ['SCHEDULE_EXACT_ALARM', 'VIBRATE'];
/** Libraries declare these too, so leaving them out is not enough: each must be removed. */
const REMOVED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/**
 * @param {string} manifest
 * @returns {{ requested: string[], removed: string[] }}
 */
function parsePermissions(manifest) {
  const permissions = { requested: [], removed: [] };
  for (const [element, name] of manifest.matchAll(
    /<uses-permission android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g,
  )) {
    permissions[element.includes('tools:node="remove"') ? 'removed' : 'requested'].push(name);
  }
  return permissions;
}

/** @param {(relativePath: string) => string} readProjectFile */
function checkAndroidProject(readProjectFile) {
  const mainManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const releaseManifest = readProjectFile('android/app/src/release/AndroidManifest.xml');
  const { requested, removed } = parsePermissions(mainManifest + releaseManifest);

  assert.deepEqual(requested.filter((name) => !removed.includes(name)).sort(), RELEASE_PERMISSIONS);
  assert.deepEqual(
    REMOVED_PERMISSIONS.filter((name) => !removed.includes(name)),
    [],
  );
  assert.ok(
    parsePermissions(mainManifest).requested.includes('INTERNET'),
    'Debug builds lack INTERNET, which Metro needs',
  );
  assert.match(mainManifest, /android:allowBackup="false"/);
}

/** @param {(relativePath: string) => string} readProjectFile */
function checkIosProject(readProjectFile) {
  assert.doesNotMatch(readProjectFile('ios/Broodbook/Broodbook.entitlements'), /<key>/);
  assert.doesNotMatch(
    readProjectFile('ios/Broodbook/Info.plist'),
    /UIBackgroundModes|UsageDescription/,
  );
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'broodbook-native-'));
try {
  for (const name of PROJECT_FILES)
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', projectDirectory, '--no-install']);

  const readProjectFile = (relativePath) =>
    readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  checkAndroidProject(readProjectFile);
  checkIosProject(readProjectFile);
  console.log(
    'Native projects: no network, storage or overlay permission, cloud backup or push entitlement',
  );
} finally {
  rmSync(projectDirectory, { recursive: true });
}
