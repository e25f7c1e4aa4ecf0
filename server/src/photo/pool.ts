import pLimit from 'p-limit';

import { PhotoError } from './photo-error';

interface Closable {
  close(): Promise<void>;
}

export interface PoolLimits {
  workers: number;
  waiting: number;
  idleMs: number;
  jobMs: number;
}

export interface Pool<Worker> {
  run<Result>(job: (worker: Worker) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Workers start when a job needs one, and end when they have been idle, have failed or have run too long. */
export function createPool<Worker extends Closable>(
  start: () => Promise<Worker>,
  limits: PoolLimits,
): Pool<Worker> {
  const limit = pLimit(limits.workers);
  const idle = new Map<Promise<Worker>, NodeJS.Timeout>();
  const jobs = new Set<Promise<unknown>>();
  const closing = new AbortController();
  const stopping = () => new PhotoError(503, 'The server is stopping. Try again in a moment.');

  async function end(worker: Promise<Worker>): Promise<void> {
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    // A worker that never started has nothing to close, and its job has reported the failure.
    await worker.then((started) => started.close()).catch(() => undefined);
  }

  function take(): Promise<Worker> {
    const worker = [...idle.keys()].pop() ?? start();
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    return worker;
  }

  async function work<Result>(job: (worker: Worker) => Promise<Result>): Promise<Result> {
    if (closing.signal.aborted) {
      throw stopping();
    }
    const worker = take();
    let interrupt: (reason: PhotoError) => void = () => undefined;
    const interrupted = new Promise<never>((_, reject) => (interrupt = reject));
    const onClose = () => interrupt(stopping());
    const tooSlow = new PhotoError(503, 'This photo took too long to read. Try a closer or clearer one.');
    const timer = setTimeout(interrupt, limits.jobMs, tooSlow);
    closing.signal.addEventListener('abort', onClose);
    try {
      const result = await Promise.race([worker.then(job), interrupted]);
      idle.set(worker, setTimeout(() => void end(worker), limits.idleMs).unref());
      return result;
    } catch (error) {
      void end(worker);
      throw error;
    } finally {
      clearTimeout(timer);
      closing.signal.removeEventListener('abort', onClose);
    }
  }

  return {
    async run(job) {
      if (jobs.size >= limits.workers + limits.waiting) {
        throw new PhotoError(503, 'The server is busy with other photos. Try again in a moment.');
      }
      const running = limit(work, job) as ReturnType<typeof job>;
      jobs.add(running);
      return running.finally(() => jobs.delete(running));
    },
    async close() {
      closing.abort();
      await Promise.allSettled(jobs);
      await Promise.all([...idle.keys()].map(end));
    },
  };
}
