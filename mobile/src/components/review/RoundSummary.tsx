import type { Word } from '@vocab/core/records';
import { summariseRound } from '@vocab/core/round';
import { percentage } from '@vocab/core/wording';

import { Section } from '@/components/ui/Panel';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { Txt } from '@/components/ui/Txt';
import { WordRow } from '@/components/word/WordRow';
import type { StoredAnswer } from '@/services/review';

function Words({ title, words }: { title: string; words: Word[] }) {
  if (words.length === 0) {
    return null;
  }
  return (
    <Section title={`${title} (${words.length})`}>
      {words.map((word) => (
        <WordRow key={word.id} word={word} />
      ))}
    </Section>
  );
}

export function RoundSummary({
  answers,
  dueTomorrow,
}: {
  answers: StoredAnswer[];
  dueTomorrow: number | null;
}) {
  const { answered, correct, missed, mastered } = summariseRound(answers);
  return (
    <>
      <Txt kind="figure" role="heading" aria-level={2} className="py-2 text-center">
        Round complete
      </Txt>
      <Tiles>
        <Tile value={answered} caption="Answers" />
        <Tile value={percentage(correct, answered)} unit="%" caption="Accuracy" tone="link" />
        <Tile value={dueTomorrow} caption="Due by tomorrow" />
      </Tiles>
      <Words title="Mastered" words={mastered} />
      <Words title="Missed" words={missed} />
    </>
  );
}
