import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import { getRequestListener } from '@hono/node-server';

import { openDatabase } from './db/database';
import { acceptFirst } from './http/accept-first';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

interface RunningServer {
  url: string;
  /** Lets requests in flight finish, then releases the port and the database. */
  close(): Promise<void>;
}

const SHUTDOWN_GRACE_MS = 5000;
/** Longer than clients and proxies keep a connection idle, so that they never reuse one that is being closed. */
const KEEP_ALIVE_MS = 65_000;

async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  try {
    await once(server.listen(PORT, HOST), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is already in use. Stop what is using it, or set PORT to another.`
        : `Can't listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`,
    );
  }
  return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`;
}

async function drain(server: Server): Promise<void> {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  await Promise.race([closed, delay(SHUTDOWN_GRACE_MS, undefined, { ref: false })]);
  clearInterval(sweep);
  server.closeAllConnections();
}

async function openServices(settings: Settings) {
  // The dictionaries load while the database reads and compiles its engine.
  const [database, { createApp }] = await Promise.all([openDatabase(settings), import('./app')]);
  return { database, app: createApp(settings, database.db) };
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  // The port comes first, so that a second copy fails at once. Early requests wait for the services.
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS });
  const url = await listen(server, settings);
  const opening = openServices(settings);
  const accepted = acceptFirst(server);
  server.on(
    'request',
    getRequestListener(async (request, bindings) => {
      await accepted();
      return (await opening).app.routes.fetch(request, bindings);
    }),
  );
  const { app, database } = await opening.catch(async (error: unknown) => {
    await drain(server);
    throw error;
  });

  let closing: Promise<void> | undefined;
  async function shutDown(): Promise<void> {
    await drain(server);
    await app.close();
    await database.close();
  }
  return { url, close: () => (closing ??= shutDown()) };
}
