import { availableParallelism } from 'node:os';

import { extractRequestSchema, type ExtractReply } from '@vocab/core/api/ai';
import { parseList } from '@vocab/core/import/parse-list';
import { Hono } from 'hono';

import { limitBody, readJson } from '../http/json-body';
import { checkPhoto } from './decode';
import { PhotoError } from './photo-error';
import { createPool, type PoolLimits } from './pool';
import { startReader } from './reader';

/** As base64, which holds a file of 9 MB. */
const MAX_REQUEST_BYTES = 12 * 1024 * 1024;
const DATA_URL_PREFIX = /^data:[\w/+.-]{0,40};base64,/;
const RETRY_AFTER_SECONDS = '5';

const LIMITS: PoolLimits = {
  workers: availableParallelism() > 2 ? 2 : 1,
  waiting: 12,
  idleMs: 60_000,
  jobMs: 45_000,
};

export function createPhotoRoutes(limits = LIMITS): { routes: Hono; close(): Promise<void> } {
  const pool = createPool(startReader, limits);
  const routes = new Hono();

  routes.post('/ai/extract', limitBody(MAX_REQUEST_BYTES), async (c) => {
    const { image } = await readJson(c, extractRequestSchema);
    const file = Buffer.from(image.replace(DATA_URL_PREFIX, ''), 'base64');
    try {
      await checkPhoto(file);
      // A learner who left while the photo waited its turn costs the others nothing.
      const lines = await pool.run(async (reader) => (c.req.raw.signal.aborted ? [] : reader.read(file)));
      const words = parseList(lines.join('\n')).entries.filter(({ kind }) => kind === 'word');
      return c.json({ words: words.map(({ text }) => text), lines } satisfies ExtractReply);
    } catch (error) {
      if (!(error instanceof PhotoError)) {
        throw error;
      }
      return c.json(
        { error: error.message },
        error.status,
        error.status === 503 ? { 'Retry-After': RETRY_AFTER_SECONDS } : {},
      );
    }
  });

  return { routes, close: pool.close };
}
