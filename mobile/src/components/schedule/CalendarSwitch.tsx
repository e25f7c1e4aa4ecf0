import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PermissionNotice } from '@/components/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Tappable } from '@/components/ui/Tappable';
import { Txt } from '@/components/ui/Txt';
import type { CalendarChoice, PhoneCalendars } from '@/device/daily-event/types';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import { useStored } from '@/hooks/use-stored';
import { loadCalendarChoices, turnOffDailyEvent, turnOnDailyEvent } from '@/services/daily-event';
import { useSettings } from '@/state/settings';

function CalendarList({ choices, onChoose }: { choices: CalendarChoice[]; onChoose(id: string): void }) {
  const chosenId = useSettings((settings) => settings.calendarId);
  return (
    <View role="radiogroup" aria-label="Calendar" className="gap-2">
      <RowGroup>
        {choices.map(({ id, title, account }) => (
          <Tappable key={id} role="radio" aria-checked={id === chosenId} onPress={() => onChoose(id)}>
            <Row label={title} detail={account === title ? undefined : account}>
              {id === chosenId && <Icon name="check" colour="link" />}
            </Row>
          </Tappable>
        ))}
      </RowGroup>
      <Txt kind="caption">
        {choices.some(({ id }) => id === chosenId)
          ? 'The event names none of your words. Anyone who shares the calendar can see it.'
          : 'The calendar that you chose is hidden or gone. Choose another.'}
      </Txt>
    </View>
  );
}

export function CalendarSwitch({ time, phone }: { time: string; phone: PhoneCalendars }) {
  const on = useSettings((settings) => settings.calendarSyncOn);
  const permission = usePermission(phone.permission);
  const choices = useStored(['calendars', permission.granted], loadCalendarChoices).data;
  const [touched, setTouched] = useState(false);
  // Android reports a permission that was taken away as one not yet asked for.
  const blocked = permission.denied || (!permission.granted && choices === null);

  const change = useAction(async (wanted: boolean, calendarId?: string) => {
    if (!wanted) {
      await turnOffDailyEvent();
    } else if (await permission.request()) {
      await turnOnDailyEvent(phone, calendarId);
    }
    setTouched(true);
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="calendar"
          label="Add to my calendar"
          detail={`Every day at ${time}, your reminder time`}
          value={on}
          onChange={change.run}
        />
      </RowGroup>
      {on && choices && <CalendarList choices={choices} onChoose={(id) => change.run(true, id)} />}
      {(on || touched) && blocked && (
        <PermissionNotice text="Calendar access is off, so the app can’t add, move or remove the event. Allow it in Settings, then come back." />
      )}
    </>
  );
}
