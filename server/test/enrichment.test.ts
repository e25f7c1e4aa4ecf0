import { describe, expect, test } from 'vitest';

import { arpabetToIpa } from '../src/english/ipa';
import { pronounce } from '../src/english/pronounce';
import { Enricher } from '../src/enrichment/enricher';
import { Library } from '../src/enrichment/library/library';

const line = (headword, part, ...ipa) =>
  [headword, `(${part}) about ${headword}`, 'An example.', 'Roots', 'A mnemonic', '-', '-', ...ipa].join(
    ' | ',
  );
const lines = [
  line('May', 'noun'),
  line('may', 'modal verb'),
  ...['go', 'hop', 'hope', 'analyze', 'receive', 'see', 'write'].map((word) => line(word, 'verb')),
  ...['child', 'woman', 'gentleman', 'color', 'cafe', 'email', 'workout', 'saw', 'polar bear'].map((word) =>
    line(word, 'noun'),
  ),
  line('heatwave', 'noun'),
  line('the tip of the iceberg', 'phrase'),
  line('legit', 'adjective'),
  line('aware', 'adjective'),
  line('give up', 'phrasal verb'),
  line("make up one's mind", 'phrase'),
  line('read', 'verb', 'rid'),
  line('echolocate', 'verb', 'ˌɛkoʊˈloʊkeɪt'),
];
const asker = (library) => async (headword) => (await new Enricher(library, null).enrich([headword]))[0];
const ask = asker(new Library([{ path: 'x.txt', lines }]));
const askDictionary = asker(new Library([]));

describe('the library', () => {
  test.each([
    ['May', 'May'],
    ['may', 'may'],
    ['CHILD', 'child'],
    ['saw', 'saw'],
  ])('answers %s with the card of %s', async (headword, base) => {
    const word = await ask(headword);
    expect(word).toMatchObject({ headword, source: 'library', form: null });
    expect(word.definitions[0]).toContain(`about ${base}`);
  });

  test.each([
    ['went', 'past tense of go', '/wɛnt/'],
    ['gone', 'past participle of go', '/ɡɔn/'],
    ['hoping', '-ing form of hope', '/ˈhoʊpɪŋ/'],
    ['children', 'plural of child', '/ˈtʃɪldrən/'],
    ['women', 'plural of woman', '/ˈwɪmən/'],
    ['gentlemen', 'plural of gentleman', '/ˈdʒɛntəlmɪn/'],
    ['colour', 'British spelling of color', '/ˈkʌlɚ/'],
    ['analysed', 'past tense of analyze', '/ˈænəˌlaɪzd/'],
    ['echolocated', 'past tense of echolocate', '/ˌɛkoʊˈloʊkeɪtɪd/'],
    ['to write', 'form of write', '/tu raɪt/'],
    ['gave up', 'past tense of give up', '/ɡeɪv ʌp/'],
    ['give sth up', 'form of give up', '/ɡɪv ˈsʌmθɪŋ ʌp/'],
    ['make up your mind', "form of make up one's mind", '/meɪk ʌp jɔr maɪnd/'],
    ['polar bears', 'plural of polar bear', '/ˈpoʊlɚ bɛrz/'],
    ['be aware of sth', 'use of aware', '/bi əˈwɛr ʌv ˈsʌmθɪŋ/'],
    ['café', 'another spelling of cafe', '/kəˈfeɪ/'],
    ['e-mail', 'another spelling of email', '/ˈiˌmeɪl/'],
  ])('%s is the %s', async (headword, form, phonetic) => {
    expect(await ask(headword)).toMatchObject({ source: 'library', form, phonetic });
  });

  test.each([
    ['heat wave', 'another spelling of heatwave'],
    ['tip of the iceberg', 'form of the tip of the iceberg'],
  ])('%s reaches its card as %s', async (headword, form) => {
    expect(await ask(headword)).toMatchObject({ source: 'library', form });
  });

  test.each(['work out', 'leg it'])('does not take "%s" for one word', async (headword) => {
    expect((await ask(headword)).source).toBe('dictionary');
  });

  test('gives homophones for the sound shown, and spelling variants', async () => {
    expect((await ask('read')).homophones).toEqual(['reed']);
    expect((await ask('write')).homophones).toContain('right');
    expect((await ask('colour')).homophones).toContain('color');
  });
});

