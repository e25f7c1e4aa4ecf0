import { counted, figure } from '@vocab/core/wording';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { Panel, Section } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Txt } from '@/components/ui/Txt';
import { haptic } from '@/device/haptics';
import { reminders } from '@/device/reminders';
import { messageOf } from '@/hooks/notices';
import { useAction } from '@/hooks/use-action';
import { usePermission } from '@/hooks/use-permission';
import { useSheet } from '@/hooks/use-sheet';
import { useToday } from '@/hooks/use-today';
import { addTodaysReminders, type ReminderReport } from '@/services/reminders';

const VERY_MANY = 100;

function reportText({ added, alreadyAdded }: ReminderReport): string {
  if (added + alreadyAdded === 0) {
    return 'Nothing is due today, so there is nothing to add.';
  }
  const parts = [
    added > 0 && `${figure(added)} added`,
    alreadyAdded > 0 && `${figure(alreadyAdded)} already added`,
  ];
  return `${parts.filter(Boolean).join(', ')}${reminders.kind === 'file' ? ' to the file' : ''}.`;
}

export function ReminderExport() {
  const due = useToday().data?.due;
  const permission = usePermission(reminders.permission);
  const ask = useSheet();
  const [done, setDone] = useState(0);
  const [outcome, setOutcome] = useState<{ text: string; problem?: true } | null>(null);

  const add = useAction(
    async () => {
      const many = reminders.kind === 'list' && due !== undefined && due > VERY_MANY;
      if (
        many &&
        !(await ask({
          title: `Add ${counted(due, 'reminder')}?`,
          message: 'Each due word gets one of its own.',
          options: ['Add them all'],
        }))
      ) {
        return;
      }
      if (await permission.request()) {
        setOutcome(null);
        setDone(0);
        setOutcome({ text: reportText(await addTodaysReminders(setDone)) });
        haptic('success');
      }
    },
    (error) => setOutcome({ text: messageOf(error), problem: true }),
  );

  return (
    <Section title="Today’s reviews">
      <Panel>
        <Txt kind="lead">{due === undefined ? ' ' : `${counted(due, 'word')} due today`}</Txt>
        <Txt kind="small">{reminders.explanation}</Txt>
        <Button label={`Add today's reviews to ${reminders.destination}`} busy={add.busy} onPress={add.run} />
        {add.busy && <ProgressBar name="Reminders added" done={done} total={due ?? 0} />}
      </Panel>
      {permission.denied && (
        <PermissionNotice text="The app has no permission to add these. Allow it in Settings, then come back." />
      )}
      {outcome && <Notice {...outcome} />}
    </Section>
  );
}
