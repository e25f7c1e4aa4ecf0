import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showFailure } from '@/hooks/notices';
import { useBackUp } from '@/hooks/use-backup';
import { saveSettings } from '@/services/settings';
import { useSettings } from '@/state/settings';

export function BackupTip() {
  const seen = useSettings((settings) => settings.backupTipSeen);
  const backUp = useBackUp();
  if (seen) {
    return null;
  }
  return (
    <Notice text="Your words are kept on this device and left out of its cloud backup. A backup file is how you move them to a new phone.">
      <View className="flex-row justify-end">
        <TextButton label="Got it" onPress={() => saveSettings({ backupTipSeen: true }).catch(showFailure)} />
        <TextButton label="Back up now" disabled={backUp.busy} onPress={backUp.run} />
      </View>
    </Notice>
  );
}
