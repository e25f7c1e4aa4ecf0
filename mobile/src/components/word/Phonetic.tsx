import ipaFont from '@expo-google-fonts/noto-sans-mono/400Regular/NotoSansMono_400Regular.ttf';
import { useFonts } from 'expo-font';

import { Txt } from '@/components/ui/Txt';

/** System monospace fonts lack some IPA symbols, so one that has them all is bundled. */
export function Phonetic({ text, large }: { text: string | null; large?: boolean }) {
  const [loaded] = useFonts({ ipa: ipaFont });
  if (!text) {
    return null;
  }
  return (
    <Txt
      kind={large ? 'meaning' : 'small'}
      tone="support"
      className="shrink"
      style={loaded && { fontFamily: 'ipa' }}
    >
      {text}
    </Txt>
  );
}
