import { launchCameraAsync } from 'expo-image-picker';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { DENIED, phone } from '../fakes/phone';
import { openApp, skipOnboarding, tap, wait } from '../support/app';
import { importWords, tablesOnDisk } from '../support/learner';

const statuses = async () => (await tablesOnDisk()).words.map((word) => [word.headword, word.enrich_status]);

test('onboarding leads to an empty Today, sets the daily notification and is not shown again', async () => {
  await openApp();
  for (const name of ['Next', 'Next', 'Next', 'Get started']) {
    await tap(name);
  }
  expect(await screen.findByText(/No words yet/)).toBeOnTheScreen();
  await wait(5000);
  expect([...phone.notifications.values()]).toMatchObject([{ trigger: { hour: 19, minute: 0 } }]);

  screen.unmount();
  await openApp();
  expect(await screen.findByText(/No words yet/)).toBeOnTheScreen();
});

test('"apple, banana, apple" makes one list of two words, pending and then done', async () => {
  await skipOnboarding();
  await openApp('/import');
  fireEvent.changeText(await screen.findByLabelText('List name'), 'Fruit');
  fireEvent.changeText(screen.getByLabelText('Words'), 'apple, banana, apple');
  await tap('Preview');
  await tap('Confirm 2 words');

  const { lists } = await tablesOnDisk();
  expect(lists).toMatchObject([{ name: 'Fruit' }]);
  expect(screen).toHavePathname(`/lists/${lists[0].id}`);
  expect(await statuses()).toEqual([
    ['apple', 'pending'],
    ['banana', 'pending'],
  ]);

  await wait(1000);
  expect(await statuses()).toEqual([
    ['apple', 'done'],
    ['banana', 'done'],
  ]);
  expect(await screen.findByText(/the meaning of banana/)).toBeOnTheScreen();
});

test('a picked file opens in the preview', async () => {
  phone.pickedFile = { name: 'Kitchen.csv', text: 'word,meaning\nladle,a deep spoon\nwhisk,a wire beater\n' };
  await skipOnboarding();
  await openApp('/import');
  await tap(/^Open a file/);
  await tap('Confirm 2 words');

  expect(await tablesOnDisk()).toMatchObject({
    lists: [{ name: 'Kitchen' }],
    words: [{ headword: 'ladle', note: 'a deep spoon' }, { headword: 'whisk' }],
  });
});

test('a fourth import in a month meets the paywall', async () => {
  await skipOnboarding();
  for (const word of ['one', 'two', 'three']) {
    await importWords([word]);
  }
  await openApp();
  await tap('Import');

  expect(await screen.findByText(/used this month’s 3 free imports/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Words')).toBeNull();
});

describe('the Photo tab', () => {
  async function openPhotoTab() {
    await skipOnboarding();
    await openApp('/import');
    await tap('Photo', 'tab');
  }

  test('check 6: photo, permission denied', async () => {
    phone.camera = DENIED;
    await openPhotoTab();
    expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();

    await tap('Take a photo');
    expect(launchCameraAsync).not.toHaveBeenCalled();
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the camera when it is allowed', async () => {
    await openPhotoTab();
    await tap('Take a photo');

    expect(launchCameraAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/Camera access is off/)).toBeNull();
  });
});
