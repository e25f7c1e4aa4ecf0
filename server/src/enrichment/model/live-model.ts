import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';

import type { Database } from '../../db/database';
import { logFailure } from '../../log-failure';
import type { CardText } from '../card-checks';
import { cacheCard, readCachedCards } from './card-cache';
import { type Chat, createChat, type ModelSettings, ModelUnavailableError } from './client';
import { type CardOrder, writeCard } from './write-card';

/** A card, or why there is none: still being written, failed its checks, or the model is down. */
export type Outcome = CardText | 'working' | 'rejected' | 'unavailable';

const MAX_WAITING = 200;
/** How long the model is left alone after it fails to answer. */
const REST_MS = 15_000;
const OUTCOME_KEPT_MS = 10 * 60_000;

const jobKey = ({ headword, fresh }: CardOrder) => `${fresh ? 'fresh' : 'first'}:${headword}`;

/** Runs the model's jobs in the background. Callers ask again until the outcome is no longer `working`. */
export class LiveModel {
  private readonly stop = new AbortController();
  private readonly chat: Chat;
  private readonly importLane = pLimit(2);
  /** A learner who taps Regenerate is watching, and must not wait behind an import. */
  private readonly freshLane = pLimit(1);
  private readonly running = new Map<string, Promise<void>>();
  private readonly finished = new LRUCache<string, Outcome>({ max: 5000, ttl: OUTCOME_KEPT_MS });
  private restsUntil = 0;

  constructor(
    settings: ModelSettings,
    private readonly db: Database,
  ) {
    this.chat = createChat(settings, this.stop.signal);
  }

  /** The outcome for each order's headword. */
  async ask(orders: CardOrder[]): Promise<Map<string, Outcome>> {
    const unseen = orders.filter(
      (order) => !order.fresh && !this.running.has(jobKey(order)) && !this.finished.has(jobKey(order)),
    );
    const headwords = unseen.map(({ headword }) => headword);
    const outcomes = new Map<string, Outcome>(
      unseen.length > 0 ? await readCachedCards(this.db, headwords) : [],
    );
    for (const order of orders) {
      outcomes.set(order.headword, outcomes.get(order.headword) ?? this.collect(order) ?? this.start(order));
    }
    return outcomes;
  }

  async close(): Promise<void> {
    this.stop.abort();
    await Promise.all(this.running.values());
  }

  private collect(order: CardOrder): Outcome | undefined {
    const outcome = this.finished.get(jobKey(order));
    // Once handed out, these make way for the next Regenerate or Retry.
    if (order.fresh || outcome === 'unavailable') {
      this.finished.delete(jobKey(order));
    }
    return outcome;
  }

  private start(order: CardOrder): Outcome {
    const key = jobKey(order);
    if (this.running.has(key)) {
      return 'working';
    }
    if (this.isResting()) {
      return 'unavailable';
    }
    // With the queue full nothing starts; the word takes a free place when it is next asked for.
    const lane = order.fresh ? this.freshLane : this.importLane;
    if (lane.pendingCount < MAX_WAITING) {
      const job = lane(async () => {
        this.finished.set(key, await this.write(order));
        this.running.delete(key);
      });
      this.running.set(key, job);
    }
    return 'working';
  }

  private isResting(): boolean {
    return this.stop.signal.aborted || Date.now() < this.restsUntil;
  }

  private async write(order: CardOrder): Promise<Outcome> {
    if (this.isResting()) {
      return 'unavailable';
    }
    try {
      const card = await writeCard(this.chat, order);
      // One learner's Regenerate does not change the card that everyone else gets.
      if (card && !order.fresh) {
        await cacheCard(this.db, order.headword, card);
      }
      return card ?? 'rejected';
    } catch (error) {
      if (!(error instanceof ModelUnavailableError)) {
        logFailure('Writing a card', error);
      } else if (!this.isResting()) {
        console.error(
          `The model at MODEL_URL is unavailable: ${error.message}. Dictionary cards are given instead.`,
        );
        this.restsUntil = Date.now() + REST_MS;
      }
      return 'unavailable';
    }
  }
}
