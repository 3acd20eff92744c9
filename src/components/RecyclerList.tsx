import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ComponentPropsWithRef, ReactNode, RefAttributes } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

interface CellProps extends ComponentPropsWithRef<typeof View> {
  index: number;
}

/**
 * A cell's layout event can arrive after the data has become shorter than its index. FlashList then
 * throws outside any error boundary, which ends the app.
 */
function Cell({ index, onLayout, ...viewProps }: CellProps): ReactNode {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A list that mounts only the visible items. */
export function RecyclerList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // When enabled, a new first item is outside the viewport, and the list follows an item that moves.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
