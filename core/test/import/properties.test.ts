import fc from 'fast-check';
import { expect, test } from 'vitest';

import { headwordFault, headwordKey, normaliseHeadword } from '../../src/headword';
import { parseList } from '../../src/import/parse-list';
import { writeList } from '../../src/import/write-list';
import { MAX_NOTE_LENGTH } from '../../src/limits';

const RUNS = { seed: 20270106, numRuns: 1500 };
const WORDS = [
  'oak',
  'word',
  'A',
  'I',
  'B',
  'noun',
  'meaning',
  'Unit One',
  'English',
  'go n',
  'a - b',
  'anti-',
  'café',
  'My words',
];
const MARKS = [
  ...',;|\t"“()[]/:=*#-–.，  \x00\x07\ufffd\ud83d',
  '\n',
  '\n',
  '\n',
  '\r\n',
  ' - ',
  '1. ',
  '<b>',
  '&amp;',
  'n.',
  '橡树',
  'дуб',
  '---',
];
const piece = fc.oneof(
  fc.constantFrom(...WORDS),
  fc.constantFrom(...MARKS),
  fc.constantFrom(...MARKS),
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const anyText = fc.array(piece, { maxLength: 40, size: 'max' }).map((pieces) => pieces.join(''));
const readingsOf = (text: string) => [
  parseList(text),
  ...parseList(text).readings.map(({ id }) => parseList(text, id)),
];
const offered = (text: string) =>
  parseList(text)
    .entries.filter(({ kind }) => kind === 'word')
    .map(({ text, note }) => ({ text, note }));

test('any text gives only valid, different words with clean notes, in order', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      for (const { entries } of readingsOf(text)) {
        const words = entries.filter(({ kind }) => kind === 'word').map((entry) => entry.text);
        const fixes = entries.flatMap((entry) =>
          entry.kind === 'invalid' && entry.fix !== null ? [entry.fix] : [],
        );
        expect(
          [...words, ...fixes].filter((word) => headwordFault(word) || word !== normaliseHeadword(word)),
        ).toEqual([]);
        expect(new Set(words.map(headwordKey)).size).toBe(words.length);
        expect(
          entries.filter(
            ({ note }) => note !== null && (note.length > MAX_NOTE_LENGTH || /\p{Cc}|^$/u.test(note)),
          ),
        ).toEqual([]);
        const lines = entries.map(({ line }) => line);
        expect(lines).toEqual([...lines].sort((a, b) => a - b));
      }
    }),
    RUNS,
  );
});

test('every line starts an entry or is part of the entry above it', () => {
  const line = fc.tuple(fc.array(piece, { maxLength: 4 }), fc.array(piece, { maxLength: 3 }));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 8 }), (parts) => {
      const tags = parts.map((_, index) => `zq${'abcdefgh'[index]}`);
      const oneLine = (pieces: string[]) => pieces.join('').replace(/[\n\r\v\f\u0085\u2028\u2029]/g, '');
      const text = parts
        .map(([before, after], index) => oneLine(before) + tags[index] + oneLine(after))
        .join('\n');
      for (const { entries } of readingsOf(text)) {
        const shown = entries.map((entry) => `${entry.text} ${entry.note}`).join(' ');
        expect(tags.filter((tag) => !shown.includes(tag))).toEqual([]);
      }
    }),
    RUNS,
  );
});

test('written words read back exactly', () => {
  const note = anyText.map(
    (text) => offered(writeList([{ text: 'oak', note: text.replace(/\s/g, ' ') }]))[0].note,
  );
  const word = fc.record({
    text: fc.constantFrom(...WORDS),
    note: fc.oneof(fc.constantFrom(null, ...WORDS), note),
  });
  fc.assert(
    fc.property(fc.uniqueArray(word, { selector: ({ text }) => headwordKey(text) }), (words) => {
      expect(offered(writeList(words))).toEqual(words);
    }),
    { ...RUNS, numRuns: 500 },
  );
});

test('ordinary words are written as bare lines', () => {
  const words = [
    { text: 'oak', note: 'n. 橡树' },
    { text: 'give up', note: null },
  ];
  expect(writeList(words)).toBe('oak\tn. 橡树\ngive up');
});
