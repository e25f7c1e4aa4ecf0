import { useState } from 'react';
import { View } from 'react-native';

import { StudyPlanRows } from '@/components/settings/StudyPlanRows';
import { Button, TextButton } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { notificationPermission } from '@/device/notification';
import { useAction } from '@/hooks/use-action';
import { useRestore } from '@/hooks/use-backup';
import { saveSettings } from '@/services/settings';

import { PastedList, ReviewWeek, SampleCard } from './Illustrations';

const PANELS = [
  {
    title: 'Bring your own words',
    text: 'Paste a list, open a file or photograph a page. No account is needed.',
    Picture: PastedList,
  },
  {
    title: 'Get a card for each',
    text: 'AI adds the meaning, the sound, examples, roots and a way to remember it.',
    Picture: SampleCard,
  },
  {
    title: 'Master them in a week',
    text: 'Each word comes back just as you would begin to forget it. Know it on day 7 and it is mastered.',
    Picture: ReviewWeek,
  },
  { title: 'Set your pace', text: 'You can change both later in Settings.', Picture: StudyPlanRows },
] as const;

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const finish = useAction(async () => {
    await notificationPermission?.request();
    await saveSettings({ onboarded: true });
  });
  const restore = useRestore();
  const { title, text, Picture } = PANELS[index] ?? PANELS[0];

  const footer = (
    <>
      {index < PANELS.length - 1 ? (
        <Button label="Next" onPress={() => setIndex(index + 1)} />
      ) : (
        <Button label="Get started" busy={finish.busy} onPress={finish.run} />
      )}
      {index > 0 ? (
        <TextButton label="Back" onPress={() => setIndex(index - 1)} />
      ) : (
        <TextButton label="Restore a backup" disabled={restore.busy} onPress={restore.run} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="grow justify-center gap-4 px-1">
        <Txt kind="label">{`Step ${index + 1} of ${PANELS.length}`}</Txt>
        <Txt kind="figure" role="heading">
          {title}
        </Txt>
        <Txt kind="meaning" tone="support" className="pb-3">
          {text}
        </Txt>
        <Picture />
      </View>
    </Screen>
  );
}
