import type { TFunction } from 'i18next';

import { describeOrderProducts } from '@/components/orders/orderText';
import { describeRemainingAmount } from '@/components/sales/salesText';
import type { ActivitySummary } from '@/database/repositories/activityLists';
import type { DailyReport, NextVisits } from '@/database/repositories/dailyReport';
import type { OrderSummary } from '@/database/repositories/orderLists';
import { ACTIVITY_TYPES } from '@/domain/activity';
import { getSignedTotal, ORDER_KINDS } from '@/domain/order';
import type { DateFormatter } from '@/utils/dateFormatter';
import { formatPercentage, formatYen } from '@/utils/numberFormat';

export interface ReportLocale extends DateFormatter {
  t: TFunction;
}

function formatItem(text: string, detail: string | null, { t }: ReportLocale): string {
  return detail === null
    ? t('report.text.item', { text })
    : t('report.text.itemWithDetail', { text, detail });
}

/** A section without lines is omitted, which an empty string represents. */
function formatSection(title: string, lines: string[]): string {
  return lines.length === 0 ? '' : [`■ ${title}`, ...lines].join('\n');
}

function listSummaryLines({ activities, daySales }: DailyReport, { t }: ReportLocale): string[] {
  const separator = t('report.text.separator');
  const typeCounts = ACTIVITY_TYPES.flatMap((type) => {
    const activityCount = activities.filter((activity) => activity.type === type).length;
    return activityCount === 0
      ? []
      : t('report.text.typeCount', { type: t(`activities.types.${type}`), activityCount });
  });
  const orderCounts: string[] = [t('progress.orderCount', { count: daySales.saleCount })];
  if (daySales.returnCount > 0) orderCounts.push(t('progress.returnCount', { count: daySales.returnCount }));

  return [
    t('report.text.activityCounts', { counts: typeCounts.join(separator) || t('common.none') }),
    t('report.text.daySales', { amount: formatYen(daySales.netSales), counts: orderCounts.join(separator) }),
  ];
}

function listActivityLines(
  activity: ActivitySummary,
  { t, formatTime, formatDateWithWeekday }: ReportLocale,
): string[] {
  const heading = t('report.text.activity', {
    time: formatTime(activity.occurredAt),
    customer: activity.customerName,
    type: t(`activities.types.${activity.type}`),
  });
  const details = activity.content.split(/\r\n?|\n/).filter((line) => line.trim() !== '');
  if (activity.nextVisitDate !== null) {
    details.push(t('report.text.nextVisit', { date: formatDateWithWeekday(activity.nextVisitDate) }));
  }
  const indent = t('report.text.indent');
  return [heading, ...details.map((line) => indent + line)];
}

function formatOrder(order: OrderSummary, { t }: ReportLocale): string {
  return t('report.text.order', {
    customer: order.customerName ?? t('customers.deletedCustomer'),
    amount: formatYen(getSignedTotal(order)),
    products: describeOrderProducts(order, t),
  });
}

function listProgressLines(
  { date, periodSales }: DailyReport,
  { t, formatDate, formatDateRange }: ReportLocale,
): string[] {
  const { period, netSales, target, achievementRate, remainingAmount } = periodSales;
  const lines: string[] = [
    t('report.text.period', { period: formatDateRange(period.startDate, period.endDate) }),
    t('report.text.periodSales', { amount: formatYen(netSales), date: formatDate(date) }),
  ];
  if (target === null || remainingAmount === null) return lines;
  return [
    ...lines,
    t('report.text.target', { amount: formatYen(target) }),
    t('report.text.achievement', {
      rate: formatPercentage(achievementRate),
      remaining: describeRemainingAmount(remainingAmount, t),
    }),
  ];
}

function listNextVisitLines({ date, customers, totalCount }: NextVisits, locale: ReportLocale): string[] {
  const lines = [
    locale.formatDateWithWeekday(date),
    ...customers.map(({ name }) => formatItem(name, null, locale)),
  ];
  const hiddenCount = totalCount - customers.length;
  if (hiddenCount > 0) lines.push(locale.t('report.moreVisits', { hiddenCount }));
  return lines;
}

/** Returns the report as plain text for mail or chat. It uses no column alignment, so any font suits it. */
export function buildReportText(report: DailyReport, comment: string, locale: ReportLocale): string {
  const { t, formatDate, formatPattern } = locale;
  const { date, activities, orders, completedTasks, nextVisits } = report;
  const paragraphs = [
    t('report.text.title', { date: formatPattern(date, t('report.text.datePattern')) }),
    t('report.text.opening', { date: formatDate(date) }),
    formatSection(t('report.sections.summary'), listSummaryLines(report, locale)),
    formatSection(
      t('report.sections.activities'),
      activities.flatMap((activity) => listActivityLines(activity, locale)),
    ),
    ...ORDER_KINDS.map((kind) =>
      formatSection(
        t(`report.sections.${kind}`),
        orders.filter((order) => order.kind === kind).map((order) => formatOrder(order, locale)),
      ),
    ),
    formatSection(
      t('report.sections.completedTasks'),
      completedTasks.map((task) => formatItem(task.title, task.customerName, locale)),
    ),
    formatSection(t('report.sections.progress'), listProgressLines(report, locale)),
    formatSection(t('report.sections.nextVisits'), nextVisits ? listNextVisitLines(nextVisits, locale) : []),
    formatSection(t('report.comment'), comment.trim() === '' ? [] : [comment.trim()]),
    t('report.text.closing'),
  ];
  return paragraphs.filter((paragraph) => paragraph !== '').join('\n\n');
}
