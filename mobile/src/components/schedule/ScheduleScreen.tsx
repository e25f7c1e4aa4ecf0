import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import { DailyEvent } from './DailyEvent';
import { ReminderExport } from './ReminderExport';

export function ScheduleScreen() {
  return (
    <Screen header={<Header title="Schedule" />}>
      <DailyEvent />
      <ReminderExport />
    </Screen>
  );
}
