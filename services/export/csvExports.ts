import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { Executor } from '@/database/Database';
import { listActivitiesInPeriod, type ActivitySummary } from '@/database/repositories/activityLists';
import { listAllCustomers, listAllCustomValues } from '@/database/repositories/customerTransfer';
import { listCustomFields } from '@/database/repositories/customFields';
import { listOrderLinesInPeriod, type ExportedOrderLine } from '@/database/repositories/periodExports';
import type { SalesPeriod } from '@/domain/salesPeriod';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvCell } from '@/utils/csv';
import { addIsoDays, countDaysBetween, toIsoDate } from '@/utils/isoDate';
import { yieldToEventLoop, type ProgressListener } from '@/utils/processInChunks';

import { EXPORTED_CUSTOMER_FIELDS } from '../import/customerColumns';

export const EXPORT_KINDS = ['customers', 'orderLines', 'activities'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

const DAYS_PER_QUERY = 31;

export interface ExportOptions {
  /** Ignored by the customer export. */
  period: SalesPeriod;
  t: TFunction;
  onProgress?: ProgressListener;
}

/** A header, and the function that returns a row's cell. */
type CsvColumn<Row> = [string, (row: Row) => CsvCell];

function formatBody<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  return formatCsvRows(rows.map((row) => columns.map(([, getCell]) => getCell(row))));
}

function addHeader<Row>(columns: CsvColumn<Row>[], body: string): string | null {
  return body === '' ? null : BYTE_ORDER_MARK + formatCsvRows([columns.map(([header]) => header)]) + body;
}

/** Reads a long period in slices, so that the screen stays responsive. */
async function exportPeriod<Row>(
  columns: CsvColumn<Row>[],
  listRows: (slice: SalesPeriod) => Promise<Row[]>,
  { period, onProgress }: ExportOptions,
): Promise<string | null> {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  let body = '';
  for (let startIndex = 0; startIndex < dayCount; startIndex += DAYS_PER_QUERY) {
    const endIndex = Math.min(startIndex + DAYS_PER_QUERY, dayCount);
    const rows = await listRows({
      startDate: addIsoDays(period.startDate, startIndex),
      endDate: addIsoDays(period.startDate, endIndex - 1),
    });
    body += formatBody(columns, rows);
    onProgress?.(endIndex / dayCount);
    await yieldToEventLoop();
  }
  return addHeader(columns, body);
}

async function exportCustomers(executor: Executor, { t }: ExportOptions): Promise<string | null> {
  const fields = await listCustomFields(executor);
  const values = await listAllCustomValues(executor);
  const valuesByKey = new Map(
    values.map(({ customerId, fieldId, value }) => [`${customerId}:${fieldId}`, value]),
  );
  const rows = (await listAllCustomers(executor)).map((customer) => ({
    ...customer,
    status: t(`customers.statuses.${customer.status}`),
    visitInterval: customer.visitInterval && t(`customers.intervals.${customer.visitInterval}`),
  }));

  type CustomerColumn = CsvColumn<(typeof rows)[number]>;
  const columns = [
    ...EXPORTED_CUSTOMER_FIELDS.map((field): CustomerColumn => [
      t(`customers.fields.${field}`),
      (row) => row[field],
    ]),
    ...fields.map(({ id, label }): CustomerColumn => [
      label,
      (row) => valuesByKey.get(`${row.id}:${id}`) ?? null,
    ]),
  ];
  return addHeader(columns, formatBody(columns, rows));
}

function exportOrderLines(executor: Executor, options: ExportOptions): Promise<string | null> {
  const { t } = options;
  const kindLabels = { sale: t('orders.kinds.sale'), return: t('orders.kinds.return') };
  const orderNumbersById = new Map<string, number>();

  function getOrderNumber(orderId: string): number {
    const orderNumber = orderNumbersById.get(orderId) ?? orderNumbersById.size + 1;
    orderNumbersById.set(orderId, orderNumber);
    return orderNumber;
  }

  return exportPeriod<ExportedOrderLine>(
    [
      [t('transfer.headers.orderNumber'), (line) => getOrderNumber(line.orderId)],
      [t('transfer.headers.date'), (line) => line.date],
      [t('customers.customer'), (line) => line.customerName ?? t('customers.deletedCustomer')],
      [t('transfer.headers.kind'), (line) => kindLabels[line.kind]],
      [t('transfer.targets.productCode'), (line) => line.productCode],
      [t('transfer.targets.productName'), (line) => line.productName],
      [t('transfer.headers.description'), (line) => line.description],
      [t('transfer.headers.quantity'), (line) => line.quantity],
      [t('transfer.targets.unitPrice'), (line) => line.unitPrice],
      // A return is negative, so that the column sums to net sales.
      [t('transfer.headers.amount'), (line) => (line.kind === 'return' ? -line.amount : line.amount)],
      [t('transfer.headers.note'), (line) => line.note],
    ],
    (slice) => listOrderLinesInPeriod(executor, slice),
    options,
  );
}

function exportActivities(executor: Executor, options: ExportOptions): Promise<string | null> {
  const { t } = options;
  return exportPeriod<ActivitySummary>(
    [
      [t('transfer.headers.date'), (activity) => toIsoDate(activity.occurredAt)],
      [t('transfer.headers.time'), (activity) => lightFormat(activity.occurredAt, 'HH:mm')],
      [t('customers.customer'), (activity) => activity.customerName],
      [t('activities.fields.type'), (activity) => t(`activities.types.${activity.type}`)],
      [t('activities.fields.content'), (activity) => activity.content],
      [t('customers.fields.nextVisitDate'), (activity) => activity.nextVisitDate],
    ],
    (slice) => listActivitiesInPeriod(executor, slice),
    options,
  );
}

/** Each exporter returns the text of a CSV file, or null when there are no rows. */
export const CSV_EXPORTERS: Record<
  ExportKind,
  (executor: Executor, options: ExportOptions) => Promise<string | null>
> = {
  customers: exportCustomers,
  orderLines: exportOrderLines,
  activities: exportActivities,
};
