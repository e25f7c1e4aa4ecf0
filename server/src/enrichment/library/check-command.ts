import { existsSync, writeFileSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { compareLines, libraryPaths, readCardFile } from './card-file';
import { libraryFaults } from './library-checks';

const { values, positionals } = parseArgs({ options: { sort: { type: 'boolean' } }, allowPositionals: true });
const paths =
  positionals.length > 0 ? [...new Set(positionals.map((path) => resolve(path)))] : libraryPaths();

const missing = paths.find((path) => !existsSync(path));
if (missing) {
  console.error(`No such file: ${missing}`);
  process.exit(2);
}

const files = paths.map(readCardFile);
if (values.sort) {
  for (const file of files) {
    file.lines = file.lines.filter((line) => line.trim() !== '').sort(compareLines);
    writeFileSync(file.path, `${file.lines.join('\n')}\n`);
  }
}

const otherFiles = libraryPaths()
  .filter((path) => !paths.includes(path))
  .map(readCardFile);
const faults = libraryFaults(files, otherFiles);
for (const { path, line, headword, message } of faults) {
  console.log(`${relative('.', path)}:${line} ${headword}: ${message}`);
}
console.log(`${files.reduce((sum, file) => sum + file.lines.length, 0)} cards, ${faults.length} faults`);
process.exitCode = faults.length > 0 ? 1 : 0;
