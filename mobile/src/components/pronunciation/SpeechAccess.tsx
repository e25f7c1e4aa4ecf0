import { Button, TextButton } from '@/components/ui/Button';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/use-action';
import type { RecogniserState } from '@/hooks/use-recogniser';
import { saveSettings } from '@/services/settings';

import { PLATFORM_TEXT } from './speech-text';

/** Says what stands in the way of recording, and offers the step that clears it. */
export function SpeechObstacle({ recogniser: { obstacle, askPermission } }: { recogniser: RecogniserState }) {
  const allow = useAction(async () => {
    if (obstacle === 'consent') {
      await saveSettings({ speechServiceAllowed: true });
    }
    await askPermission();
  });

  switch (obstacle) {
    case 'unavailable':
      return <Notice problem text={PLATFORM_TEXT.unavailable} />;
    case 'denied':
      return <PermissionNotice text={PLATFORM_TEXT.denied} />;
    case 'consent':
      return (
        <Notice
          text={`To turn your voice into text, recordings may be sent to ${PLATFORM_TEXT.service}. This app keeps only the text and the score.`}
        >
          <Button label="Allow speech service" busy={allow.busy} onPress={allow.run} />
        </Notice>
      );
    case 'permission':
      return (
        <Notice text="The app needs the microphone to hear you. It listens only while you record.">
          <Button label="Allow microphone" busy={allow.busy} onPress={allow.run} />
        </Notice>
      );
    default:
      return null;
  }
}

/** Says where recordings go, and lets the learner change that. */
export function SpeechPrivacy({
  recogniser: { route, obstacle, download },
}: {
  recogniser: RecogniserState;
}) {
  const withdraw = useAction(() => saveSettings({ speechServiceAllowed: false }));
  return (
    <>
      {route === 'device' && <Txt kind="caption">Your voice is recognised on this phone, and not kept.</Txt>}
      {route !== 'device' && obstacle === null && (
        <>
          <Txt kind="caption">{`Recordings may be sent to ${PLATFORM_TEXT.service}.`}</Txt>
          <TextButton label="Stop using the speech service" onPress={withdraw.run} />
        </>
      )}
      {download && (
        <Button
          kind="secondary"
          label="Download English"
          detail="Keeps recordings on this phone"
          busy={download.busy}
          onPress={download.run}
        />
      )}
    </>
  );
}
