import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { extname } from 'node:path';

import { PhotoError } from './photo-error';
import type { ReaderReply } from './reader-process';

interface Reader {
  /** One photo at a time. */
  read(file: Buffer): Promise<string[]>;
  close(): Promise<void>;
}

/** `.js` in the bundle, and `.ts` when tests run the source. */
const EXTENSION = extname(import.meta.url);

/**
 * Starts a process that reads photos. In the server's own, each photo's pixel loops and garbage would hold up other
 * requests for hundreds of milliseconds.
 */
export async function startReader(): Promise<Reader> {
  const child = fork(new URL(`reader-process${EXTENSION}`, import.meta.url), {
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
  // A photo takes seconds anyway, so it gives way to requests that take milliseconds.
  if (child.pid) {
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  }
  const ended = new AbortController();
  const exited = new Promise((resolve) => child.on('exit', resolve).on('error', resolve)).then((cause) =>
    ended.abort(cause),
  );
  return {
    async read(file) {
      child.send(file);
      const [reply] = (await once(child, 'message', { signal: ended.signal })) as [ReaderReply];
      if ('lines' in reply) {
        return reply.lines;
      }
      throw reply.status ? new PhotoError(reply.status, reply.error.message) : reply.error;
    },
    async close() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
