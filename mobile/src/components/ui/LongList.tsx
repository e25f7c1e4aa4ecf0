import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** In rows. */
export const SCREENFUL = 8;

/** Draws about a screenful at first, and little more than is in view afterward. */
export function LongList<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={SCREENFUL}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
