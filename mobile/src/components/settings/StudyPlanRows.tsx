import { DAILY_GOAL } from '@vocab/core/limits';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Txt } from '@/components/ui/Txt';
import { haptic } from '@/device/haptics';
import { showFailure } from '@/hooks/notices';
import { saveSettings, stepDailyGoal } from '@/services/settings';
import { useSettings } from '@/state/settings';

import { NotificationStatus } from './NotificationStatus';
import { TimeInput } from './TimeInput';

function step(direction: 1 | -1): void {
  haptic('tick');
  stepDailyGoal(direction).catch(showFailure);
}

export function StudyPlanRows() {
  const dailyGoal = useSettings((settings) => settings.dailyGoal);
  const reminderTime = useSettings((settings) => settings.reminderTime);
  return (
    <>
      <RowGroup>
        <Row icon="target" label="Daily goal" detail="New words a day">
          <View className="flex-row items-center">
            <IconButton
              icon="minus"
              name="Lower the daily goal"
              colour="link"
              disabled={dailyGoal <= DAILY_GOAL.min}
              onPress={() => step(-1)}
            />
            <Txt kind="lead" testID="daily-goal" aria-live="polite" className="min-w-8 text-center">
              {dailyGoal}
            </Txt>
            <IconButton
              icon="plus"
              name="Raise the daily goal"
              colour="link"
              disabled={dailyGoal >= DAILY_GOAL.max}
              onPress={() => step(1)}
            />
          </View>
        </Row>
        <Row icon="bell" label="Reminder time">
          <TimeInput
            name="Reminder time"
            value={reminderTime}
            onChange={(time) => saveSettings({ reminderTime: time }).catch(showFailure)}
          />
        </Row>
      </RowGroup>
      <NotificationStatus />
    </>
  );
}
