import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

import { readListFile } from '../../src/import/read-file';
import { UnreadableListError } from '../../src/import/unreadable-list-error';
import { MAX_IMPORT_BYTES } from '../../src/limits';

const TEXT = 'café\t咖啡馆';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
])('reads %s', (_, bytes) => expect(readListFile(bytes, 'list.txt')).toBe(TEXT));

test('marks bytes that are not UTF-8', () => {
  expect(readListFile(Buffer.from('café', 'latin1'), 'list.csv')).toBe('caf\ufffd');
});

test.each([
  ['words.XLSX', 'PK\x03\x04', 'save it as CSV'],
  ['renamed.csv', 'PK\x03\x04', 'save it as CSV'],
  ['words.docx', 'PK\x03\x04', 'Word'],
  ['renamed.txt', '%PDF-1.7', 'This is a PDF'],
  ['large.txt', 'a'.repeat(MAX_IMPORT_BYTES + 1), 'larger than 2 MB'],
])('says what to do with %s', (name, content, advice) => {
  const read = () => readListFile(Buffer.from(content), name);
  expect(read).toThrow(UnreadableListError);
  expect(read).toThrow(advice);
});

test('the command reads a file relative to where npm was run', () => {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/parse-list.ts', '15-kindle-pipes.txt'],
    {
      cwd: fileURLToPath(new URL('../../..', import.meta.url)),
      env: { ...process.env, INIT_CWD: fileURLToPath(new URL('cases', import.meta.url)) },
    },
  );
  expect(JSON.parse(String(output))).toEqual({
    words: ['brooding', 'parapet', 'sallow', 'wince'],
    duplicates: ['parapet'],
    invalid: [],
  });
});
