// Bundles and prebuilds both phone apps, and checks what they ask of the phone. Needs no native toolchain.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { filesUnder, run } from './shell.mjs';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`npx expo export --platform ios --platform android ${bytecode} --output-dir ../dist/native`, 'mobile');
run('npx expo prebuild --clean --no-install', 'mobile');

const iosFile = (ending) =>
  readFileSync(
    filesUnder('mobile/ios').find((file) => file.endsWith(ending)),
    'utf8',
  );
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

assert.deepEqual(matches(iosFile('/Info.plist'), /<key>NS(\w+)UsageDescription</g), [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  // The development client adds this, and takes it out of release builds.
  'LocalNetwork',
  'PhotoLibrary',
  'Reminders',
  'RemindersFullAccess',
]);
assert.deepEqual(matches(iosFile('.entitlements'), /<key>(.+?)</g), []);
assert.match(iosFile('AppDelegate.swift'), /isExcludedFromBackup = true/);

const manifest = readFileSync('mobile/android/app/src/main/AndroidManifest.xml', 'utf8');
assert.deepEqual(
  matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ['INTERNET', 'READ_CALENDAR', 'VIBRATE', 'WRITE_CALENDAR'],
);
assert.match(manifest, /android:allowBackup="false"/);
console.log('The phone projects ask for what is expected, and keep their data out of cloud backups.');
