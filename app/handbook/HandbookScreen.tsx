import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { SearchField } from '@/components/forms/SearchField';
import { DocumentGrid } from '@/components/handbook/DocumentGrid';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { RadioFilterBar } from '@/components/ui/RadioFilterBar';
import { MAX_DOCUMENT_COUNT } from '@/constants/limits';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { DocumentFilter } from '@/database/repositories/documents';
import { DOCUMENT_CATEGORIES } from '@/domain/document';
import { useDocumentCountQuery, useDocumentSearchQuery } from '@/hooks/useDocumentQueries';
import { useThemeColors } from '@/hooks/useThemeColors';

import { useAddDocument } from './useAddDocument';

const NO_FILTER: DocumentFilter = { searchText: '', category: null };

function CapacityBar(): ReactNode {
  const { t } = useTranslation();
  const documentCount = useDocumentCountQuery().data;
  return (
    <View style={styles.capacity}>
      <View style={styles.fill}>
        <ProgressBar
          fraction={(documentCount ?? 0) / MAX_DOCUMENT_COUNT}
          label={t('handbook.capacityLabel')}
        />
      </View>
      <AppText variant="secondary" color="textSecondary" isNumeric>
        {t('handbook.capacity', { documentCount: documentCount ?? '–' })}
      </AppText>
    </View>
  );
}

export function HandbookScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useDocumentSearchQuery(filter);
  const { addAction, isPicking, sheets } = useAddDocument({ category: filter.category ?? undefined });
  const isFiltered = filter.searchText !== '' || filter.category !== null;

  return (
    <ScreenLayout
      title={t('handbook.title')}
      headerActions={
        isPicking ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} style={styles.spinner} />
        ) : (
          <IconButton variant="primary" icon="add" {...addAction} />
        )
      }
    >
      <View style={styles.toolbar}>
        <SearchField
          placeholder={t('handbook.searchPlaceholder')}
          value={filter.searchText}
          onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        />
        <RadioFilterBar
          options={DOCUMENT_CATEGORIES.map((value) => ({ value, label: t(`handbook.categories.${value}`) }))}
          selectedValue={filter.category}
          onSelect={(category) => setFilter({ ...filter, category })}
        />
        <CapacityBar />
      </View>
      <DocumentGrid
        query={query}
        searchText={filter.searchText}
        emptyState={{ icon: 'folder-open-outline', message: t('handbook.empty'), action: addAction }}
        onClearFilters={isFiltered ? () => setFilter(NO_FILTER) : undefined}
      />
      {sheets}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  spinner: { width: MIN_TOUCH_SIZE },
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  capacity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
