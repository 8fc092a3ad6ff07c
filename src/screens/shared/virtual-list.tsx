import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// With scroll anchoring, a row inserted at the top would stay out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * In a browser an unfocused screen has `display: none`, so its rows measure 0 px and FlashList would render all of
 * them. A hidden Activity suspends the measuring.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Activity mode={isFocused || Platform.OS !== 'web' ? 'visible' : 'hidden'}>
      <FlashList
        CellRendererComponent={Platform.OS === 'web' ? WebCell : undefined}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </Activity>
  );
}

/** Web layout events are deferred, and FlashList throws if the stale handler of a recycled cell receives one. */
function WebCell({ onLayout, ...props }: ViewProps): ReactNode {
  const latestOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    latestOnLayout.current = onLayout;
  });
  return <View {...props} onLayout={(event) => latestOnLayout.current?.(event)} />;
}
