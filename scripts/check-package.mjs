// Installs the packed tarball outside the checkout, and uses its command as an operator would.
import assert from 'node:assert/strict';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readJson } from './shell.mjs';

const { name, version } = readJson('package.json');
const home = mkdtempSync(join(tmpdir(), 'vocabulary-package-'));
process.on('exit', () => rmSync(home, { recursive: true }));

const npm = (args, cwd) => execFileSync('npm', args, { cwd, encoding: 'utf8' });
const [{ filename }] = JSON.parse(npm(['pack', '--json', '--pack-destination', home]));
writeFileSync(join(home, 'package.json'), '{}');
npm(['install', '--prefer-offline', '--no-audit', `./${filename}`], home);

const modules = join(home, 'node_modules');
assert.deepEqual(
  readdirSync(modules).filter((folder) => /^@?(expo|react|metro)(-|$)/.test(folder)),
  [],
);
assert.ok(['LICENSE', 'NOTICES.md'].every((file) => existsSync(join(modules, name, file))));

const command = join(modules, '.bin', name);
const options = (settings) => ({ cwd: home, env: { PATH: process.env.PATH, HOME: home, ...settings } });
function expectExit(args, settings, status, pattern) {
  const result = spawnSync(command, args, { ...options(settings), encoding: 'utf8', timeout: 60_000 });
  assert.match(status === 0 ? result.stdout : result.stderr, pattern);
  assert.equal(result.status, status);
  return result.stdout;
}
const help = expectExit(['--help'], {}, 0, /^Usage:/);
expectExit(['--version'], {}, 0, new RegExp(`^${version}\n$`));
expectExit(['--nonsense'], {}, 1, /--nonsense/);
expectExit([], { PORT: 'abc' }, 1, /^PORT must be/);

const server = spawn(command, { ...options({ PORT: '0' }), stdio: ['ignore', 'pipe', 'inherit'] });
process.prependListener('exit', () => server.kill('SIGKILL'));
const exited = once(server, 'exit');
const [url] = /http\S+/.exec(await Promise.race([once(server.stdout, 'data'), exited])) ?? [];
assert.ok(url, 'The server did not start.');

const page = await fetch(`${url}/lists`);
assert.match(page.headers.get('content-security-policy'), /default-src 'self'/);
assert.equal(page.headers.get('cache-control'), 'no-cache');
const script = await fetch(url + /\/_expo\/[^"]+\.js/.exec(await page.text())[0], { method: 'HEAD' });
assert.match(script.headers.get('content-encoding'), /^(br|gzip)$/);
assert.match(script.headers.get('cache-control'), /immutable/);

const text = async (path) => (await fetch(url + path)).text();
for (const [, file] of (await text('/service-worker.js')).matchAll(/url:"(\/[^"]+)"/g)) {
  assert.equal((await fetch(url + file, { method: 'HEAD' })).status, 200, file);
}
assert.match(await text('/notices.txt'), /WordNet[^]+## react-dom /);

const post = async (path, body) =>
  (await fetch(url + path, { method: 'POST', body: JSON.stringify(body) })).json();
const { words } = await post('/ai/enrich', { headwords: ['apple', 'aardwolf'] });
assert.deepEqual(
  words.map(({ source }) => source),
  ['library', 'dictionary'],
);
const image = readFileSync('server/test/photo/two-columns.png', 'base64');
assert.ok((await post('/ai/extract', { image })).words.includes('otter'));

expectExit([], { PORT: new URL(url).port }, 1, /already in use/);
server.kill('SIGTERM');
assert.deepEqual(await exited, [0, null]);
const [, dataFolder] = /DATA_DIR.*\((.+)\)/.exec(help);
assert.ok(dataFolder.startsWith(home));
// No lock is left behind.
assert.deepEqual(readdirSync(dataFolder), ['database']);
console.log('The packed command serves the whole app outside the checkout.');
