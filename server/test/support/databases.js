import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import pg from 'pg';

/** A PostgreSQL in which tests may make and drop databases of their own. CI sets it. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Each of these makes an empty database, and gives the server's settings for it. */
export async function newPostgres() {
  const name = `vocabulary_test_${randomUUID().slice(0, 8)}`;
  await administer(`CREATE DATABASE ${name}`);
  return {
    settings: { DATABASE_URL: Object.assign(new URL(TEST_DATABASE_URL), { pathname: `/${name}` }).href },
    drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

export async function newEmbedded() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'vocabulary-'));
  return { settings: { DATA_DIR }, drop: async () => rmSync(DATA_DIR, { recursive: true }) };
}

export const DATABASES = [
  { name: 'PGlite', create: newEmbedded, missing: false },
  { name: 'PostgreSQL', create: newPostgres, missing: !TEST_DATABASE_URL },
];
