// Builds whatever is out of date in dist/. This is npm's `prepare`, which runs inside every install: it must never
// install anything itself.
import { existsSync, rmSync } from 'node:fs';

import { unlessCurrent } from './shell.mjs';

const SHARED = ['package.json', 'package-lock.json', 'core/src'];
const APP = [
  'src',
  'public',
  'offline',
  'assets',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'tailwind.config.js',
].map((path) => `mobile/${path}`);
const APP_SCRIPTS = ['scripts/build-web.mjs', 'scripts/build-offline.mjs', 'scripts/web-notices.mjs'];

async function buildServer() {
  const { build } = await import('esbuild');
  rmSync('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/photo/reader-process.ts'],
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
    alias: { '@vocab/core': './core/src' },
  });
}

if (existsSync('node_modules/esbuild')) {
  await unlessCurrent(
    'Building the browser app',
    [...SHARED, ...APP, ...APP_SCRIPTS, 'NOTICES.md'],
    'dist/.web-built',
    async () => (await import('./build-web.mjs')).buildWeb(),
  );
  await unlessCurrent(
    'Building the server',
    [...SHARED, 'server/src', 'scripts/build.mjs'],
    'dist/.server-built',
    buildServer,
  );
} else {
  console.error(
    'Nothing was built, since the development packages are not installed. `npm start` does both.',
  );
}
