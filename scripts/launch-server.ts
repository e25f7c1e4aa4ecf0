// For tests and benchmarks that need the server as a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

// Nothing else is passed on, so that no real database, model or mail server is ever used.
const postgresLogin = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));

export type ServerProcess = Awaited<ReturnType<typeof launchServer>>;

/** Starts it on a free port. `command` is what follows `node`. */
export async function launchServer(settings: Record<string, string>, command = ['dist/server/main.js']) {
  const child = spawn(process.execPath, command, {
    env: { ...Object.fromEntries(postgresLogin), PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });
  const printed: string[] = [];
  lines.on('line', (line) => printed.push(line));

  /** What follows this text on the first line that begins with it and has not been taken before. */
  async function take(start: string): Promise<string> {
    for (;;) {
      const index = printed.findIndex((line) => line.startsWith(start));
      if (index >= 0) {
        return printed.splice(index, 1).join().slice(start.length);
      }
      await Promise.race([
        once(lines, 'line'),
        exited.then(() => Promise.reject(new Error('The server ended.'))),
      ]);
    }
  }

  const url = await take('Ready at ');
  return {
    url,
    pid: child.pid,
    fetch: (path: string, request?: RequestInit) => fetch(url + path, request),
    codeFor: (email: string) => take(`Sign-in code for ${email}: `),
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
      child.kill(signal);
      await exited;
    },
  };
}
