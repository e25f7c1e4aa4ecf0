import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** Expo puts a hash of the content in the name of every file under these folders. */
const HASHED = /^\/(_expo|assets)\//;
const HAS_EXTENSION = /\.\w+$/;

/** Serves the browser build in `root`: its files, and its one page for every route of the app. */
export function createWebAppRoutes(root: string): Hono {
  const routes = new Hono();
  if (!existsSync(join(root, 'index.html'))) {
    return routes.get('/', (c) => c.json({ error: 'The browser app is not built. Run npm start.' }, 404));
  }
  const page = serveStatic({ root, path: 'index.html', precompressed: true });
  return routes.get(
    '*',
    async (c, next) => {
      await next();
      const isImmutable = c.res.ok && HASHED.test(c.req.path);
      c.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      c.header('Vary', 'Accept-Encoding');
    },
    serveStatic({ root, precompressed: true }),
    // A missing script must be a 404, not a page that the browser then tries to run.
    (c, next) => (HASHED.test(c.req.path) || HAS_EXTENSION.test(c.req.path) ? next() : page(c, next)),
  );
}
