import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';
import { light } from './src/styles/palette.json';

const VARIANTS = {
  development: { label: ' (Dev)', suffix: '.dev' },
  preview: { label: ' (Preview)', suffix: '.preview' },
  production: { label: '', suffix: '' },
};

const variant = Object.entries(VARIANTS).find(
  ([name]) => name === (process.env.APP_VARIANT ?? 'production'),
)?.[1];
if (!variant) {
  throw new Error(`APP_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`);
}

const appId = `${process.env.APP_ID ?? 'app.aivocabulary.learning'}${variant.suffix}`;

// The widget finds this group from its own bundle identifier, so the two must change together.
const appGroup = `group.${appId}`;

// The image picker would take the microphone away from the whole app if it were told `false`.
const microphonePermission = 'The microphone is used to score your pronunciation.';

const config: ExpoConfig = {
  name: `AI Vocabulary${variant.label}`,
  slug: 'ai-vocabulary-learning',
  version,
  scheme: `aivocabulary${variant.suffix}`,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: { 'com.apple.security.application-groups': [appGroup] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    allowBackup: false,
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: light.fill,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  extra: { apiBaseUrl: process.env.API_URL, appGroup },
  plugins: [
    // First, so that it has the last word: config plugins run in reverse order.
    './plugins/keep-data-on-device',
    'expo-router',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: light.fill }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used to photograph a word list.',
        photosPermission: 'Choose a photo of a word list to import.',
        microphonePermission,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission,
        speechRecognitionPermission: 'What you say is turned into text to score your pronunciation.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Your study plan is added to your calendar when you ask.',
        remindersPermission: 'Words that are due for review are added to your reminders.',
      },
    ],
    // Below 16.4 the module that hands the widget its figures is left out of the build, with no error.
    ['expo-build-properties', { ios: { deploymentTarget: '16.4' } }],
    '@bacons/apple-targets',
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Progress',
            label: 'Progress',
            description: 'Words due, your streak and words mastered.',
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // Android has no trigger for midnight, and this is its shortest period.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
};

export default config;
