import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  useFlashListContext,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A FlashList that shows items added at its top, and that may shrink while it is off screen. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/** Ignores a layout event whose `index` is no longer in the list. FlashList 2.0 throws on it. */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View onLayout={handleLayout} {...props} />;
}
