import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readJson } from './shell.mjs';

const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const LICENCE_FILE = /^(licen[cs]e|notice|copying)/i;
/** These write the stylesheet, so no script names them. */
const STYLE_PACKAGES = ['node_modules/tailwindcss', 'node_modules/nativewind'];

function noticeOf(folder) {
  const { name, version, license } = readJson(join(folder, 'package.json'));
  const texts = readdirSync(folder)
    .filter((file) => LICENCE_FILE.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8').trim());
  return [
    `## ${name} ${version} (${license})`,
    // The MPL asks that users be told where the source is.
    `Source: https://www.npmjs.com/package/${name}/v/${version}`,
    ...(texts.length > 0 ? texts : ['This package has no licence file. See "Libraries" above.']),
  ].join('\n\n');
}

/** NOTICES.md, then the licence of every package that one of these source files belongs to. */
export function noticesFor(sources) {
  const folders = sources.flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? []);
  const notices = [...new Set([...folders, ...STYLE_PACKAGES])].map(noticeOf).sort();
  return `${[readFileSync('NOTICES.md', 'utf8'), '# Packages in the browser app', ...notices].join('\n\n')}\n`;
}