describe('an unknown word', () => {
  test.each([
    ['recieve', 'receive'],
    ['definately', 'definitely'],
    ['occured', 'occurred'],
    ['zeolitte', 'zeolite'],
  ])('%s gets %s, and no meaning', async (headword, spelling) => {
    const word = await ask(headword);
    expect(word).toMatchObject({ status: 'unknown', definitions: [] });
    expect(word.suggestions[0]).toBe(spelling);
  });

  test.each(['goed', '', '__proto__', '<b>', '苹果'])('%j is unknown', async (headword) => {
    expect(await ask(headword)).toMatchObject({ headword, status: 'unknown' });
  });
});

describe('the dictionary card', () => {
  test.each([
    ['banana', /fruit/],
    ['tiger', /feline/],
    ['whale', /mammals/],
    ['queen', /ruler/],
    ['mansion', /house/],
    ['colour', /visual/],
    ['constructor', /construction/],
    ['happily', /^(?!.*happy)/],
    ['eye', /^\(noun\) the organ of sight/],
    ['monarch', /sovereign; a nation's ruler/],
  ])('leads %s with a plain, fitting sense', async (headword, sense) => {
    expect((await askDictionary(headword)).definitions[0]).toMatch(sense);
  });

  test.each(['who', 'or', 'may', 'he'])('gives no namesake for %s', async (headword) => {
    expect((await askDictionary(headword)).definitions).toEqual([]);
  });

  test.each(['slow', 'seat', 'click', 'buttocks'])('has no crude synonym for %s', async (headword) => {
    expect((await askDictionary(headword)).synonyms.join(' ')).not.toMatch(/\b(ass|arse|retard|retarded)\b/);
  });

  test("borrows another card's sentence for a word with one sense", async () => {
    const sentence = 'Nothing could exculpate him.';
    const library = new Library([
      { path: 'x', lines: [line('nothing', 'pronoun').replace('An example.', sentence)] },
    ]);
    expect((await asker(library)('exculpate')).examples).toEqual([sentence]);
  });

  test.each([
    ['teacher', 'teach + -er (one that does)'],
    ['carpet', null],
    ['mother', null],
  ])('splits %s as %s', async (headword, roots) => {
    expect((await askDictionary(headword)).roots).toBe(roots);
  });
});

test.each([
  ['read', 'verb', 'rid'],
  ['live', 'adjective', 'laɪv'],
  ['lead', 'verb', 'lid'],
  ['wind', 'noun', 'wɪnd'],
  ['use', 'verb', 'juz'],
  ['use', 'noun', 'jus'],
  ['record', 'noun', 'ˈrɛkɚd'],
  ['record', 'verb', 'rəˈkɔrd'],
  ['separate', 'verb', 'ˈsɛpəˌreɪt'],
  ['analyse', 'verb', 'ˈænəˌlaɪz'],
  ['catwalk', 'noun', 'ˈkætˌwɑk'],
  ['woodwork', 'noun', 'ˈwʊdˌwɝk'],
  ['shipyard', 'noun', 'ˈʃɪpˌjɑrd'],
  ['cleanup', 'noun', 'ˈklinˌʌp'],
  ['bootstrap', 'noun', 'ˈbutˌstræp'],
  ['dislike', 'verb', 'dɪsˈlaɪk'],
  ['mistake', 'noun', 'mɪˈsteɪk'],
  ['disease', 'noun', 'dɪˈziz'],
  ['portray', 'verb', 'pɔrˈtreɪ'],
  ['impair', 'verb', 'ɪmˈpɛr'],
  ['xqzzy', 'noun', null],
])('%s as a %s is said %s', (word, wordClass, ipa) => {
  expect(pronounce(word, wordClass)).toBe(ipa);
});

test('stress goes before the longest onset', () => {
  expect(arpabetToIpa('IH0 K S T R IY1 M')).toBe('ɪkˈstrim');
  expect(arpabetToIpa('ER0 AY1 V')).toBe('əˈraɪv');
});
