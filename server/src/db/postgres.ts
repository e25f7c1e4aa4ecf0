import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';

import { logFailure } from '../log-failure';
import { StartupError } from '../startup-error';
import type { OpenDatabase } from './database';

export async function openPostgres(url: string): Promise<OpenDatabase> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // An unheard error would end the process when PostgreSQL restarts. The pool listens only while a client is idle.
  pool.on('connect', (client) => client.on('error', (error) => logFailure('A database connection', error)));
  pool.on('error', () => {});
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Can't connect to DATABASE_URL: ${message || code}`);
  }
  return { db: drizzle(pool), close: () => pool.end() };
}
