import type { TFunction } from 'i18next';

import type { ListSection } from '@/components/layout/listItems';
import type { ImportPlan } from '@/services/import/ImportPlan';

export interface ProblemRow {
  rowNumber: number;
  messages: string[];
  isRejected: boolean;
}

export type ImportListRow = ProblemRow | ImportPlan['newRecords'][number];

/** Returns one entry per row with an issue: the rejected rows, then those with warnings only. */
export function listProblemRows({ errors, warnings }: ImportPlan): ProblemRow[] {
  const rowsByNumber = new Map<number, ProblemRow>();
  for (const [issueIndex, { rowNumber, message }] of [...errors, ...warnings].entries()) {
    const row = rowsByNumber.get(rowNumber) ?? {
      rowNumber,
      messages: [],
      isRejected: issueIndex < errors.length,
    };
    row.messages.push(message);
    rowsByNumber.set(rowNumber, row);
  }
  return [...rowsByNumber.values()];
}

export function buildImportSections(plan: ImportPlan, t: TFunction): ListSection<ImportListRow>[] {
  const sections = [
    { key: 'problems', rows: listProblemRows(plan) },
    { key: 'new', rows: plan.newRecords },
    { key: 'existing', rows: plan.existingRecords },
  ] as const;
  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ key, rows }) => ({ key, rows, header: { title: t(`transfer.${key}`), count: rows.length } }));
}
