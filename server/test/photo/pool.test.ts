import { afterEach, expect, test, vi } from 'vitest';

import { createPool } from '../../src/photo/pool';

function setUp() {
  vi.useFakeTimers();
  const close = vi.fn(async () => {});
  const start = vi.fn(async () => ({ close }));
  return { start, close, pool: createPool(start, { workers: 2, waiting: 1, idleMs: 1000, jobMs: 5000 }) };
}
afterEach(() => void vi.useRealTimers());

test('a worker starts on demand, is reused, and ends when idle', async () => {
  const { pool, start, close } = setUp();
  expect(start).not.toHaveBeenCalled();
  await pool.run(async () => 1);
  await pool.run(async () => 2);
  expect([start.mock.calls.length, close.mock.calls.length]).toEqual([1, 0]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(close).toHaveBeenCalledOnce();
});

test('a stuck job loses its worker, and the next gets a new one', async () => {
  const { pool, close } = setUp();
  const refused = expect(pool.run(() => new Promise(() => {}))).rejects.toThrow('too long');
  await vi.advanceTimersByTimeAsync(5000);
  await refused;
  expect(close).toHaveBeenCalledOnce();
  expect(await pool.run(async () => 'next')).toBe('next');
});
