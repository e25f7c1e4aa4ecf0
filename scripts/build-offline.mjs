import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { build } from 'esbuild';

import { filesUnder } from './shell.mjs';

const HASH_IN_NAME = /[.-][0-9a-f]{32}[.@]/;

async function bundle(entry, options) {
  const { metafile } = await build({
    entryPoints: [`mobile/offline/${entry}`],
    bundle: true,
    minify: true,
    metafile: true,
    target: 'es2020',
    ...options,
  });
  return metafile;
}

/** With no revision, Workbox takes a file from the browser's own cache, so a first visit downloads it only once. */
function precacheEntry(root, file) {
  const url = `/${relative(root, file).replaceAll(sep, '/')}`;
  const revision = HASH_IN_NAME.test(url)
    ? null
    : createHash('sha256').update(readFileSync(file)).digest('hex');
  return { url, revision };
}

/** Makes the export in `root` work with no server. Returns the source files of the code that it adds. */
export async function addServiceWorker(root) {
  const registration = await bundle('register.js', { outfile: join(root, 'register.js') });
  const page = join(root, 'index.html');
  const tag = '<script src="/register.js" async fetchpriority="low"></script>';
  writeFileSync(page, readFileSync(page, 'utf8').replace('</body>', `${tag}</body>`));

  const worker = await bundle('service-worker.js', {
    outfile: join(root, 'service-worker.js'),
    define: {
      'self.RELEASE_FILES': JSON.stringify(filesUnder(root).map((file) => precacheEntry(root, file))),
    },
  });
  return [registration, worker].flatMap(({ inputs }) => Object.keys(inputs));
}
