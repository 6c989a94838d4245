import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/Database';
import { createTranslator } from '@/i18n/createTranslator';
import { createDefaultRequest, IMPORTERS, readImportSource } from '@/services/import/importers';
import type { ImportKind, ImportPlan, ImportRequest } from '@/services/import/ImportPlan';

import { runWrite } from '../testDatabase';

const { t } = createTranslator('en');

/** Plans the import of `text` with the automatic mapping and `overrides`, writes it, and returns the plan. */
export async function importText(
  database: Database,
  kind: ImportKind,
  text: string,
  overrides: Partial<ImportRequest> = {},
): Promise<ImportPlan> {
  const request = { ...createDefaultRequest(await readImportSource(database, kind, text)), ...overrides };
  const plan = await IMPORTERS[kind].planImport(database, request, { t, generateId: randomUUID });
  await runWrite(database, plan.write, undefined);
  return plan;
}
