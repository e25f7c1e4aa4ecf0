import { router } from 'expo-router';

import { TextButton } from '@/components/ui/Button';
import { Choices } from '@/components/ui/Choices';
import { TabHeader } from '@/components/ui/Header';
import { Section } from '@/components/ui/Panel';
import { ButtonRow, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { showFailure } from '@/hooks/notices';
import { openLicences } from '@/services/licences';
import { saveSettings } from '@/services/settings';
import { useSettings } from '@/state/settings';

import { DataRows } from './DataRows';
import { ProRows } from './ProRows';
import { StudyPlanRows } from './StudyPlanRows';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const theme = useSettings((settings) => settings.theme);
  const hapticsOn = useSettings((settings) => settings.hapticsOn);
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <Section title="Study">
        <StudyPlanRows />
        <RowGroup>
          <ButtonRow
            icon="calendar"
            label="Reminders and calendar"
            onPress={() => router.push('/schedule')}
          />
        </RowGroup>
      </Section>
      <Section title="Look and feel">
        <Choices
          look="segments"
          name="Theme"
          options={THEMES}
          value={theme}
          onChange={(chosen) => saveSettings({ theme: chosen }).catch(showFailure)}
        />
        <RowGroup>
          <SwitchRow
            icon="vibrate"
            label="Haptics"
            value={hapticsOn}
            onChange={(on) => saveSettings({ hapticsOn: on }).catch(showFailure)}
          />
        </RowGroup>
      </Section>
      <Section title="Pro">
        <ProRows />
      </Section>
      <Section title="Your data">
        <DataRows />
        <Txt kind="caption">
          Without sync, your words stay on this device. To move to a new phone, back up to a file and restore
          it there.
        </Txt>
      </Section>
      <TextButton label="Credits and licences" onPress={() => openLicences().catch(showFailure)} />
    </Screen>
  );
}
