import type { TFunction } from 'i18next';

import type { Write } from '@/database/Database';
import type { CustomerStatus } from '@/domain/customer';
import type { ProgressListener } from '@/utils/processInChunks';

import type { ColumnTarget } from './columnMapping';
import type { ImportTable } from './importTable';

export const IMPORT_KINDS = ['customers', 'products'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The number of rows processed between two yields to the event loop. */
export const IMPORT_CHUNK_SIZE = 500;

/** The input and every choice that the user can change in the preview. */
export interface ImportRequest {
  table: ImportTable;
  /** One target per column. */
  targets: ColumnTarget[];
  /** The status of new customers whose row has none. */
  defaultStatus: CustomerStatus;
  updatesExisting: boolean;
}

export interface PlanningContext {
  /** Translates row messages and the labels that are written to notes. */
  t: TFunction;
  generateId(): string;
  onProgress?: ProgressListener;
}

export interface RowIssue {
  rowNumber: number;
  message: string;
}

export interface PlannedRecord<Value> {
  rowNumber: number;
  value: Value;
}

/** Each data row is counted exactly once: in `newRecords`, `existingRecords`, `mergedRowCount` or `errors`. */
export interface ImportPlan<Value = { name: string }> {
  newRecords: PlannedRecord<Value>[];
  existingRecords: PlannedRecord<Value>[];
  /** Rows that repeat an earlier row of the same input. */
  mergedRowCount: number;
  errors: RowIssue[];
  /** Remarks on rows that are imported nevertheless. */
  warnings: RowIssue[];
  /** Writes the records. The caller provides the transaction. */
  write: Write<ProgressListener | undefined, void>;
}

/** Returns the new records, and the existing ones if the user chose to update them. */
export function listValuesToWrite<Value>(
  plan: Pick<ImportPlan<Value>, 'newRecords' | 'existingRecords'>,
  request: ImportRequest,
): Value[] {
  return [...plan.newRecords, ...(request.updatesExisting ? plan.existingRecords : [])].map(
    (record) => record.value,
  );
}
