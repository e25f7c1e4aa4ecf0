import { attemptSchema } from '@vocab/core/records';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { loadRecentAttempts } from '@/services/pronunciation';
import { deleteWord } from '@/services/words';

import { failStep } from '../fakes/phone';
import { offline, server } from '../fakes/server';
import { recogniser, resetRecogniser } from '../fakes/speech-recognition';
import { tap, wait } from '../support/app';
import { DAY_MS, importWords, passDays, tablesOnDisk } from '../support/learner';
import {
  END,
  fault,
  final,
  hold,
  interim,
  NO_MATCH,
  openPractice,
  PHONEMES,
  record,
  recordButton,
  release,
  replay,
  speak,
  START,
} from '../support/speaker';

jest.mock('expo-speech', () => {
  const log = (call) => require('../fakes/speech-recognition').recogniser.calls.push(call);
  return {
    stop: async () => log('hush'),
    speak: (text) => log(`say ${text}`),
    getAvailableVoicesAsync: async () => [{ identifier: 'en-us-local', language: 'en-US' }],
  };
});

beforeEach(resetRecogniser);

const saved = async () => (await tablesOnDisk()).attempts;
const phonemeRequests = () => server.requests.filter(({ config }) => config.url === '/ai/pronunciation');
const proForADay = () => ({ settings: { proExpiresAt: Date.now() + DAY_MS } });

async function goTo(path) {
  act(() => router.navigate(path));
  await wait();
}

