import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { InlineForm } from '@/components/ui/InlineForm';
import { Loaded } from '@/components/ui/Loaded';
import { LongList } from '@/components/ui/LongList';
import { Screen } from '@/components/ui/Screen';
import { useLists } from '@/hooks/use-lists';
import { startEmptyList } from '@/services/lists';

import { ListRow } from './ListRow';

export function ListsScreen() {
  const lists = useLists();
  const [naming, setNaming] = useState(false);

  async function start(name: string): Promise<void> {
    const id = await startEmptyList(name);
    setNaming(false);
    router.push(`/lists/${id}`);
  }

  return (
    <Screen fixed header={<TabHeader title="Lists" />}>
      <View className="border-b border-rule px-4 py-3">
        {naming ? (
          <InlineForm
            label="List name"
            placeholder="List name"
            action="Create"
            onSubmit={start}
            onCancel={() => setNaming(false)}
          />
        ) : (
          <View className="flex-row gap-2.5">
            <Button className="flex-1" label="Import" onPress={() => router.push('/import')} />
            <Button className="flex-1" kind="secondary" label="New list" onPress={() => setNaming(true)} />
          </View>
        )}
      </View>
      <GestureHandlerRootView>
        <LongList
          data={lists.data}
          renderItem={({ item }) => <ListRow list={item} />}
          ListEmptyComponent={
            <View className="px-4">
              <Loaded query={lists}>
                {() => (
                  <EmptyState
                    title="No lists yet"
                    text="Import a list, or start an empty one and add words as you meet them."
                  />
                )}
              </Loaded>
            </View>
          }
        />
      </GestureHandlerRootView>
    </Screen>
  );
}
