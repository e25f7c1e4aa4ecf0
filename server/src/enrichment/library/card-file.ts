import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { headwordKey } from '@vocab/core/headword';

import { PACKAGE_ROOT } from '../../package-root';
import type { CardText } from '../card-checks';

export interface CardFile {
  path: string;
  lines: string[];
}

export interface LibraryCard extends CardText {
  headword: string;
  /** Without slashes. Null where CMUdict's is right. */
  ipa: string | null;
}

const FIELD_SEPARATOR = ' | ';
const SENSE_SEPARATOR = ' // ';
const NONE = '-';

export function libraryPaths(): string[] {
  const folder = join(PACKAGE_ROOT, 'server', 'cards');
  return readdirSync(folder)
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => join(folder, name));
}

export function readCardFile(path: string): CardFile {
  return { path, lines: readFileSync(path, 'utf8').trimEnd().split(/\r?\n/) };
}

export function headwordOfLine(line: string): string {
  return line.split(FIELD_SEPARATOR, 1)[0] ?? '';
}

export function compareLines(a: string, b: string): number {
  const [first, second] = [headwordKey(headwordOfLine(a)), headwordKey(headwordOfLine(b))];
  return Number(first > second) - Number(first < second);
}

/** Null where the line does not have seven or eight fields. */
export function parseCardLine(line: string): LibraryCard | null {
  const fields = line.split(FIELD_SEPARATOR);
  if (fields.length < 7 || fields.length > 8 || fields.some((field) => field.includes('|'))) {
    return null;
  }
  const [
    headword = '',
    definitions = '',
    examples = '',
    roots = '',
    mnemonic = '',
    synonyms = '',
    antonyms = '',
  ] = fields;
  const wordList = (field: string) => (field === NONE ? [] : field.split(',').map((word) => word.trim()));
  return {
    headword,
    definitions: definitions.split(SENSE_SEPARATOR),
    examples: examples.split(SENSE_SEPARATOR),
    roots: roots === NONE ? null : roots,
    mnemonic: mnemonic === NONE ? null : mnemonic,
    synonyms: wordList(synonyms),
    antonyms: wordList(antonyms),
    ipa: fields[7] ?? null,
  };
}