test('Acceptance check 7: pronunciation', async () => {
  await openPractice('apple', { route: 'words' });
  await tap(/^Practise pronunciation/);
  await wait();

  await hold();
  await replay(START, interim('App'));
  expect(screen.getByTestId('transcript')).toHaveTextContent('“App”');
  expect(screen.getByTestId('speech-score')).toHaveTextContent('60');
  await release();
  expect(await saved()).toEqual([]);
  await replay(final('Apple.'), END);
  expect(await screen.findByText('100 out of 100. Well said.')).toBeOnTheScreen();

  // The recogniser's second guess is right, and must not count.
  await record([START], [final('banana', 'apple'), END]);
  expect(await screen.findByText(/^17 out of 100/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('attempt-score').map(({ props }) => props.children)).toEqual([17, 100]);
  expect(JSON.stringify(recogniser.options)).not.toContain('apple');
  expect(phonemeRequests()).toEqual([]);

  await goTo('/stats');
  expect(await screen.findByTestId('pronunciation-average')).toHaveTextContent('59');
  expect(screen.getByLabelText('Average pronunciation score. Mon: 59')).toBeOnTheScreen();
  await tap('Weekly', 'tab');
  expect(await screen.findByLabelText('Average pronunciation score. Jun 2: 59')).toBeOnTheScreen();
});

test('each order of events saves one attempt with what was said', async () => {
  await openPractice('look after');
  const orders = [
    [
      [START, interim('look after')],
      [fault('client'), END],
    ],
    [
      [START, interim('look after')],
      [NO_MATCH, fault('no-speech'), END],
    ],
    [[START, interim('luck'), final('look after'), END], []],
    [
      [START, final('look'), interim(' of'), final(' after')],
      [final(), END, END],
    ],
    [
      [START, final('Look after')],
      [final(' look after'), final(' '), END],
    ],
    [[START, interim('look after')], []],
  ];
  for (const [index, events] of orders.entries()) {
    await record(...events);
    await wait(5000);
    expect(await saved()).toMatchObject(Array(index + 1).fill({ transcript: 'look after', score: 100 }));
  }
  expect(recogniser.calls.filter((call) => call === 'abort')).toHaveLength(1);
});

test('a release that overtakes the start stops the recogniser once it has started', async () => {
  await openPractice('right', { card: { homophones: ['write'] } });
  await record([], []);
  expect(recogniser.calls).toEqual(['hush', 'start']);
  await replay(START);
  expect(recogniser.calls).toEqual(['hush', 'start', 'stop']);
  await replay(final('write'), END);
  expect(await saved()).toMatchObject([{ transcript: 'write', score: 100 }]);
});

test('a screen reader’s click starts and stops a recording, and a forgotten one ends by itself', async () => {
  await openPractice('apple');
  await tap('Hold to record');
  await replay(START, interim('apple'));
  await tap('Hold to record');
  expect(recogniser.calls.at(-1)).toBe('stop');
  await replay(END);
  expect(await saved()).toHaveLength(1);

  fireEvent(recordButton(), 'pressIn');
  await release();
  await replay(START);
  await wait(14_000);
  expect(recogniser.calls.at(-1)).toBe('start');
  await wait(1000);
  expect(recogniser.calls.at(-1)).toBe('stop');
});

test('silence and errors are explained and save nothing', async () => {
  await openPractice('apple');
  const failures = [
    [[NO_MATCH, END], /No word was heard/],
    [[fault('speech-timeout'), END], /No word was heard/],
    [[final('…'), END], /No word was heard/],
    [[interim('app'), fault('network'), END], /can’t be reached/],
    [[interim('app'), fault('interrupted'), END], /interrupted/],
    [[fault('busy'), END], /is busy/],
    [[fault('audio-capture')], /could not record/],
    [[], /recognition failed/],
  ];
  for (const [events, message] of failures) {
    await record([START], events);
    await wait(5000);
    expect(screen.getByText(message)).toBeOnTheScreen();
  }
  expect(await saved()).toEqual([]);
});

test('playback and leaving the screen each drop the recording, and iOS gets its playback mode back', async () => {
  await openPractice('apple');
  await hold();
  await replay(START, interim('apple'));
  await tap('Play pronunciation');
  const reset = Platform.OS === 'ios' ? ['playback, default'] : [];
  expect(recogniser.calls).toEqual(['hush', 'start', 'hush', 'abort', ...reset, 'say apple']);

  await hold();
  await replay(START, interim('apple'));
  await tap('Back');
  expect(recogniser.calls.at(-1)).toBe('abort');
  expect(await saved()).toEqual([]);
});

test('an attempt that cannot be stored says so', async () => {
  await openPractice('apple');
  await record([START, final('apple')], []);
  failStep(3, 'database or disk is full');
  await replay(END);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(await saved()).toEqual([]);
});

test('Pro sees each sound, and keeps the score whatever the server does', async () => {
  const word = await openPractice('three', proForADay());
  await speak('3');
  expect(await screen.findByLabelText('θ: missed')).toBeOnTheScreen();
  expect(screen.getByLabelText('r: heard')).toBeOnTheScreen();
  expect(phonemeRequests().map(({ body }) => body)).toEqual([{ transcript: 'three', phonetic: '/θri/' }]);

  const tooMany = () => ({ data: { phonemes: Array(201).fill(PHONEMES[0]) } });
  for (const reply of [offline, () => ({ status: 500 }), () => ({ data: '<html>' }), tooMany]) {
    server.reply = reply;
    await speak('tree '.repeat(100));
    expect(await screen.findByText(/this attempt has no feedback/)).toBeOnTheScreen();
  }
  const attempts = (await loadRecentAttempts(word.id)).map((attempt) => attemptSchema.parse(attempt));
  expect(attempts.map(({ phonemes }) => phonemes)).toEqual([null, null, null, null, PHONEMES]);
});

test('a transcript whose sounds are unknown is not blamed on the network', async () => {
  await openPractice('three', proForADay());
  server.reply = () => ({ data: { phonemes: [] } });
  await speak('threnody');
  expect(await screen.findByText(/doesn’t have the sounds/)).toBeOnTheScreen();
});

test('a word deleted while its sounds are fetched leaves no attempt', async () => {
  const word = await openPractice('three', proForADay());
  server.reply = () => deleteWord(word.id).then(offline);
  await speak('three');
  expect(await screen.findByText('This word has been deleted')).toBeOnTheScreen();
  expect(await saved()).toEqual([]);
});

test('when Pro lapses, lists stay, feedback and the report lock, and the import limit returns', async () => {
  await openPractice('three', proForADay());
  for (const headword of ['four', 'five', 'six']) {
    await act(() => importWords([headword]));
  }
  await speak('tree');
  expect(await screen.findByLabelText('θ: missed')).toBeOnTheScreen();

  passDays(2);
  await wait(2000);
  expect(screen.queryByLabelText('θ: missed')).toBeNull();
  await speak('tree');
  expect(await screen.findByRole('button', { name: 'Sound-by-sound feedback, with Pro' })).toBeOnTheScreen();
  expect(phonemeRequests()).toHaveLength(1);

  await goTo('/report');
  expect(await screen.findByText('The detailed report is part of Pro.')).toBeOnTheScreen();
  await goTo('/import');
  expect(await screen.findByText(/You have used this month’s 3 free imports/)).toBeOnTheScreen();
  await goTo('/lists');
  expect(await screen.findAllByText('Unit one')).toHaveLength(4);
});
