#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { PACKAGE_ROOT } from './package-root';
import { COMMAND, describeSettings, readSettings } from './settings';
import { StartupError } from './startup-error';

const HELP = `Usage: ${COMMAND} [--help] [--version]

Serves the vocabulary app and its API.

Settings, as environment variables:
${describeSettings()}`;

function readOptions() {
  try {
    const options = {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    } as const;
    return parseArgs({ options }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\nSee ${COMMAND} --help.`);
  }
}

async function main(): Promise<void> {
  const options = readOptions();
  if (options.help) {
    console.log(HELP);
    return;
  }
  if (options.version) {
    const manifest = JSON.parse(readFileSync(join(PACKAGE_ROOT, 'package.json'), 'utf8')) as {
      version: string;
    };
    console.log(manifest.version);
    return;
  }
  const settings = readSettings(process.env);
  // Imported late, so that help and a bad setting don't wait for the server's libraries.
  const { startServer } = await import('./server');
  const starting = startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: npm passes on the Ctrl-C that the terminal has already sent, and that must not cut the shutdown short.
    process.on(
      signal,
      () => void starting.then((server) => server.close()).then(() => process.exit(0), fail),
    );
  }
  console.log(`Ready at ${(await starting).url}`);
}

function fail(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

main().catch(fail);
