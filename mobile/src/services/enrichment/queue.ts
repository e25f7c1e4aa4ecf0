// The queue is the words whose status is pending, so it outlives a restart. Only the waits are in memory.
import type { EnrichedWord } from '@vocab/core/api/ai';
import { backoffMs } from '@vocab/core/backoff';
import { ENRICH_BATCH_SIZE } from '@vocab/core/limits';

import { askForCards } from '@/api/ai';
import { ReplyError, UnreachableError } from '@/api/http';
import { useEnrichmentStalled } from '@/state/enrichment';
import { chunked } from '@/storage/bulk';
import { read, write } from '@/storage/database';
import { pendingWords, storeEnriched, type PendingWord } from '@/storage/enrichment-queue';
import { wordsByIds } from '@/storage/words';

import { contentAfter } from './outcome';

const BATCHES_AT_ONCE = 4;
const TRIES = 4;
const waitAfterError = (errors: number) => backoffMs(errors, 500, 10_000);
const waitForDraft = (drafts: number) => backoffMs(drafts, 2000, 30_000);
const waitAfterStall = (stalls: number) => backoffMs(stalls, 2000, 60_000);

type Answers = Map<string, EnrichedWord>;

export function startEnrichmentQueue(onDrained: () => void) {
  const waiting = new Map<string, { until: number; errors: number; drafts: number }>();
  let stalls = 0;
  let stalledUntil = 0;
  let limitedUntil = 0;
  let state: 'idle' | 'running' | 'stopped' = 'idle';
  let woken = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Null where the words were never judged, and so stay as they are. */
  async function ask(batch: PendingWord[]): Promise<Answers | null> {
    try {
      return await askForCards([...new Set(batch.map((word) => word.headword))]);
    } catch (error) {
      if (error instanceof UnreachableError) {
        return null;
      }
      if (error instanceof ReplyError && (error.status === 429 || error.retryAfterMs !== null)) {
        limitedUntil = Date.now() + (error.retryAfterMs ?? 0);
        return null;
      }
      return new Map();
    }
  }

  /** Sets the word's next try, and says whether there is something to store now. */
  function settle({ id, headword }: PendingWord, answers: Answers): boolean {
    const status = answers.get(headword)?.status;
    const { errors, drafts } = waiting.get(id) ?? { errors: 0, drafts: 0 };
    waiting.delete(id);
    if (status === 'working') {
      waiting.set(id, { errors, drafts: drafts + 1, until: Date.now() + waitForDraft(drafts + 1) });
      return drafts === 0;
    }
    if (!status && errors + 1 < TRIES) {
      waiting.set(id, { drafts, errors: errors + 1, until: Date.now() + waitAfterError(errors + 1) });
      return false;
    }
    return true;
  }

  async function enrich(batch: PendingWord[]): Promise<boolean> {
    const answers = await ask(batch);
    if (!answers) {
      return false;
    }
    const asked = new Map(
      batch.filter((word) => settle(word, answers)).map((word) => [word.id, word.headword]),
    );
    if (asked.size > 0) {
      await write(async ({ db }) => {
        // Read again: a word may have been edited, respelt or deleted while its request was in flight.
        const current = await wordsByIds(db, [...asked.keys()]);
        const wanted = current.filter(
          (word) => word.enrichStatus === 'pending' && word.headword === asked.get(word.id),
        );
        await storeEnriched(
          db,
          wanted.map((word) => contentAfter(word, answers.get(word.headword))),
        );
      });
    }
    return true;
  }

  /** Works until no word is ready to be asked for, and returns the time at which one next will be. */
  async function drain(): Promise<number> {
    while (state === 'running') {
      woken = false;
      const at = Date.now();
      if (at < Math.max(stalledUntil, limitedUntil)) {
        return Math.max(stalledUntil, limitedUntil);
      }
      const held = [...waiting].filter(([, { until }]) => until > at);
      const ready = await read((db) =>
        pendingWords(
          db,
          ENRICH_BATCH_SIZE * BATCHES_AT_ONCE,
          held.map(([id]) => id),
        ),
      );
      if (ready.length === 0 && !woken) {
        return held.reduce((soonest, [, { until }]) => Math.min(soonest, until), Infinity);
      }
      // A batch that can't be stored (a full disk) stalls the queue like one that can't be sent.
      const sent = await Promise.all(
        chunked(ready, ENRICH_BATCH_SIZE).map((batch) => enrich(batch).catch(() => false)),
      );
      stalls = sent.every(Boolean) ? 0 : stalls + 1;
      stalledUntil = stalls > 0 && !woken ? Date.now() + waitAfterStall(stalls) : 0;
      useEnrichmentStalled.setState(stalls > 0);
    }
    return Infinity;
  }

  async function run(): Promise<void> {
    if (state !== 'idle') {
      return;
    }
    state = 'running';
    clearTimeout(timer);
    const nextAt = await drain().catch(() => Date.now() + waitAfterStall(++stalls));
    if (state !== 'running') {
      return;
    }
    state = 'idle';
    if (nextAt === Infinity) {
      onDrained();
    } else {
      timer = setTimeout(run, nextAt - Date.now());
    }
  }

  return {
    /** Tries at once, unless the server has asked for a pause. */
    wake(): void {
      woken = true;
      stalledUntil = 0;
      void run();
    },
    stop(): void {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
