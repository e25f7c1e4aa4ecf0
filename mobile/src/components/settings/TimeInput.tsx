import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { useScheme } from '@/hooks/use-colours';

export interface TimeInputProps {
  name: string;
  /** "HH:mm". */
  value: string;
  onChange(value: string): void;
}

export function TimeInput({ name, value, onChange }: TimeInputProps) {
  const scheme = useScheme();
  // A time of day has no zone. Showing it in UTC keeps the phone's zone, which can change, out of it.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onChange(event: DateTimePickerEvent, date?: Date) {
      if (event.type === 'set' && date) {
        onChange(date.toISOString().slice(11, 16));
      }
    },
  } as const;

  if (Platform.OS === 'android') {
    return (
      <TextButton
        label={value}
        name={`${name}, ${value}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return <DateTimePicker {...picker} accessibilityLabel={name} themeVariant={scheme} />;
}
