const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ALSO_COMPILED = ['victory', '@bacons', '@exodus/bytes', 'n2words'];

const project = (platform, folders) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: folders.map((folder) => `<rootDir>/test/${folder}`),
  setupFilesAfterEnv: ['<rootDir>/test/support/set-up.js'],
  // Each look-up of a global crosses the sandbox, which dominates the long simulations.
  sandboxInjectedGlobals: ['Object', 'Array', 'Symbol', 'Promise', 'JSON', 'Math', 'Number', 'String'],
  fakeTimers: { doNotFake: ['queueMicrotask', 'nextTick'] },
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/fakes/stylesheet.js',
    '^expo-sqlite$': '<rootDir>/test/fakes/sqlite.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@vocab/core/(.*)$': '<rootDir>/../core/src/$1',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_COMPILED.join('|')}|`),
  ),
});

// The services have no platform code, so one preset is enough for them.
module.exports = {
  testTimeout: 300_000,
  projects: [
    project('ios', ['screens', 'reminders', 'services']),
    project('android', ['screens', 'reminders']),
  ],
};
