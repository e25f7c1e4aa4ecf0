import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { parseList } from '@vocab/core/import/parse-list';
import { readListFile } from '@vocab/core/import/read-file';
import type { ListEntry } from '@vocab/core/import/types';

const [file, reading] = process.argv.slice(2);
if (file === undefined) {
  console.error('Usage: npm run -s parse-list -- FILE [READING]');
  process.exit(2);
}

try {
  // npm runs a script in the project's root, and names the folder that it was called from in INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file));
  const { entries, question, readings } = parseList(readListFile(bytes, file), reading);
  const texts = (kind: ListEntry['kind']) =>
    entries.filter((entry) => entry.kind === kind).map(({ text }) => text);
  console.log(
    JSON.stringify({ words: texts('word'), duplicates: texts('duplicate'), invalid: texts('invalid') }),
  );
  if (question !== null && reading === undefined) {
    console.error(`${question} Readings, the default first: ${readings.map(({ id }) => id).join(', ')}`);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
