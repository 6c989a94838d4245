import {
  listCustomerRanking,
  listCustomersWithoutSales,
  type CustomerWithoutSales,
  type RankedCustomer,
} from '@/database/repositories/customerSales';
import {
  getSalesProgress,
  getSalesSummary,
  listDailySales,
  type DailySales,
  type SalesProgress,
  type SalesSummary,
} from '@/database/repositories/salesProgress';
import { findPreviousSalesTarget } from '@/database/repositories/salesTargets';
import type { SalesPeriod } from '@/domain/salesPeriod';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export type CustomerSalesList = 'ranking' | 'withoutSales';

export function useSalesSummaryQuery(period: SalesPeriod): QueryState<SalesSummary> {
  return useDatabaseQuery(['salesSummary', period], (executor) => getSalesSummary(executor, period));
}

export function useSalesProgressQuery(period: SalesPeriod): QueryState<SalesProgress> {
  return useDatabaseQuery(['salesProgress', period], (executor) => getSalesProgress(executor, period));
}

export function useDailySalesQuery(period: SalesPeriod, customerId?: string): QueryState<DailySales[]> {
  return useDatabaseQuery(['dailySales', period, customerId], (executor) =>
    listDailySales(executor, period, customerId),
  );
}

export function usePreviousTargetQuery(period: SalesPeriod): QueryState<number | null> {
  return useDatabaseQuery(['previousTarget', period], (executor) =>
    findPreviousSalesTarget(executor, period),
  );
}

export function useCustomerSalesQuery(
  period: SalesPeriod,
  list: CustomerSalesList,
): PagedQueryState<RankedCustomer | CustomerWithoutSales> {
  const listRows = list === 'ranking' ? listCustomerRanking : listCustomersWithoutSales;
  return usePagedQuery<RankedCustomer | CustomerWithoutSales>(
    ['customerSales', period, list],
    (executor, limit) => listRows(executor, period, limit),
  );
}
