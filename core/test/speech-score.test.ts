import fc from 'fast-check';
import { expect, test } from 'vitest';

import { attemptSchema } from '../src/records';
import { fitTranscript, scoreSpeech, spokenWords } from '../src/speech-score';

const SEEDED = { seed: 7, numRuns: 300 };
// No shorthand or number word can be spelt with these letters.
const word = fc.stringMatching(/^[cdgjpvwxz]{1,20}$/);
const anyText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
  fc.stringMatching(/^(\d{1,80}|th|st|[ ,.:/%])*$/),
);

test.each([
  ['Apple.', 'apple'],
  ['2', 'two'],
  ['2:00', 'two'],
  ['0', 'zero'],
  ['21', 'twenty-one'],
  ['12th', 'twelfth'],
  ['1st aid', 'first aid'],
  ['100', 'hundred'],
  ['100', 'one hundred'],
  ['1,000,000', 'a million'],
  ['1/2', 'half'],
  ['%', 'per cent'],
  ['OK', 'okay'],
  ['cafe', 'Café'],
  ['ice cream', 'ice-cream'],
  ['O’Clock', "o'clock"],
  ["take somebody's side", "take sb's side"],
])('“%s” scores 100 for %s', (transcript, headword) => {
  expect(scoreSpeech(transcript, headword, [])).toBe(100);
});

test.each([
  ['Write.', 'right', ['rite', 'write']],
  ['color', 'colour', ['color']],
  ['8', 'ate', ['eight']],
])('“%s” scores 100 for %s only through the card’s homophones', (transcript, headword, homophones) => {
  expect(scoreSpeech(transcript, headword, homophones)).toBe(100);
  expect(scoreSpeech(transcript, headword, [])).toBeLessThan(90);
});

test.each([
  ['sitting', 'kitten', 57],
  ['tree', 'three', 80],
  ['banana', 'apple', 17],
  ['an apple', 'apple', 71],
  ['200', 'hundred', 70],
  ['white', 'right', 0],
  ['…', 'apple', 0],
])('“%s” for %s scores %i', (transcript, headword, score) => {
  expect(scoreSpeech(transcript, headword, ['write', '-'])).toBe(score);
});

test('the words that are sent for sound-by-sound feedback have no digits', () => {
  expect(spokenWords('It’s the 22nd, 100%!')).toBe("it's the twenty second one hundred percent");
});

test('any transcript makes an attempt that backup and sync accept', () => {
  fc.assert(
    fc.property(anyText, word, (text, headword) => {
      const transcript = fitTranscript(text);
      attemptSchema.shape.transcript.parse(transcript);
      attemptSchema.shape.score.parse(scoreSpeech(transcript, headword, []));
      expect(transcript).not.toMatch(/\p{Cs}|\0/u);
    }),
    SEEDED,
  );
});

test('case and punctuation never change a score', () => {
  fc.assert(
    fc.property(word, word, fc.stringMatching(/^[ .,!?"“”-]*$/), (said, headword, marks) => {
      expect(scoreSpeech(marks + said.toUpperCase() + marks, headword, [])).toBe(
        scoreSpeech(said, headword, []),
      );
    }),
    SEEDED,
  );
});

test('each wrong letter costs its share of the word', () => {
  fc.assert(
    fc.property(word, fc.nat(20), (headword, most) => {
      const wrong = Math.min(most, headword.length);
      const share = (100 * (headword.length - wrong)) / headword.length;
      const score = scoreSpeech('q'.repeat(wrong) + headword.slice(wrong), headword, []);
      expect(score).toBe(Math.round(share));
    }),
    SEEDED,
  );
});
