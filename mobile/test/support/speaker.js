// What a learner does on the pronunciation screen, and the events with which a recogniser answers.
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { emit } from '../fakes/speech-recognition';
import { cardFor, server } from '../fakes/server';
import { openApp, skipOnboarding, wait } from './app';
import { importWords } from './learner';

const result = (isFinal, ...texts) => [
  'result',
  { isFinal, results: texts.map((transcript) => ({ transcript })) },
];

export const START = ['start'];
export const END = ['end'];
export const NO_MATCH = ['nomatch'];
export const interim = (text) => result(false, text);
export const final = (...texts) => result(true, ...texts);
export const fault = (error) => ['error', { error }];

export const PHONEMES = [
  { symbol: 'θ', ok: false },
  { symbol: 'r', ok: true },
  { symbol: 'i', ok: true },
];

export const recordButton = () => screen.getByRole('button', { name: 'Hold to record' });

export async function openPractice(headword, { settings, card, route = 'pronunciation' } = {}) {
  server.reply = (body) => ({
    data: body?.headwords
      ? { words: body.headwords.map((word) => cardFor(word, { phonetic: '/θri/', ...card })) }
      : { phonemes: PHONEMES },
  });
  await skipOnboarding(settings);
  const [word] = await importWords([headword]);
  await openApp(`/${route}/${word.id}`);
  await screen.findByTestId('headword');
  await wait(1000);
  return word;
}

export async function replay(...events) {
  for (const event of events) {
    act(() => emit(...event));
  }
  await wait();
}

export async function hold() {
  fireEvent(recordButton(), 'pressIn');
  await wait(1000);
}

export async function release() {
  fireEvent(recordButton(), 'pressOut');
  fireEvent.press(recordButton());
  await wait();
}

export async function record(whileHeld, afterRelease) {
  await hold();
  await replay(...whileHeld);
  await release();
  await replay(...afterRelease);
}

export const speak = (text) => record([START, interim(text)], [final(text), END]);
