import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

// Nothing else is passed on, so that no real database, model or mail server is ever used.
const postgresLogin = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('PG')),
);

/** Starts the server as its own process on a free port. `command` is what follows `node`. */
export async function launchServer(command, settings) {
  const child = spawn(process.execPath, command, {
    env: { ...postgresLogin, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });
  const printed = [];
  lines.on('line', (line) => printed.push(line));

  /** What follows this text on the first line that begins with it and has not been taken before. */
  async function take(start) {
    for (;;) {
      const index = printed.findIndex((line) => line.startsWith(start));
      if (index >= 0) {
        return printed.splice(index, 1)[0].slice(start.length);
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
    fetch: (path, request) => fetch(url + path, request),
    codeFor: (email) => take(`Sign-in code for ${email}: `),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
