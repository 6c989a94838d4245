import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { PagedQueryState, QueryState } from '@/hooks/useDatabaseQuery';

import { CardSegment } from './CardSegment';
import { ListFallback, type ListFallbackProps } from './ListFallback';
import { buildListItems, type ListItem, type ListSection } from './listItems';
import { VirtualList } from './VirtualList';
import { SectionHeader } from '../ui/SectionHeader';

interface ListLayoutProps<Data, Row> extends ListFallbackProps {
  /** A paged query loads more at the end of the list, and scrolls to the top when its key changes. */
  query: QueryState<Data> & Partial<Pick<PagedQueryState<Row>, 'loadMore' | 'listKey'>>;
  getSections(data: Data): ListSection<Row>[];
  getRowKey(row: Row): string;
  renderRow(row: Row, rowIndex: number): ReactNode;
  /** Stays above the list: the search field and filter chips. */
  toolbar?: ReactNode;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  /** Shown beside the list. */
  sidebar?: ReactNode;
  /** Each new object scrolls to the header of `sectionKey` once, as soon as that section is loaded. */
  scrollRequest?: { sectionKey: string };
}

/** A virtualized list of card sections that owns the loading, error, empty and no-match states. */
export function ListLayout<Data, Row>({
  query,
  getSections,
  getRowKey,
  renderRow,
  toolbar,
  header,
  sidebar,
  scrollRequest,
  ...fallbackProps
}: ListLayoutProps<Data, Row>): ReactNode {
  const listRef = useRef<FlashListRef<ListItem<Row>>>(null);
  const handledRequestRef = useRef<typeof scrollRequest>(undefined);
  const items =
    query.isError || query.data === undefined ? [] : buildListItems(getSections(query.data), getRowKey);
  const requestedIndex = scrollRequest
    ? items.findIndex((item) => item.key === scrollRequest.sectionKey)
    : -1;
  const hasHeader = Boolean(header);

  useEffect(() => {
    // A header may contain the control that changed the key, so it must not move.
    if (!hasHeader) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.listKey, hasHeader]);

  useEffect(() => {
    if (requestedIndex === -1 || handledRequestRef.current === scrollRequest) return;
    handledRequestRef.current = scrollRequest;
    listRef.current?.scrollToIndex({ index: requestedIndex, animated: false });
  }, [scrollRequest, requestedIndex]);

  function renderItem({ item }: { item: ListItem<Row> }): ReactElement {
    if (item.type === 'header') return <SectionHeader {...item.header} />;
    return (
      <CardSegment isFirst={item.rowIndex === 0} isLast={item.isLast}>
        {renderRow(item.row, item.rowIndex)}
      </CardSegment>
    );
  }

  return (
    <View style={styles.container}>
      {Boolean(toolbar) && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.body}>
        <View style={styles.container}>
          <VirtualList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            onEndReached={query.loadMore}
            onEndReachedThreshold={1}
            ListHeaderComponent={<>{header}</>}
            ListEmptyComponent={<ListFallback query={query} {...fallbackProps} />}
          />
        </View>
        {items.length > 0 && sidebar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  body: { flex: 1, flexDirection: 'row' },
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
