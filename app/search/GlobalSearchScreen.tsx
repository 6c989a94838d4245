import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/layout/StateMessage';
import { RadioFilterBar } from '@/components/ui/RadioFilterBar';
import { SPACING } from '@/constants/tokens';
import { SEARCH_GROUPS, type SearchGroup } from '@/database/repositories/globalSearch';
import { normalizeSearchText } from '@/domain/searchText';

import { SearchResultList } from './SearchResultList';

export function GlobalSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedGroup, setSelectedGroup] = useState<SearchGroup | null>(null);
  // The results render at a lower priority than the input, so a keystroke interrupts them.
  const deferredSearchText = useDeferredValue(searchText);

  return (
    <ScreenLayout title={t('search.title')}>
      <View style={styles.toolbar}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
        <RadioFilterBar
          options={SEARCH_GROUPS.map((value) => ({ value, label: t(`search.groups.${value}`) }))}
          selectedValue={selectedGroup}
          onSelect={setSelectedGroup}
        />
      </View>
      {normalizeSearchText(deferredSearchText) === '' ? (
        <ScrollContent>
          <StateMessage icon="search-outline" message={t('search.prompt')} />
        </ScrollContent>
      ) : (
        <SearchResultList
          // A new list for each group, so that it never shows the previous group's rows while it loads.
          key={selectedGroup}
          searchText={deferredSearchText}
          selectedGroup={selectedGroup}
          onSelectGroup={setSelectedGroup}
          onChangeSearchText={setSearchText}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
