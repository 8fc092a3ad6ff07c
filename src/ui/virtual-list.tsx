import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { useLatest } from './use-latest';

// With scroll anchoring, a row inserted at the top would stay out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Platform.OS === 'web' ? WebCell : undefined}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

/** Web layout events are deferred, and FlashList throws if the stale handler of a recycled cell receives one. */
function WebCell({ onLayout, ...props }: ViewProps): ReactNode {
  const latestOnLayout = useLatest(onLayout);
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
