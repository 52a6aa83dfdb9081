/** Generates the Xcode project in a temporary directory and checks what iOS will read from it. */
import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

const PHOTO_PERMISSION_KEY = 'NSPhotoLibraryAddUsageDescription';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'hessa-ios-project-'));

function readProjectFile(fileName: string): string {
  return readFileSync(path.join(projectDirectory, 'ios', 'Hessa', fileName), 'utf8');
}

function readPlist(fileName: string): Record<string, unknown> {
  return plist.parse(readProjectFile(fileName));
}

before(() => {
  // Prebuild rewrites package.json, so it runs on a copy.
  for (const name of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--platform', 'ios', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('adding photos is the only permission with a usage description', () => {
  const keys = Object.keys(readPlist('Info.plist'));

  const permissionKeys = keys.filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(permissionKeys, [PHOTO_PERMISSION_KEY]);
});

test('the app may probe for WhatsApp', () => {
  assert.deepEqual(readPlist('Info.plist').LSApplicationQueriesSchemes, ['whatsapp']);
});

test('the app declares English and Arabic', () => {
  assert.deepEqual(readPlist('Info.plist').CFBundleLocalizations, ['en', 'ar']);
});

test('the app follows the system appearance', () => {
  assert.equal(readPlist('Info.plist').UIUserInterfaceStyle, 'Automatic');
});

test('no key overrides the layout direction that the user chose', () => {
  assert.doesNotMatch(readProjectFile('Info.plist'), /ExpoLocalization_\w+RTL/);
});

for (const [language, script] of Object.entries({ en: 'Latin', ar: 'Arabic' })) {
  for (const key of ['CFBundleDisplayName', PHOTO_PERMISSION_KEY]) {
    test(`${key} has a value in language ${language}`, () => {
      const strings = readProjectFile(`Supporting/${language}.lproj/InfoPlist.strings`);

      assert.match(strings, new RegExp(`${key}"? = "\\p{Script=${script}}`, 'u'));
    });
  }
}

test('the app has the push entitlement', () => {
  assert.ok(readPlist('Hessa.entitlements')['aps-environment']);
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});
