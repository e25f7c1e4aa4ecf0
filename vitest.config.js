import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

const path = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const timeouts = { testTimeout: 120_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['{core,server}/test/**/*.test.ts'], ...timeouts } },
      {
        // The app's services run in Node, several copies at once, against the real server.
        test: { name: 'devices', include: ['integration/**/*.test.js'], ...timeouts },
        resolve: {
          alias: [
            { find: /^expo-(sqlite|secure-store)$/, replacement: path('mobile/test/fakes/$1.js') },
            {
              find: /^(expo-constants|expo-crypto|@\/device\/(clock|files)|\.\/mirrors)$/,
              replacement: path('integration/handset.js'),
            },
            { find: /^@\//, replacement: path('mobile/src/') },
          ],
        },
      },
    ],
  },
});
