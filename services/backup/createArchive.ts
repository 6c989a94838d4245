import { format } from 'date-fns/format';

import type { Executor } from '@/database/Database';
import type { PageReader } from '@/database/repositories/wholeTables';
import type { DataSummary } from '@/database/schema';
import { concatenateBytes } from '@/utils/bytes';
import { BYTE_ORDER_MARK, formatCsvRows } from '@/utils/csv';
import {
  createProgressCounter,
  scaleProgress,
  yieldAfterTimeSlice,
  type ProgressListener,
} from '@/utils/processInChunks';

import { ArchiveWriter } from './ArchiveWriter';
import type { BackupServices } from './BackupServices';
import { formatBackupRows } from './cellEscapes';
import { getDocumentEntryName } from './manifest';
import { encodeSettings, SETTINGS_ENTRY_NAME } from './settingsCsv';
import { BACKUP_TABLES } from './tables';
import { validateBackup, type ValidatedBackup } from './validateBackup';
import { discardTemporaryFile } from '../files/documentFiles';

const WRITE_END_FRACTION = 0.7;

interface ArchiveOptions {
  summary: DataSummary;
  readPages: PageReader;
  onProgress: ProgressListener;
}

async function addTables(
  executor: Executor,
  writer: ArchiveWriter,
  { summary, readPages, onProgress }: ArchiveOptions,
): Promise<void> {
  const encoder = new TextEncoder();
  const countRows = createProgressCounter(
    Object.values(summary.rowCounts),
    scaleProgress(onProgress, 0, WRITE_END_FRACTION),
  );

  for (const backupTable of BACKUP_TABLES) {
    const header = backupTable.columns.map(({ name }) => name);
    const chunks = [encoder.encode(BYTE_ORDER_MARK + formatCsvRows([header]))];
    await readPages(executor, backupTable, async (rows) => {
      chunks.push(encoder.encode(formatBackupRows(rows, backupTable.columns)));
      countRows(rows.length);
      await yieldAfterTimeSlice();
    });
    await writer.addEntry(backupTable.entryName, concatenateBytes(chunks.splice(0)));
  }
}

/** Writes an archive to a temporary file, and validates it as a restore would. The caller deletes the file. */
export async function createArchive(
  executor: Executor,
  services: BackupServices,
  options: ArchiveOptions,
): Promise<{ temporaryUri: string; backup: ValidatedBackup }> {
  const { fileStore } = services;
  const { createdAt, settings, rowCounts, filePaths } = options.summary;
  const fileName = `meguri-backup-${format(createdAt, 'yyyy-MM-dd-HHmm')}.zip`;
  const temporaryUri = await fileStore.createTemporaryFile(fileName, new Uint8Array());
  try {
    const writer = new ArchiveWriter(services, temporaryUri);
    await addTables(executor, writer, options);
    await writer.addEntry(SETTINGS_ENTRY_NAME, encodeSettings(settings));
    for (const filePath of filePaths) {
      const fileBytes = await fileStore.readFile(filePath);
      // A document whose file is missing keeps its row.
      if (fileBytes !== null) await writer.addEntry(getDocumentEntryName(filePath), fileBytes);
    }
    await writer.finishArchive({ createdAt, rowCounts });

    const bytes = await fileStore.readTemporaryFile(temporaryUri);
    const onProgress = scaleProgress(options.onProgress, WRITE_END_FRACTION, 1);
    return { temporaryUri, backup: await validateBackup(services, bytes, onProgress) };
  } catch (error) {
    await discardTemporaryFile(fileStore, temporaryUri);
    throw error;
  }
}
