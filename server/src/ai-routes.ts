import type { Health } from '@vocab/core/api/ai';
import { Hono } from 'hono';

import type { Database } from './db/database';
import type { Settings } from './settings';
import { createStandInRoutes } from './stand-in';

export function createAiRoutes(
  settings: Settings,
  db: Database,
): { routes: Hono; health: Health; close(): Promise<void> } {
  const routes = new Hono();
  if (settings.AI_STAND_IN) {
    routes.route('/', createStandInRoutes(settings.AI_STAND_IN));
  }
  return { routes, health: { model: false, library: 'stand-in' }, close: async () => {} };
}
