import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { DocumentSummary } from '@/database/repositories/documents';
import type { QueryState } from '@/hooks/useDatabaseQuery';

import { DocumentCard } from './DocumentCard';
import { ListFallback, type ListFallbackProps } from '../layout/ListFallback';
import { VirtualList } from '../layout/VirtualList';

const COLUMN_COUNT = 2;

interface DocumentGridProps extends ListFallbackProps {
  query: QueryState<DocumentSummary[]>;
  searchText?: string;
  /** Scrolls with the grid, and is shown in every state. */
  header?: ReactNode;
  /** Shown only below documents. */
  footer?: ReactNode;
}

export function DocumentGrid({
  query,
  searchText,
  header,
  footer,
  ...fallbackProps
}: DocumentGridProps): ReactNode {
  const documents = query.isError ? [] : (query.data ?? []);
  return (
    <VirtualList
      data={documents}
      numColumns={COLUMN_COUNT}
      keyExtractor={(document) => document.id}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, index % COLUMN_COUNT === 0 ? styles.leftCell : styles.rightCell]}>
          <DocumentCard document={item} searchText={searchText} />
        </View>
      )}
      ListHeaderComponent={<>{header}</>}
      ListFooterComponent={<>{documents.length > 0 && footer}</>}
      ListEmptyComponent={<ListFallback query={query} {...fallbackProps} />}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingBottom: SPACING.md },
  leftCell: { paddingRight: SPACING.md / 2 },
  rightCell: { paddingLeft: SPACING.md / 2 },
});
