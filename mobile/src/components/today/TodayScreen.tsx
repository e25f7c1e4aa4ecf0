import { counted, figure } from '@vocab/core/wording';
import { router } from 'expo-router';

import { SyncNotice } from '@/components/account/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Panel } from '@/components/ui/Panel';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ButtonRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { Txt } from '@/components/ui/Txt';
import { useToday } from '@/hooks/use-today';
import type { Today } from '@/services/today';

import { BackupTip } from './BackupTip';
import { nextReviewText } from './today-text';

const openImport = () => router.push('/import');

function nextStep(today: Today) {
  if (today.due > 0) {
    const then =
      today.newLeft > 0 ? `Then meet ${counted(today.newLeft, 'new word')}.` : 'The oldest come first.';
    return { action: 'review', title: `${counted(today.due, 'word')} to review`, text: then };
  }
  if (today.newLeft > 0) {
    return {
      action: 'learn',
      title: `${counted(today.newLeft, 'new word')} to learn`,
      text: nextReviewText(today),
    };
  }
  return {
    action: today.unseen === 0 ? 'import' : null,
    title: 'All caught up',
    text: nextReviewText(today),
  };
}

function Overview({ today }: { today: Today }) {
  const { action, title, text } = nextStep(today);
  const kindOf = (button: typeof action) => (button === action ? 'primary' : 'secondary');
  return (
    <>
      <Txt kind="figure" role="heading" aria-level={2} className="pt-1">
        {title}
      </Txt>
      <Txt tone="support" className="-mt-2 pb-1">
        {text}
      </Txt>
      <Tiles>
        <Tile
          testID="due-count"
          value={today.due}
          caption="Due now"
          tone={action === 'review' ? 'link' : 'heading'}
        />
        <Tile
          testID="new-count"
          value={today.newLeft}
          caption="New today"
          tone={action === 'learn' ? 'link' : 'heading'}
        />
      </Tiles>
      <Button kind={kindOf('review')} label="Review" onPress={() => router.push('/review')} />
      <Button kind={kindOf('learn')} label="Learn new" onPress={() => router.push('/learn')} />
      <Button kind={kindOf('import')} label="Import" onPress={openImport} />
      <Tiles>
        <Tile testID="streak" value={today.streak} caption="Day streak" />
        <Tile testID="accuracy" value={today.accuracy} unit="%" caption="Accuracy today" />
        <Tile testID="mastered-count" value={today.mastered} caption="Mastered" />
      </Tiles>
      <Panel>
        <ProgressBar name="Words mastered" done={today.mastered} total={today.words} />
        <Txt kind="caption">{`${counted(today.words, 'word')}: ${figure(today.unseen)} new, ${figure(today.learning)} learning, ${figure(today.mastered)} mastered`}</Txt>
      </Panel>
      <RowGroup>
        <ButtonRow icon="calendar" label="Reminders and calendar" onPress={() => router.push('/schedule')} />
      </RowGroup>
      {today.unseen < today.words && <BackupTip />}
    </>
  );
}

export function TodayScreen() {
  return (
    <Screen header={<TabHeader title="Today" />}>
      <SyncNotice />
      <Loaded query={useToday()}>
        {(today) =>
          today.words > 0 ? (
            <Overview today={today} />
          ) : (
            <EmptyState
              title="No words yet – import your first list"
              text="Paste words, open a file or photograph a page."
            >
              <Button label="Import" onPress={openImport} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
