import { refreshMirrors } from '@/services/mirrors';
import { saveSettings } from '@/services/settings';

import { DENIED, GRANTED, phone } from '../fakes/phone';
import { answerAll, importWords, launch } from '../support/learner';

const scheduled = () => [...phone.notifications.values()];

test('ten launches and two changes of time leave one notification', async () => {
  for (const reminderTime of [...Array(8).fill('19:00'), '21:15', '07:30']) {
    await launch();
    await saveSettings({ onboarded: true, reminderTime });
    await refreshMirrors();
  }
  expect(scheduled()).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 30 } }]);
});

test('the notification carries no count that could go stale', async () => {
  await launch();
  await saveSettings({ onboarded: true });
  await answerAll(await importWords(['apple', 'pear']), false);
  await refreshMirrors();

  expect(JSON.stringify(scheduled()[0].content)).not.toMatch(/\d/);
});

test('the notification follows its permission', async () => {
  await launch();
  await saveSettings({ onboarded: true });
  phone.notificationAccess = DENIED;
  await refreshMirrors();
  expect(scheduled()).toEqual([]);

  phone.notificationAccess = GRANTED;
  await refreshMirrors();
  expect(scheduled()).toHaveLength(1);
});
