import { join } from 'node:path';

import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';

import { createAccountRoutes } from './accounts/routes';
import { createCodeSender } from './accounts/send-code';
import { createAiRoutes } from './ai-routes';
import type { Database } from './db/database';
import { allowLocalOrigins, noStore, securityHeaders } from './http/headers';
import { limitRate } from './http/rate-limit';
import { createWebAppRoutes } from './http/web-app';
import { logFailure } from './log-failure';
import { PACKAGE_ROOT } from './package-root';
import type { Settings } from './settings';
import { createSyncRoutes } from './sync/routes';

const API_PATHS = ['/health', '/ai/*', '/auth/*', '/sync/*'];

/**
 * Requests in a number of seconds for each address, which a whole school may share. A class of 50 that imports 500
 * words each at once makes 1,250.
 */
const LIMITS = {
  requests: { points: 10_000, duration: 60 },
  photos: { points: 300, duration: 60 },
  codes: { points: 300, duration: 3600 },
};

export function createApp(settings: Settings, db: Database): { routes: Hono; close(): Promise<void> } {
  const app = new Hono();
  const ai = createAiRoutes(settings, db);

  app.use(securityHeaders);
  const apiRateLimit = limitRate(LIMITS.requests, settings.PROXIES);
  for (const path of API_PATHS) {
    app.use(path, allowLocalOrigins, noStore, apiRateLimit);
  }
  app.use('/ai/extract', limitRate(LIMITS.photos, settings.PROXIES));
  app.use('/auth/code', limitRate(LIMITS.codes, settings.PROXIES));

  app.get('/health', (c) => c.json(ai.health));
  app.route('/', ai.routes);
  app.route('/auth', createAccountRoutes(db, createCodeSender(settings)));
  app.route('/sync', createSyncRoutes(db));

  // Whatever is left under the API's paths is not a route of the browser app.
  app.on('GET', API_PATHS, (c) => c.notFound());
  app.route('/', createWebAppRoutes(join(PACKAGE_ROOT, 'dist', 'web')));

  app.notFound((c) => c.json({ error: 'There is nothing at this address.' }, 404));
  app.onError((error, c) => {
    if (error instanceof HTTPException) {
      return c.json({ error: error.message || 'The request was refused.' }, error.status);
    }
    logFailure('A request', error);
    return c.json({ error: 'Something went wrong on the server. Try again.' }, 500);
  });

  return { routes: app, close: ai.close };
}
