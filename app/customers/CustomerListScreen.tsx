import { useNavigation, type RouteProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupConsecutiveRows, toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { TabScreenLayout } from '@/components/layout/TabScreenLayout';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import type { CustomerFilter } from '@/database/repositories/customerLists';
import { CUSTOMER_SORTS, type CustomerSort } from '@/domain/customer';
import { getIndexSection, type IndexSection } from '@/domain/customerSortKey';
import { useCustomerCountsQuery, useCustomerListQuery } from '@/hooks/useCustomerQueries';
import { formatNumber } from '@/utils/numberFormat';

import { CustomerFilterBar } from './CustomerFilterBar';
import { CustomerListRow } from './CustomerListRow';
import { SectionIndexBar } from './SectionIndexBar';
import type { TabParamList } from '../navigation/types';

const EMPTY_FILTER: CustomerFilter = { searchText: '', status: null };

export function CustomerListScreen({ route }: { route: RouteProp<TabParamList, 'Customers'> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sort, setSort] = useState<CustomerSort>('kana');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [scrollRequest, setScrollRequest] = useState<{ sectionKey: string }>();

  // Each press on a dashboard count passes a new filter object, which replaces the current filter once.
  const requestedFilter = route.params?.filter ?? EMPTY_FILTER;
  const [appliedRequest, setAppliedRequest] = useState(EMPTY_FILTER);
  if (requestedFilter !== appliedRequest) {
    setAppliedRequest(requestedFilter);
    setFilter(requestedFilter);
  }

  const query = useCustomerListQuery(filter, sort);
  const counts = useCustomerCountsQuery().data;
  const isFiltered = filter.searchText !== '' || filter.status !== null;
  const addAction = {
    label: t('customers.add'),
    onPress: (): void => navigation.navigate('CustomerForm', {}),
  };

  function jumpToSection(section: IndexSection, startIndex: number): void {
    query.loadThrough(startIndex);
    setScrollRequest({ sectionKey: section });
  }

  return (
    <TabScreenLayout
      title={t('shell.tabs.customers')}
      subtitle={counts && formatNumber(counts.total)}
      headerActions={
        <>
          <IconButton
            variant="surface"
            icon="swap-vertical-outline"
            label={t('customers.sort')}
            onPress={() => setIsSortSheetOpen(true)}
          />
          <IconButton variant="primary" icon="add" {...addAction} />
        </>
      }
    >
      <ListLayout
        query={query}
        toolbar={<CustomerFilterBar filter={filter} counts={counts} onChange={setFilter} />}
        sidebar={
          sort === 'kana' &&
          filter.searchText === '' && <SectionIndexBar filter={filter} onJump={jumpToSection} />
        }
        scrollRequest={scrollRequest}
        getSections={(customers) =>
          sort === 'kana'
            ? groupConsecutiveRows(customers, (customer) => getIndexSection(customer.sortKey))
            : toSingleSection(customers)
        }
        getRowKey={(customer) => customer.id}
        renderRow={(customer) => <CustomerListRow customer={customer} searchText={filter.searchText} />}
        emptyState={{
          icon: 'people-outline',
          message: t('customers.empty'),
          action: addAction,
          secondaryAction: {
            label: t('transfer.importList'),
            onPress: () => navigation.navigate('Import', { kind: 'customers' }),
          },
        }}
        onClearFilters={isFiltered && counts?.total !== 0 ? () => setFilter(EMPTY_FILTER) : undefined}
      />
      {isSortSheetOpen && (
        <OptionSheet
          title={t('customers.sort')}
          options={CUSTOMER_SORTS.map((value) => ({ value, label: t(`customers.sorts.${value}`) }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </TabScreenLayout>
  );
}
