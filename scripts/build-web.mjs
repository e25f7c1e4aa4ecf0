import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { addServiceWorker } from './build-offline.mjs';
import { filesUnder, readJson, run } from './shell.mjs';
import { noticesFor } from './web-notices.mjs';

const ROOT = 'dist/web';

const filesNamed = (pattern) => filesUnder(ROOT).filter((file) => pattern.test(file));

/** The source maps are made only to learn what the bundles hold. They are too large to ship. */
function takeSourcesFromMaps() {
  const maps = filesNamed(/\.map$/);
  const sources = maps.flatMap((map) => readJson(map).sources);
  maps.forEach((map) => rmSync(map));
  for (const script of filesNamed(/\.js$/)) {
    writeFileSync(script, readFileSync(script, 'utf8').replace(/^\/\/# sourceMappingURL=.*$/m, ''));
  }
  return sources;
}

function compress(file) {
  const bytes = readFileSync(file);
  writeFileSync(`${file}.gz`, gzipSync(bytes));
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }));
}

export async function buildWeb() {
  run(`npx expo export --platform web --source-maps --output-dir ../${ROOT}`, 'mobile', process.stderr);
  rmSync(`${ROOT}/metadata.json`);
  const appSources = takeSourcesFromMaps();
  const workerSources = await addServiceWorker(ROOT);
  writeFileSync(`${ROOT}/notices.txt`, noticesFor([...appSources, ...workerSources]));
  filesNamed(/\.(js|css|html|wasm|ttf|txt)$/).forEach(compress);
}
