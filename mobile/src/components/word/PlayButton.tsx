import { IconButton } from '@/components/ui/Button';
import { say } from '@/device/voice';
import { showFailure } from '@/hooks/notices';

export function PlayButton({ headword }: { headword: string }) {
  return (
    <IconButton
      icon="sound"
      name="Play pronunciation"
      colour="link"
      onPress={() => say(headword).catch(showFailure)}
    />
  );
}
