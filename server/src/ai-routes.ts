import { enrichRequestSchema, type Health, pronunciationRequestSchema } from '@vocab/core/api/ai';
import { headwordFault } from '@vocab/core/headword';
import { Hono } from 'hono';

import type { Database } from './db/database';
import { indexSounds } from './english/cmudict';
import { Enricher } from './enrichment/enricher';
import { cardFor, findEntry } from './enrichment/find-entry';
import { libraryPaths, readCardFile } from './enrichment/library/card-file';
import { Library } from './enrichment/library/library';
import { LiveModel } from './enrichment/model/live-model';
import { encodeReply } from './enrichment/reply';
import { limitBody, readJson } from './http/json-body';
import { createPhotoRoutes } from './photo/routes';
import { comparePronunciation } from './pronunciation/compare';
import type { Settings } from './settings';
import { createStandInRoutes } from './stand-in';

interface AiRoutes {
  routes: Hono;
  health: Health;
  close(): Promise<void>;
}

const MAX_BODY_BYTES = 32 * 1024;

export function createAiRoutes(settings: Settings, db: Database): AiRoutes {
  if (settings.AI_STAND_IN) {
    const routes = new Hono().route('/', createStandInRoutes(settings.AI_STAND_IN));
    return { routes, health: { model: false, library: 'stand-in' }, close: async () => {} };
  }

  const { MODEL_URL: url, MODEL_NAME: name, MODEL_API_KEY: apiKey } = settings;
  const model = url ? new LiveModel({ url, name, apiKey }, db) : null;
  const library = new Library(libraryPaths().map(readCardFile));
  const enricher = new Enricher(library, model);
  const photo = createPhotoRoutes();
  indexSounds();

  function cardIpa(word: string): string | null {
    const entry = headwordFault(word) ? null : findEntry(library, word);
    return entry && cardFor(word, entry).phonetic;
  }

  const routes = new Hono()
    .post('/ai/enrich', limitBody(MAX_BODY_BYTES), async (c) => {
      const { headwords, fresh } = await readJson(c, enrichRequestSchema);
      const reply = encodeReply(await enricher.enrich(headwords, fresh));
      return c.body(reply, 200, { 'Content-Type': 'application/json' });
    })
    .post('/ai/pronunciation', limitBody(MAX_BODY_BYTES), async (c) => {
      const { transcript, phonetic } = await readJson(c, pronunciationRequestSchema);
      return c.json({ phonemes: comparePronunciation(transcript, phonetic, cardIpa) });
    })
    .route('/', photo.routes);

  return {
    routes,
    health: { model: model !== null, library: library.version },
    async close() {
      await Promise.all([model?.close(), photo.close()]);
    },
  };
}
