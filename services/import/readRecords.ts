import type { TFunction } from 'i18next';

import { processInChunks } from '@/utils/processInChunks';

import { findAliasGroupIndex, type ColumnAliases, type ColumnTarget } from './columnMapping';
import {
  IMPORT_CHUNK_SIZE,
  type ImportPlan,
  type ImportRequest,
  type PlannedRecord,
  type PlanningContext,
} from './ImportPlan';
import { cleanCell, getDataRows, getHeaders, type TableRow } from './importTable';
import { collectRowError, RowError } from './RowError';

// The label of a totals row, or the code fence around a table copied from a chat.
const FOOTER_LABEL_PATTERN = /^((合計|総計|小計|total)[\s:：\d件社]*|```\w*)$/i;
const FOOTER_VALUE_PATTERN = /^[\s\d,.¥円件社]*$/;

export interface MappedCell {
  /** The column's header, or its number when it has none. */
  label: string;
  /** Whether the header is a known name of the column's target. */
  isAlias: boolean;
  value: string;
}

export interface MappedRow {
  /** Returns the non-empty cells of `target` in reading order. */
  getCells(target: ColumnTarget): MappedCell[];
  addWarning(message: string): void;
}

interface RecordRules<Value> {
  aliases: ColumnAliases;
  /** Throws `RowError`. */
  readRow(row: MappedRow): Value;
  /** Rows with the same key are the same record. */
  getKey(value: Value): string;
  /** Throws `RowError`. */
  mergeRepeat(first: PlannedRecord<Value>, repeat: Value): Value;
}

type ReadResult<Value> = Pick<ImportPlan, 'mergedRowCount' | 'errors' | 'warnings'> & {
  recordsByKey: Map<string, PlannedRecord<Value>>;
};

export function toSingleLine(cell: MappedCell): string {
  return cell.value.replace(/\s*[\n\t]\s*/g, ' ');
}

export function getColumnLabels(headers: string[], t: TFunction): string[] {
  return headers.map(
    (header, columnIndex) =>
      header.replace(/\s*\n\s*/g, ' ') || t('transfer.columnNumber', { number: columnIndex + 1 }),
  );
}

/** Returns the columns of each target: known headers in reading order, then the others from left to right. */
function groupColumnsByTarget(
  request: ImportRequest,
  aliases: ColumnAliases,
  t: TFunction,
): Map<ColumnTarget, (Omit<MappedCell, 'value'> & { columnIndex: number })[]> {
  const columns = getColumnLabels(getHeaders(request.table), t)
    .map((label, columnIndex) => {
      const target = request.targets[columnIndex] ?? 'skip';
      const groupIndex = findAliasGroupIndex(aliases, target, label);
      return {
        label,
        columnIndex,
        target,
        isAlias: groupIndex !== -1,
        order: groupIndex === -1 ? aliases.length + columnIndex : groupIndex,
      };
    })
    .sort((first, second) => first.order - second.order);
  return new Map(
    request.targets.map((target) => [target, columns.filter((column) => column.target === target)]),
  );
}

function isFooterRow(cells: string[]): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return FOOTER_LABEL_PATTERN.test(label.trim()) && values.every((value) => FOOTER_VALUE_PATTERN.test(value));
}

function assertDataRow({ cells }: TableRow, headers: string[], t: TFunction): void {
  if (cells.slice(headers.length).some((cell) => cleanCell(cell) !== '')) {
    throw new RowError(t('transfer.issues.extraCells'));
  }
  const isRepeatedHeader = headers.every((header, columnIndex) => header === cleanCell(cells[columnIndex]));
  if (isRepeatedHeader || isFooterRow(cells)) {
    throw new RowError(t('transfer.issues.notData'));
  }
}

/** Two stray quotes in different rows form one valid cell. It has a line break and a whole row's delimiters. */
function containsWholeRows(cell: string, delimiter: string, columnCount: number): boolean {
  return columnCount > 1 && cell.includes('\n') && cell.split(delimiter).length >= columnCount;
}

/** Converts the data rows of `request` to records, and merges the rows that repeat a record. */
export async function readRecords<Value>(
  request: ImportRequest,
  rules: RecordRules<Value>,
  { t, onProgress }: PlanningContext,
): Promise<ReadResult<Value>> {
  const result: ReadResult<Value> = { recordsByKey: new Map(), mergedRowCount: 0, errors: [], warnings: [] };
  const headers = getHeaders(request.table);
  const columnsByTarget = groupColumnsByTarget(request, rules.aliases, t);

  function addRow(row: TableRow): void {
    const { rowNumber, cells } = row;
    const warningMessages: string[] = [];
    assertDataRow(row, headers, t);
    if (cells.some((cell) => containsWholeRows(cell, request.table.delimiter, headers.length))) {
      warningMessages.push(t('transfer.issues.embeddedRows'));
    }
    const value = rules.readRow({
      getCells: (target) =>
        columnsByTarget
          .get(target)
          ?.map(({ label, isAlias, columnIndex }) => ({
            label,
            isAlias,
            value: cleanCell(cells[columnIndex]),
          }))
          .filter((cell) => cell.value !== '') ?? [],
      addWarning: (message) => warningMessages.push(message),
    });

    const key = rules.getKey(value);
    const firstRecord = result.recordsByKey.get(key);
    if (firstRecord) {
      firstRecord.value = rules.mergeRepeat(firstRecord, value);
      result.mergedRowCount += 1;
    } else {
      result.recordsByKey.set(key, { rowNumber, value });
    }
    for (const message of warningMessages) result.warnings.push({ rowNumber, message });
  }

  function addRows(rows: TableRow[]): void {
    for (const row of rows) collectRowError(result.errors, row.rowNumber, () => addRow(row));
  }

  await processInChunks(getDataRows(request.table), IMPORT_CHUNK_SIZE, addRows, onProgress);
  return result;
}
