// These scripts run on a fresh clone, before anything is installed, so they use Node alone.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

export function run(command, cwd = '.', stdout = 'inherit') {
  const env = { ...process.env, ...EXPO_ENV };
  const { status } = spawnSync(command, { cwd, env, shell: true, stdio: ['inherit', stdout, 'inherit'] });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

export function filesUnder(path) {
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs a step unless its inputs are as they were when it last finished. */
export async function unlessCurrent(title, inputs, stampFile, step) {
  const hash = createHash('sha256');
  inputs.flatMap(filesUnder).forEach((file) => hash.update(file).update(readFileSync(file)));
  const digest = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) {
    return;
  }
  console.error(`\n== ${title}`);
  rmSync(stampFile, { force: true });
  await step();
  writeFileSync(stampFile, digest);
}
