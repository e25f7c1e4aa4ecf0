import { describe, expect, test } from 'vitest';

import { HEADWORD_FAULT_TEXT } from '../../src/headword';
import { parseList } from '../../src/import/parse-list';
import { UnreadableListError } from '../../src/import/unreadable-list-error';
import { MAX_IMPORT_BYTES, MAX_NOTE_LENGTH } from '../../src/limits';
import { textsOf } from './texts-of';

const words = (text: string, reading?: string) => textsOf(parseList(text, reading), 'word');
const notes = (text: string, reading?: string) => parseList(text, reading).entries.map(({ note }) => note);
const manyWords = (count: number) =>
  Array.from(
    { length: count },
    (_, index) => `w${String(index).replace(/\d/g, (digit) => 'abcdefghij'[+digit])}`,
  );

test('a repeat in a run is a duplicate', () => {
  expect(parseList('apple, banana, apple')).toMatchObject({
    entries: [{ kind: 'word' }, { kind: 'word' }, { kind: 'duplicate', text: 'apple', line: 1 }],
    readings: [],
    question: null,
  });
});

test('a title is skipped in sight and offered as the name', () => {
  expect(parseList('# Trees\n\noak')).toMatchObject({
    title: 'Trees',
    entries: [
      { kind: 'skipped', line: 1, text: '# Trees' },
      { kind: 'word', line: 3 },
    ],
  });
});

describe('notes', () => {
  test.each([
    ['oak - a tree, tall', ['a tree, tall']],
    ['oak（橡树）', ['橡树']],
    ['oak [əʊk] n. 橡树', ['[əʊk] n. 橡树']],
    ['1\toak\tnoun\ta <b>hard</b><br>tree', ['noun · a hard tree']],
    ['oak\nn. 橡树\n橡木', ['n. 橡树 · 橡木']],
    ['oak\ta\x07tree', ['a tree']],
  ])('%j', (text, expected) => expect(notes(text)).toEqual(expected));

  test('a long one is cut between characters', () => {
    const [note] = notes(`oak\t${'😀'.repeat(400)}`);
    expect(note).toBe(`${'😀'.repeat(MAX_NOTE_LENGTH / 2 - 1)}…`);
  });
});

describe('shapes with more than one reading', () => {
  test('two words on every line are both offered, with a switch', () => {
    const text = 'big, large\ndog,perro';
    expect(words(text)).toEqual(['big', 'large', 'dog', 'perro']);
    expect(parseList(text).readings.map(({ id }) => id)).toEqual(['all', 'column-1', 'column-2']);
    expect(words(text, 'column-1')).toEqual(['big', 'dog']);
    expect(notes(text, 'column-1')).toEqual(['large', 'perro']);
    expect(parseList(text, 'no such reading').reading).toBe('all');
  });

  test.each([
    ['colour/color', 'colour'],
    ['toward(s)', 'toward'],
    ['look after sb.', 'look after sb'],
    ['Give (sb) a call', 'Give sb a call'],
    ['let sb./sth. down', 'let sb down'],
    ['meadow.', 'meadow'],
    ['a.m.', null],
    ['etc.', null],
    ['cafÃ©', null],
    ['<word>oak</word>', null],
  ])('%s is flagged', (text, fix) => {
    expect(parseList(text).entries).toMatchObject([{ kind: 'invalid', text, fix }]);
  });

  test.each([
    ['(to) run\nto walk', ['run', 'to walk']],
    ['go - went - gone', ['go']],
    ['go (went, gone)', ['go']],
    ['go, went, gone', ['go', 'went', 'gone']],
    ['go, went, gone\nsee, saw, seen', ['go', 'went', 'gone', 'see', 'saw', 'seen']],
    ['A\napple\nI\nice', ['A', 'apple', 'I', 'ice']],
    ['Word\noak', ['Word', 'oak']],
    ['Animals\notter', ['Animals', 'otter']],
    ['résumé\nresume\nPolish\npolish', ['résumé', 'resume', 'Polish']],
    ['inter-\nnational\noak', ['oak']],
  ])('%j', (text, expected) => expect(words(text)).toEqual(expected));

  test('words with only spaces between them can be split', () => {
    const long = manyWords(20);
    expect(words('oak elm ash')).toEqual(['oak elm ash']);
    expect(words('oak elm ash', 'spaces')).toEqual(['oak', 'elm', 'ash']);
    expect(parseList(long.join(' ')).entries).toMatchObject([{ reason: HEADWORD_FAULT_TEXT.length }]);
    expect(words(long.join(' '), 'spaces')).toEqual(long);
  });

  test.each([
    ['Hund - dog\nKatze - cat', 'column-2'],
    ['Hund\tdog\nKatze\tcat', 'column-2'],
    ['狗 dog\n猫 cat', 'column-2'],
    ['dog\nan animal that barks\ncat\nan animal that purrs', 'word-first'],
    ['an animal that barks\ndog\nan animal that purrs\ncat', 'meaning-first'],
  ])('%j asks which is the word', (text, reading) => {
    expect(parseList(text).question).not.toBeNull();
    expect(words(text, reading)).toEqual(['dog', 'cat']);
  });
});

