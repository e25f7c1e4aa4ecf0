// The entry point of the process that reader.ts starts.
import { PhotoError } from './photo-error';
import { startRecogniser } from './recogniser';

/** An error loses its class and status on the way between processes. */
export type ReaderReply = { lines: string[] } | { error: Error; status?: PhotoError['status'] };

// The recogniser starts on its own thread while the dictionaries load on this one.
const starting = Promise.all([startRecogniser(), import('./read-photo')]);

async function read(file: Buffer): Promise<ReaderReply> {
  try {
    const [recogniser, { readPhoto }] = await starting;
    return { lines: await readPhoto(file, recogniser) };
  } catch (error) {
    return { error: error as Error, status: error instanceof PhotoError ? error.status : undefined };
  }
}

process.on('message', async (file: Buffer) => process.send?.(await read(file)));
process.on('disconnect', () => process.exit());
// Ctrl-C reaches every process of the group, but the server lets a photo finish before it ends this one.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => undefined);
}
