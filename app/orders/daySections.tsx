import type { TFunction } from 'i18next';

import { toSingleSection, type ListSection } from '@/components/layout/listItems';
import { AmountText } from '@/components/sales/AmountText';
import type { OrderSummary } from '@/database/repositories/orderLists';
import { ORDER_KINDS } from '@/domain/order';
import type { SalesTotals } from '@/domain/salesProgress';

/** Splits a day that has returns into two sections. `totals` covers the whole day, even if `orders` is one page. */
export function buildDaySections(
  orders: OrderSummary[],
  totals: SalesTotals,
  t: TFunction,
): ListSection<OrderSummary>[] {
  if (totals.returnCount === 0) return toSingleSection(orders);

  const subtotals = {
    sale: { count: totals.saleCount, amount: totals.netSales + totals.returnAmount },
    return: { count: totals.returnCount, amount: -totals.returnAmount },
  };
  return ORDER_KINDS.map((kind): ListSection<OrderSummary> => ({
    key: kind,
    header: {
      title: t(`orders.sections.${kind}`),
      count: subtotals[kind].count,
      color: 'textSecondary',
      trailing: <AmountText variant="label" color="textSecondary" amount={subtotals[kind].amount} />,
    },
    rows: orders.filter((order) => order.kind === kind),
  })).filter((section) => section.rows.length > 0);
}
