import type { PartOfSpeech } from '@vocab/core/card';

import { Txt, type Tone } from '@/components/ui/Txt';

const TONES: Partial<Record<PartOfSpeech, Tone>> = {
  noun: 'link',
  verb: 'success',
  'phrasal verb': 'success',
  'modal verb': 'success',
  adjective: 'warning',
  adverb: 'violet',
};

export function WordClass({ name }: { name: PartOfSpeech }) {
  return (
    <Txt kind="action" tone={TONES[name] ?? 'support'} className="italic">
      {name}
    </Txt>
  );
}