describe('faults that other importers had', () => {
  test('a colon in a later cell does not change the delimiter', () => {
    expect(words('noon,at 12:00 each day\nlink,https://example.org\ndawn,9:00')).toEqual([
      'noon',
      'link',
      'dawn',
    ]);
  });

  test.each([',', '\t'])('an unclosed quote leaves the other rows alone with %j', (delimiter) => {
    const all = manyWords(500);
    const rows = all.map((word, index) => `${word}${delimiter}${index === 7 ? '"' : ''}a thing to learn`);
    expect(words(rows.join('\n'))).toEqual(all);
  });

  test('a no-break space makes no new word', () => {
    expect(textsOf(parseList('hay fever\nhay\u00a0fever'), 'duplicate')).toEqual(['hay fever']);
  });

  test('what did not decode is never shortened or kept', () => {
    expect(parseList('caf\ufffd;Kaffee\nshy;sch\ufffdchtern').entries).toMatchObject([
      { kind: 'invalid', text: 'caf\ufffd', reason: HEADWORD_FAULT_TEXT.undecodable, fix: null },
      { kind: 'word', text: 'shy', note: null },
      { kind: 'skipped', text: 'sch\ufffdchtern' },
    ]);
  });
});

describe('limits', () => {
  test('the number of words is not capped', () => {
    expect(words(manyWords(3000).join(','))).toHaveLength(3000);
  });

  test('the size is counted in bytes', () => {
    expect(parseList('a'.repeat(MAX_IMPORT_BYTES)).entries).toHaveLength(1);
    expect(() => parseList('a'.repeat(MAX_IMPORT_BYTES + 1))).toThrow(UnreadableListError);
    expect(() => parseList('词'.repeat(MAX_IMPORT_BYTES / 2))).toThrow('larger than 2 MB');
  });

  test.each(['a\n', ',\n', 'a,', 'a\t', 'a|', 'a\u2028'])('too many of %j are refused', (unit) => {
    expect(() => parseList(unit.repeat(/[\n\u2028]/.test(unit) ? 300_001 : 600_001))).toThrow(
      'lines or 600,000 cells',
    );
  });

  test('a pile of combining marks is flagged, not sorted', () => {
    expect(parseList(`a${'\u0301\u0323'.repeat(500_000)}`).entries).toMatchObject([{ kind: 'invalid' }]);
  });

  // A pattern that backtracks would run for hours here, and so fail by the test's time-out.
  test.each([...' \t,;|"([/<*-.1a词', 'a ', 'a,"', '(a', '<b ', '1. a ', 'a 词 ', 'a/'])(
    'a long line of %j ends',
    (unit) => {
      const { entries } = parseList(`oak${unit.repeat(150_000 / unit.length)}!\nelm`);
      expect(entries.at(-1)).toMatchObject({ text: 'elm' });
    },
  );
});

describe('column names', () => {
  test.each([
    'word,meaning,example\n',
    '"headword","pos","level"',
    'English;Deutsch',
    'Word\tMeaning\n\t\n',
    'word,meaning\n,\n,',
    'My list,,\nWord,Meaning,Example',
    '单词,释义',
    '| Word | Meaning |\n|---|---|',
  ])('%j has no rows, and says so', (text) => {
    const { entries, question } = parseList(text);
    expect(entries.filter(({ kind }) => kind !== 'skipped')).toEqual([]);
    expect(question).toContain('column names but no rows');
  });

  test('the learner can take them as words, and typed ones are words at first', () => {
    expect(words('word,meaning,example', 'all')).toEqual(['word', 'meaning', 'example']);
    expect(words('word, meaning, example')).toEqual(['word', 'meaning', 'example']);
    expect(words('word, meaning, example', 'names')).toEqual([]);
  });

  test.each(['book,title,date', 'word,term,phrase'])('%j names no table of words', (text) => {
    expect(words(text)).toEqual(text.split(','));
    expect(parseList(text).question).toBeNull();
  });

  test.each([
    ['Word\noak\nelm', ['oak', 'elm']],
    ['Word,,\noak,,\nelm,,', ['oak', 'elm']],
    ['word\noak\nelm', ['word', 'oak', 'elm']],
    ['Word\nOak\nElm', ['Word', 'Oak', 'Elm']],
  ])('%j asks about its first line', (text, expected) => {
    expect(words(text)).toEqual(expected);
    expect(parseList(text).question).toContain('name of the column');
    expect([words(text, 'names').length, words(text, 'all').length]).toEqual([2, 3]);
  });
});
