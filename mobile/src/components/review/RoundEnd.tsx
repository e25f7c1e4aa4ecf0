import { counted } from '@vocab/core/wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { nextReviewText } from '@/components/today/today-text';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useKeys } from '@/hooks/use-keys';
import type { Round } from '@/hooks/use-round';
import { useStored } from '@/hooks/use-stored';
import { useToday } from '@/hooks/use-today';
import { loadRound, type RoundSource } from '@/services/review';

import { RoundSummary } from './RoundSummary';

export function RoundEnd({
  header,
  source,
  round,
}: {
  header: ReactNode;
  source: RoundSource;
  round: Round;
}) {
  const { data: today } = useToday();
  const { data: waiting = 0 } = useStored(['next-round', source], async () =>
    source.kind === 'practice' ? 0 : (await loadRound(source)).length,
  );
  const done = source.kind === 'practice' ? goBack : () => router.dismissTo('/');
  useKeys({ ' ': waiting > 0 ? round.start : done, z: round.undo });

  const footer = (
    <>
      {waiting > 0 && (
        <Button
          label="Keep going"
          detail={
            source.kind === 'due' && today ? `${counted(today.due, 'word')} still due` : `${waiting} more`
          }
          onPress={round.start}
        />
      )}
      <Button kind={waiting > 0 ? 'secondary' : 'primary'} label="Done" onPress={done} />
    </>
  );

  const goalMet = source.kind === 'new' && today && today.unseen > 0 && today.newLeft === 0;
  return (
    <Screen header={header} footer={footer}>
      {round.history.length > 0 ? (
        <RoundSummary
          answers={round.history.map(({ answer }) => answer)}
          dueTomorrow={today?.dueTomorrow ?? null}
        />
      ) : (
        <EmptyState
          title="All caught up"
          text={
            goalMet
              ? 'You have met today’s goal. Raise it in Settings to learn more.'
              : today && nextReviewText(today)
          }
        />
      )}
    </Screen>
  );
}
