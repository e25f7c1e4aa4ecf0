import { forecast, FORECAST_DAYS, type DayCount } from '@vocab/core/trends';
import { counted, shortDate } from '@vocab/core/wording';
import { useState } from 'react';

import { PaywallScreen } from '@/components/paywall/PaywallScreen';
import { Header } from '@/components/ui/Header';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Panel';
import { ButtonRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { WordRow } from '@/components/word/WordRow';
import { useListPicker } from '@/hooks/use-list-picker';
import { useLists } from '@/hooks/use-lists';
import { useIsPro } from '@/hooks/use-plan';
import { useStored } from '@/hooks/use-stored';
import { useDay, useToday } from '@/hooks/use-today';
import type { ListSummary } from '@/services/lists';
import { loadHardestWords, loadMasteryCurve } from '@/services/stats';

import { Chart } from './Chart';

const pointsOf = (counts: DayCount[]) =>
  counts.map(({ day, words }) => ({ label: shortDate(day), value: words }));

function MasteryCurve({ lists, first }: { lists: ListSummary[]; first: ListSummary }) {
  const [chosenId, setChosenId] = useState<string>();
  const list = lists.find(({ id }) => id === chosenId) ?? lists.find(({ mastered }) => mastered > 0) ?? first;
  const day = useDay();
  const curve = useStored(['mastery', list.id, day], () => loadMasteryCurve(list.id, day));
  const pickList = useListPicker();
  return (
    <Section title="Mastery by list">
      <RowGroup>
        <ButtonRow
          icon="lists"
          label={list.name}
          detail={`${list.mastered} of ${counted(list.words, 'word')} mastered. Tap for another list.`}
          onPress={async () => setChosenId((await pickList('Show the curve of', lists))?.id ?? list.id)}
        />
      </RowGroup>
      <Loaded query={curve}>
        {(counts) => (
          <Chart
            title="Words mastered"
            shape="line"
            points={list.mastered > 0 ? pointsOf(counts) : []}
            empty="No word in this list is mastered yet."
          />
        )}
      </Loaded>
    </Section>
  );
}

function Report() {
  const [lists, today, hardest] = [useLists(), useToday(), useStored(['hardest'], loadHardestWords)];
  return (
    <Screen header={<Header title="Detailed report" />}>
      <Loaded query={lists}>{(all) => all[0] && <MasteryCurve lists={all} first={all[0]} />}</Loaded>
      <Section title={`The next ${FORECAST_DAYS} days`}>
        <Loaded query={today}>
          {({ schedule, day }) => (
            <Chart
              title="Words by the day of their next review"
              shape="bars"
              points={pointsOf(forecast(schedule, day))}
              empty="No reviews are scheduled."
            />
          )}
        </Loaded>
      </Section>
      <Section title="Hardest words">
        <Loaded query={hardest}>
          {(words) =>
            words.length > 0 ? (
              words.map((word) => (
                <WordRow key={word.id} word={word} remark={counted(word.lapses, 'lapse')} />
              ))
            ) : (
              <Txt kind="small">You haven’t missed a word yet.</Txt>
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

export function ReportScreen() {
  return useIsPro() ? <Report /> : <PaywallScreen reason="The detailed report is part of Pro." />;
}
