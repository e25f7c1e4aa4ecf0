import { describe, expect, test } from 'vitest';

import { circularWord, exampleFault, relatedWordFault } from '../src/enrichment/card-checks';
import { libraryFaults } from '../src/enrichment/library/library-checks';

describe('an example uses its headword', () => {
  test.each([
    ['go', 'verb', 'She went home early.'],
    ['be', 'verb', 'The keys are here.'],
    ['child', 'noun', "The children's room is upstairs."],
    ['grandchild', 'noun', 'Her grandchildren visit often.'],
    ['person', 'noun', 'Ten people came today.'],
    ['criterion', 'noun', 'We use three criteria.'],
    ['knife', 'noun', 'Put the knives away.'],
    ['good', 'adjective', 'This one is better.'],
    ['big', 'adjective', 'Take the biggest box.'],
    ['travel', 'verb', 'We travelled by night.'],
    ['analyze', 'verb', 'They analysed the soil.'],
    ['colour', 'noun', 'The colors have faded.'],
    ['panic', 'verb', 'He panicked and ran.'],
    ['lie', 'verb', 'She was lying on the grass.'],
    ['quiz', 'noun', 'We have quizzes on Fridays.'],
    ['can', 'modal verb', "I can't swim at all."],
    ['cafe', 'noun', 'We met at the café.'],
    ['e-mail', 'noun', 'Send me an email.'],
    ['put off', 'phrasal verb', 'They put the whole meeting off.'],
    ["make up one's mind", 'phrase', 'She made up her mind at last.'],
    ['take sth for granted', 'phrase', 'We took clean water for granted.'],
    ['pull oneself together', 'phrase', 'He pulled himself together quickly.'],
    ['mother-in-law', 'noun', 'Both mothers-in-law came along.'],
  ])('%s (%s): %s', (headword, part, example) => {
    expect(exampleFault(headword, `(${part}) x`, example)).toBeNull();
  });

  test.each([
    ['teach', 'verb', 'My teacher is kind.'],
    ['hop', 'verb', 'We are hoping for sun.'],
    ['put off', 'phrasal verb', 'Off he went to put it down.'],
    ['apple', 'noun', 'a ripe red apple'],
  ])('not %s (%s): %s', (headword, part, example) => {
    expect(exampleFault(headword, `(${part}) x`, example)).not.toBeNull();
  });
});

test.each([
  ['happily', '(adverb) in a happy way', 'happy'],
  ['teacher', '(noun) one who teaches', 'teaches'],
  ['run', '(verb) to go by running', 'running'],
  ['give up', '(phrasal verb) to give up hope', 'give up'],
  ['toothbrush', '(noun) a small brush for each tooth', null],
  ['moth', '(noun) an insect that your mother hates', null],
  ['dental', '(adjective) to do with a tooth', null],
  ['give up', '(phrasal verb) to give no more effort', null],
  ['of', '(preposition) shows what a thing is part of', null],
  ['formal', '(adjective) formal: serious and correct', null],
])('circular word of %s in "%s" is %s', (headword, definition, word) => {
  expect(circularWord(headword, definition)).toBe(word);
});

test.each([
  ['put off', null],
  ['well-being', null],
  ['naïve', null],
  ['unaffordable', null],
  ['welfare', null],
  ['chunky', null],
  ['constructor', null],
  ['Slow', 'is the headword'],
  ['retarded', 'is a slur or a crude word'],
  ['slowsome', 'is not in the dictionaries'],
])('as a synonym of slow, %s: %s', (word, fault) => {
  expect(relatedWordFault('slow', word)).toBe(fault);
});

describe('a card file', () => {
  const card = (headword, ...more) =>
    [
      headword,
      '(noun) a thing',
      `I saw ${headword} there.`,
      'One piece',
      `Say ${headword} ${headword} aloud`,
      '-',
      '-',
    ]
      .concat(more)
      .join(' | ');
  const faults = (...lines) => libraryFaults([{ path: 'x.txt', lines }]).map((fault) => fault.message);

  test('may hold May and may', () => {
    expect(faults(card('May'), card('may'))).toEqual([]);
  });

  test.each([
    [[card('pear'), card('apple')], /out of order/],
    [[card('pear'), card('pear')], /also at x.txt:1/],
    [['pear | (noun) a fruit'], /7 or 8 fields/],
    [[card('pear').replace('(noun)', '(n.)')], /must start with one of/],
    [[card('pear').replace('a thing', 'a thing // (verb) to act')], /as many examples/],
    [[card('zzyzzx')], /must give its own/],
    [[card('pear', '/peəɹ/')], /outside US notation/],
    [[card('apple', 'æpəl')], /no primary stress/],
  ])('%j is faulted', (lines, message) => {
    expect(faults(...lines)).toEqual([expect.stringMatching(message)]);
  });

  test('is faulted where mnemonics follow a template', () => {
    const lines = ['ant', 'bee', 'cat', 'dog'].map((word) =>
      card(word).replace('Say', 'Shut your eyes and say'),
    );
    expect(faults(...lines)).toHaveLength(4);
  });
});

test.each([
  ['', 1],
  [' | tɝn ʌp', 1],
  [' | ˌtɝn ˈʌp', 0],
])('a phrase whose card ends in %j has %i faults of IPA', (ending, count) => {
  const line = `turn up | (phrasal verb) to arrive | He turned up an hour late. | - | - | - | -${ending}`;
  const faults = libraryFaults([{ path: 'x.txt', lines: [line] }]);
  expect(faults.filter(({ message }) => message.startsWith('IPA'))).toHaveLength(count);
});
