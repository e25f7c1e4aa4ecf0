import { expect, test } from 'vitest';

import { comparePronunciation } from '../src/pronunciation/compare';

const missed = (transcript, phonetic, cardIpa = () => null) =>
  comparePronunciation(transcript, phonetic, cardIpa).flatMap(({ symbol, ok }) => (ok ? [] : [symbol]));

test.each([
  ['think', '/θɪŋk/', []],
  ['sink', '/θɪŋk/', ['θ']],
  ['sheep', '/ʃɪp/', ['ɪ']],
  ['sport', '/səˈpɔrt/', ['ə']],
  ['Write.', '/raɪt/', []],
  ['read', '/rid/', []],
  ['read', '/rɛd/', []],
  ['um, give up', '/ɡɪv ʌp/', []],
  ['go', '[gəʊ]', []],
  ['', '/tʃeɪs/', ['tʃ', 'eɪ', 's']],
])('"%s" against %s misses %j', (transcript, phonetic, symbols) => {
  expect(missed(transcript, phonetic)).toEqual(symbols);
});

test("a word outside CMUdict is heard through its card's IPA", () => {
  expect(missed('echolocate', '/ˌɛkoʊˈloʊkeɪt/', () => '/ˌɛkoʊˈloʊkeɪt/')).toEqual([]);
});

test('no sound is called missed on the strength of a word whose pronunciation is unknown', () => {
  const compare = (transcript) => comparePronunciation(transcript, '/rɪˈlʌktənt/', () => null);
  expect(compare('relaxant')).toEqual([]);
  expect(compare('relaxant, reluctant').map(({ ok }) => ok)).toEqual(Array(9).fill(true));
});

test("a phrase that was heard whole misses none of its card's weak forms", () => {
  const cardIpa = (text) => (text === 'at once' ? '/ət ˈwʌns/' : null);
  expect(missed('At once!', '/ət ˈwʌns/', cardIpa)).toEqual([]);
  expect(missed('at one', '/ət ˈwʌns/', cardIpa)).toContain('s');
});
