import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useContext, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { ScrollEndPaddingContext } from './ScreenLayout';

/** FlashList 2.0.2 can throw "not enough layouts" when its data shrinks. A remount recovers; other errors propagate. */
function LayoutErrorRecovery({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  useLayoutEffect(() => resetErrorBoundary(), [resetErrorBoundary]);
  if (!String(error).includes('not enough layouts')) throw error;
  return null;
}

/** A layout event can arrive after its cell is recycled or unmounted, and FlashList throws for the stale index. */
function ListCell({ onLayout, ...viewProps }: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}

/** FlashList with the app's padding, keyboard behaviour and workarounds. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const paddingBottom = useContext(ScrollEndPaddingContext);
  return (
    <ErrorBoundary FallbackComponent={LayoutErrorRecovery}>
      <FlashList
        // With anchoring enabled, re-sorting scrolls to the new index of the first visible row.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
        {...props}
      />
    </ErrorBoundary>
  );
}
