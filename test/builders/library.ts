import { randomUUID } from 'node:crypto';

import type { Database } from '@/database/Database';
import { insertDocument } from '@/database/repositories/documents';
import { saveKnowledgeEntry } from '@/database/repositories/knowledgeEntries';
import type { MemoryFileStore } from '@/dev/stand-ins/MemoryFileStore';
import type { KnowledgeEntryInput } from '@/domain/knowledgeEntry';
import type { PickedFile } from '@/services/files/FilePicker';

import type { TestApp } from '../testApp';
import { runWrite } from '../testDatabase';

type DocumentOverrides = Partial<Parameters<typeof insertDocument>[1]>;

export const TEST_FILE_BYTES = Uint8Array.of(1, 2, 3);

/** Inserts a document without its file, and returns its ID. */
export function insertTestDocument(database: Database, overrides: DocumentOverrides = {}): Promise<string> {
  return runWrite(database, insertDocument, {
    title: '店長の名刺',
    category: 'card',
    customerId: null,
    filePath: `${randomUUID()}.jpg`,
    mimeType: 'image/jpeg',
    ...overrides,
  });
}

/** Stores a document with its file, and returns its ID. */
export async function saveTestDocument(app: TestApp, overrides: DocumentOverrides = {}): Promise<string> {
  const { filePath = `${randomUUID()}.jpg` } = overrides;
  await app.services.fileStore.writeFile(filePath, TEST_FILE_BYTES);
  return insertTestDocument(app.database, { ...overrides, filePath });
}

/** Creates the temporary file that a picker would return. */
export function createPickedFile(
  fileStore: MemoryFileStore,
  overrides: Partial<PickedFile> = {},
): PickedFile {
  return {
    uri: fileStore.addTemporaryFile(randomUUID(), TEST_FILE_BYTES),
    name: '価格表.pdf',
    mimeType: 'application/pdf',
    byteCount: TEST_FILE_BYTES.length,
    ...overrides,
  };
}

/** Returns the entry's ID. With an `id` in `overrides`, it replaces that entry's fields. */
export function saveTestKnowledgeEntry(
  database: Database,
  overrides: Partial<KnowledgeEntryInput> & { id?: string } = {},
  now?: string,
): Promise<string> {
  const input = { title: '白だしの希釈', category: '商品情報', body: 'お吸い物は1:9', ...overrides };
  return runWrite(database, saveKnowledgeEntry, input, now);
}
