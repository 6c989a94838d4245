import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchField } from '@/components/forms/SearchField';
import { KnowledgeRow } from '@/components/knowledge/KnowledgeRow';
import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import { RadioFilterBar } from '@/components/ui/RadioFilterBar';
import type { KnowledgeFilter } from '@/database/repositories/knowledgeEntries';
import { useKnowledgeCategoriesQuery, useKnowledgeSearchQuery } from '@/hooks/useKnowledgeQueries';
import type { LabeledAction } from '@/hooks/useToast';

import type { ScreenProps } from '../navigation/types';

const NO_FILTER: KnowledgeFilter = { searchText: '', category: null };

export function KnowledgeListScreen({ navigation }: ScreenProps<'Knowledge'>): ReactNode {
  const { t } = useTranslation();
  const [{ searchText, category: chosenCategory }, setFilter] = useState(NO_FILTER);
  const categories = useKnowledgeCategoriesQuery().data ?? [];
  // A category ceases to exist with its last entry.
  const category = categories.find((name) => name === chosenCategory) ?? null;
  const query = useKnowledgeSearchQuery({ searchText, category });
  const addAction: LabeledAction = {
    label: t('knowledge.add'),
    onPress: () => navigation.navigate('KnowledgeForm', { category: category ?? undefined }),
  };

  return (
    <ScreenLayout
      title={t('knowledge.title')}
      headerActions={<IconButton variant="primary" icon="add" {...addAction} />}
    >
      <ListLayout
        query={query}
        toolbar={
          <>
            <SearchField
              placeholder={t('knowledge.searchPlaceholder')}
              value={searchText}
              onChangeText={(text) => setFilter({ searchText: text, category })}
            />
            {categories.length > 0 && (
              <RadioFilterBar
                options={categories.map((name) => ({ value: name, label: name }))}
                selectedValue={category}
                onSelect={(name) => setFilter({ searchText, category: name })}
              />
            )}
          </>
        }
        getSections={(entries) => toSingleSection(entries)}
        getRowKey={(entry) => entry.id}
        renderRow={(entry) => <KnowledgeRow entry={entry} searchText={searchText} />}
        emptyState={{ icon: 'bulb-outline', message: t('knowledge.empty'), action: addAction }}
        onClearFilters={searchText === '' && category === null ? undefined : () => setFilter(NO_FILTER)}
      />
    </ScreenLayout>
  );
}
