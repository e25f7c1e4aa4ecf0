import type { HttpBindings } from '@hono/node-server';
import type { MiddlewareHandler } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Limits each client address. Addresses are held in memory for the length of the window, and nowhere else. */
export function limitRate(requests: number, windowSeconds = 60): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requests, duration: windowSeconds });
  return async (c, next) => {
    const address = (c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? 'unknown';
    const { consumedPoints, msBeforeNext } = await limiter.penalty(address);
    if (consumedPoints > requests) {
      const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
      return c.json({ error: `Too many requests. Try again in ${seconds} s.` }, 429, {
        'Retry-After': `${seconds}`,
      });
    }
    return next();
  };
}
