// Prints what the app's importer reads from a file, as JSON.

import { openDatabase } from '@/database/Database';
import { createTranslator } from '@/i18n/createTranslator';
import { assertImportSize, decodeImportFile } from '@/services/import/decodeImportFile';
import { createDefaultRequest, IMPORTERS, readImportSource } from '@/services/import/importers';
import { IMPORT_KINDS, type ImportRequest, type RowIssue } from '@/services/import/ImportPlan';
import { ImportRefusedError } from '@/services/import/ImportRefusedError';
import { getHeaders } from '@/services/import/importTable';
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { openMemorySqlConnection } from './stand-ins/memorySqlConnection';

const { t } = createTranslator('en');

/** The app lists these in its column mapping; here they are a warning on the header row. */
function listSkippedColumnWarnings({ table, targets }: ImportRequest): RowIssue[] {
  const skippedHeaders = getHeaders(table).filter(
    (header, columnIndex) => header !== '' && targets[columnIndex] === 'skip',
  );
  const rowNumber = table.rows[table.headerIndex ?? 0]?.rowNumber ?? 1;
  return skippedHeaders.length === 0
    ? []
    : [{ rowNumber, message: `${t('transfer.targets.skip')}: ${skippedHeaders.join(', ')}` }];
}

async function printPreview([kindArgument, pathArgument]: string[]): Promise<void> {
  const kind = IMPORT_KINDS.find((candidate) => candidate === kindArgument);
  if (!kind || !pathArgument) {
    throw new Error(`Usage: npm run import:preview -- ${IMPORT_KINDS.join('|')} FILE`);
  }

  // npm runs scripts in the project root and puts the caller's directory in INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '.', pathArgument);
  assertImportSize(statSync(filePath).size);
  const database = await openDatabase(await openMemorySqlConnection());
  const request = createDefaultRequest(
    await readImportSource(database, kind, decodeImportFile(readFileSync(filePath))),
  );

  const missingTarget = IMPORTERS[kind].findMissingTarget(request.targets);
  if (missingTarget) {
    throw new Error(`No column header was recognized for "${t(`transfer.targets.${missingTarget}`)}".`);
  }

  const { newRecords, errors, warnings } = await IMPORTERS[kind].planImport(database, request, {
    t,
    generateId: randomUUID,
  });
  const records = newRecords.map((record) => record.value);
  console.log(
    JSON.stringify(
      { records, errors, warnings: [...listSkippedColumnWarnings(request), ...warnings] },
      null,
      2,
    ),
  );
}

printPreview(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof ImportRefusedError ? error.getUserMessage(t) : error.message);
  process.exitCode = 1;
});
