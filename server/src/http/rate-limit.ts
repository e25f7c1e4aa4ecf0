import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Each proxy appends the address that called it. Whatever stands before theirs, the client wrote. */
function clientAddress(c: Context, proxies: number): string {
  const forwarded = proxies > 0 && c.req.header('X-Forwarded-For')?.split(',').slice(-proxies)[0]?.trim();
  return forwarded || ((c.env as HttpBindings | undefined)?.incoming.socket.remoteAddress ?? 'unknown');
}

/** Limits each client address. Addresses are held in memory for the length of the window, and nowhere else. */
export function limitRate(limit: { points: number; duration: number }, proxies: number): MiddlewareHandler {
  const limiter = new RateLimiterMemory(limit);
  return async (c, next) => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(clientAddress(c, proxies));
    if (consumedPoints > limit.points) {
      const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
      return c.json({ error: `Too many requests. Try again in ${seconds} s.` }, 429, {
        'Retry-After': `${seconds}`,
      });
    }
    return next();
  };
}
