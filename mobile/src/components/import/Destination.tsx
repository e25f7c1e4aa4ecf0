import { View } from 'react-native';

import { TextButton } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Txt } from '@/components/ui/Txt';
import { useListPicker } from '@/hooks/use-list-picker';
import type { ListSummary } from '@/services/lists';

interface Props {
  lists: ListSummary[];
  /** Null for a new list. */
  chosen: ListSummary | null;
  name: string;
  suggestedName: string;
  nameError: string | null;
  onChoose(list: ListSummary | null): void;
  onRename(name: string): void;
}

export function Destination({ lists, chosen, name, suggestedName, nameError, onChoose, onRename }: Props) {
  const pickList = useListPicker();
  const choose = async () => onChoose((await pickList('Add the words to', lists)) ?? null);

  if (chosen) {
    return (
      <View className="flex-row items-center">
        <Txt kind="row" className="flex-1">{`Adding to “${chosen.name}”`}</Txt>
        <TextButton label="Make a new list" onPress={() => onChoose(null)} />
      </View>
    );
  }
  return (
    <View>
      <Field
        label="List name"
        placeholder={suggestedName}
        value={name}
        error={nameError}
        onChangeText={onRename}
      />
      {lists.length > 0 && (
        <View className="items-end">
          <TextButton label="Add to an existing list" onPress={choose} />
        </View>
      )}
    </View>
  );
}
