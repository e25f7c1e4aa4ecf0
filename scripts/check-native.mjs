// Bundles and prebuilds both phone apps, and checks what they ask of the phone. Needs no native toolchain.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { filesUnder, run } from './shell.mjs';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
run(`npx expo export --platform ios --platform android ${bytecode} --output-dir ../dist/native`, 'mobile');
run('npx expo prebuild --clean --no-install', 'mobile');

const APP_ID = 'app.aivocabulary.learning';

const iosFiles = (ending) =>
  filesUnder('mobile/ios')
    .filter((file) => file.endsWith(ending))
    .map((file) => readFileSync(file, 'utf8'));
const iosFile = (ending) => iosFiles(ending)[0];
const androidFile = (path) => readFileSync(`mobile/android/app/src/main/${path}`, 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

// Face ID is absent: expo-secure-store would ask for it, and the app never uses it.
assert.deepEqual(matches(iosFile('/Info.plist'), /<key>NS(\w+)UsageDescription</g), [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  // The development client adds this, and takes it out of release builds.
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
  'Reminders',
  'RemindersFullAccess',
  'SpeechRecognition',
]);
assert.match(iosFile('AppDelegate.swift'), /isExcludedFromBackup = true/);

const appGroupOnly = ['com.apple.security.application-groups', `group.${APP_ID}`];
assert.deepEqual(
  iosFiles('.entitlements').map((text) => matches(text, /<(?:key|string)>(.+?)</g)),
  [appGroupOnly, appGroupOnly],
  'The app and the widget each have the app group, and no other entitlement.',
);
const project = iosFile('project.pbxproj');
const buildSetting = (name) => [...new Set(matches(project, new RegExp(`${name} = "?([^";]+)`, 'g')))];
assert.deepEqual(buildSetting('PRODUCT_BUNDLE_IDENTIFIER'), [APP_ID, `${APP_ID}.widget`]);
assert.equal(buildSetting('CODE_SIGN_ENTITLEMENTS').length, 2);
// CocoaPods silently leaves out a module that needs a newer iOS than the app does.
const podspec = readFileSync('node_modules/@bacons/apple-targets/ios/ExtensionStorage.podspec', 'utf8');
assert.deepEqual(
  [JSON.parse(iosFile('Podfile.properties.json'))['ios.deploymentTarget']],
  matches(podspec, /:ios, '([\d.]+)'/g),
);

const manifest = androidFile('AndroidManifest.xml');
assert.deepEqual(
  matches(manifest, /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ['INTERNET', 'READ_CALENDAR', 'RECORD_AUDIO', 'VIBRATE', 'WRITE_CALENDAR'],
);
assert.match(manifest, /android:allowBackup="false"/);
assert.doesNotMatch(manifest, /secure_store/, 'expo-secure-store adds no backup rules of its own.');
assert.deepEqual(matches(manifest, /<receiver android:name="([\w.]+)"/g), ['.widget.Progress']);
assert.match(androidFile('res/xml/widgetprovider_progress.xml'), /updatePeriodMillis="1800000"/);
console.log(
  'The phone projects ask for what is expected, hold their widgets and keep their data out of cloud backups.',
);
