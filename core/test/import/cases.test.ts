import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

import { parseList } from '../../src/import/parse-list';
import { textsOf } from './texts-of';

const read = (name: string) => readFileSync(new URL(`cases/${name}`, import.meta.url), 'utf8');
const names = readdirSync(new URL('cases', import.meta.url)).filter((name) => name.endsWith('.txt'));

const SAVED_AS = {
  'as it is': (text: string) => text,
  'with a BOM and CRLF': (text: string) => `\ufeff${text.replace(/^\ufeff/, '').replace(/\r?\n/g, '\r\n')}`,
  'with no BOM and CR alone': (text: string) => text.replace(/^\ufeff/, '').replace(/\r?\n/g, '\r'),
};

describe.each(names)('%s', (name) => {
  test.each(Object.entries(SAVED_AS))('%s', (_, save) => {
    const { words, duplicates } = JSON.parse(read(name.replace('.txt', '.json')));
    const list = parseList(save(read(name)));
    expect(textsOf(list, 'word')).toEqual(words);
    expect(textsOf(list, 'duplicate')).toEqual(duplicates);
    expect(list).toEqual(parseList(read(name)));
  });
});
