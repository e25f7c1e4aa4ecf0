import { refreshDailyNotification } from '@/services/daily-notification';
import { saveSettings } from '@/services/settings';

import { phone } from '../fakes/phone';
import { launch } from '../support/learner';

test('ten launches and two changes of time leave one notification, which carries no count', async () => {
  for (const reminderTime of [...Array(8).fill('19:00'), '21:15', '07:30']) {
    await launch();
    await saveSettings({ onboarded: true, reminderTime });
    await refreshDailyNotification();
  }
  const scheduled = [...phone.notifications.values()];
  expect(scheduled).toMatchObject([{ trigger: { type: 'daily', hour: 7, minute: 30 } }]);
  expect(JSON.stringify(scheduled[0].content)).not.toMatch(/\d/);
});
