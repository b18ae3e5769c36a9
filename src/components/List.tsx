import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

type ListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'initialNumToRender'
  | 'ListHeaderComponent'
  | 'ListEmptyComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
>;

/** A virtualised screen body. Items are keyed by `id` and carry their own bottom margin. */
export function List<Item extends { id: string }>(props: ListProps<Item>): ReactNode {
  const { tw } = useTheme();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow px-4 pb-1`}
      initialNumToRender={7}
      maxToRenderPerBatch={4}
      windowSize={5}
      onEndReachedThreshold={1.5}
      {...props}
    />
  );
}
