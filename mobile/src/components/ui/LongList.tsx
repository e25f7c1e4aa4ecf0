import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Draws about a screenful at first, and little more than is in view afterward. */
export function LongList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
