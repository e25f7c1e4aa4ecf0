import { Button } from '@/components/ui/Button';
import { Panel, Section } from '@/components/ui/Panel';
import { Txt } from '@/components/ui/Txt';
import { calendars } from '@/device/daily-event';
import type { EventDraft } from '@/device/daily-event/types';
import { useAction } from '@/hooks/use-action';
import { dailyEventDraft } from '@/services/daily-event';
import { useSettings } from '@/state/settings';

import { CalendarSwitch } from './CalendarSwitch';

function EventFile({ time, offer }: { time: string; offer(draft: EventDraft): Promise<void> }) {
  const download = useAction(() => offer(dailyEventDraft()));
  return (
    <Panel>
      <Txt kind="lead">{`Every day at ${time}`}</Txt>
      <Txt kind="small">
        A browser can’t reach your calendar, so you get an .ics file with one repeating event. Open it in your
        calendar app, and download it again if you change your reminder time.
      </Txt>
      <Button kind="secondary" label="Download the daily event" busy={download.busy} onPress={download.run} />
    </Panel>
  );
}

export function DailyEvent() {
  const time = useSettings((settings) => settings.reminderTime);
  return (
    <Section title="Daily study time">
      {calendars.kind === 'phone' ? (
        <CalendarSwitch time={time} phone={calendars} />
      ) : (
        <EventFile time={time} offer={calendars.offer} />
      )}
    </Section>
  );
}
