import { relativeDay } from '@vocab/core/wording';

import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Panel';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Txt } from '@/components/ui/Txt';
import { useStored } from '@/hooks/use-stored';
import { useDay } from '@/hooks/use-today';
import { loadRecentAttempts } from '@/services/pronunciation';

import { gradeOf } from './ScorePanel';

export function RecentAttempts({ wordId }: { wordId: string }) {
  const query = useStored(['attempts', wordId], () => loadRecentAttempts(wordId));
  const today = useDay();
  return (
    <Loaded query={query}>
      {(attempts) =>
        attempts.length > 0 && (
          <Section title="Recent attempts">
            <RowGroup>
              {attempts.map(({ id, transcript, day, score }) => (
                <Row key={id} label={`“${transcript}”`} detail={relativeDay(day, today)}>
                  <Txt kind="button" tone={gradeOf(score).tone} testID="attempt-score">
                    {score}
                  </Txt>
                </Row>
              ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}
