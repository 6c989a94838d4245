import { randomUUID } from 'node:crypto';

import { MAX_DOCUMENT_BYTES } from '@/constants/limits';
import type { Database } from '@/database/Database';
import { countDocuments } from '@/database/repositories/documents';
import { MemoryFileStore } from '@/dev/stand-ins/MemoryFileStore';
import { createPickedFile, insertTestDocument, TEST_FILE_BYTES } from '@/test/builders/library';
import { createTestDatabase } from '@/test/testDatabase';

import {
  addDocumentWithFile,
  deleteOrphanedFiles,
  DocumentTooLargeError,
  prepareDocumentFile,
} from '../documentFiles';

let database: Database;
let fileStore: MemoryFileStore;

beforeEach(async () => {
  database = await createTestDatabase();
  fileStore = new MemoryFileStore();
});

describe('prepareDocumentFile', () => {
  function prepareFile(overrides) {
    const shrinkPhoto = async () => ({ uri: 'file:///cache/shrunk.jpg', byteCount: 500_000 });
    return prepareDocumentFile({ fileStore, shrinkPhoto }, createPickedFile(fileStore, overrides));
  }

  test('accepts a file of exactly 20 MB', async () => {
    await expect(prepareFile({ byteCount: MAX_DOCUMENT_BYTES })).resolves.toMatchObject({
      name: '価格表.pdf',
    });
  });

  test('rejects and deletes a file over 20 MB', async () => {
    await expect(prepareFile({ byteCount: MAX_DOCUMENT_BYTES + 1 })).rejects.toThrow(DocumentTooLargeError);
    expect(fileStore.temporaryFiles.size).toBe(0);
  });

  test('applies the size limit after converting a photo to JPEG', async () => {
    const file = await prepareFile({
      name: 'a.HEIC',
      mimeType: 'image/heic',
      byteCount: MAX_DOCUMENT_BYTES + 1,
    });

    expect(file).toMatchObject({ name: 'a.jpg', mimeType: 'image/jpeg', byteCount: 500_000 });
  });

  test('keeps a PNG unchanged', async () => {
    const file = await prepareFile({ name: 'a.png', mimeType: 'image/png' });

    expect(fileStore.temporaryFiles.get(file.uri)).toBe(TEST_FILE_BYTES);
  });
});

describe('addDocumentWithFile', () => {
  function addDocument() {
    const input = { title: '価格表', category: 'other', customerId: null } as const;
    return addDocumentWithFile(
      database,
      { fileStore, generateId: randomUUID },
      input,
      createPickedFile(fileStore),
    );
  }

  test('leaves no file for the 11th of 11 concurrent documents', async () => {
    await Promise.allSettled(Array.from({ length: 11 }, addDocument));

    expect(await database.runRead(countDocuments)).toBe(10);
    expect(fileStore.storedFiles.size).toBe(10);
  });

  test('leaves neither a row nor a partial file when the copy fails', async () => {
    jest.spyOn(fileStore, 'storeTemporaryFile').mockImplementation(async (_uri, filePath) => {
      await fileStore.writeFile(filePath, TEST_FILE_BYTES.slice(0, 1));
      throw new Error('ENOSPC');
    });

    await expect(addDocument()).rejects.toThrow('ENOSPC');

    expect(await database.runRead(countDocuments)).toBe(0);
    expect(fileStore.storedFiles.size).toBe(0);
  });
});

test('deleteOrphanedFiles deletes only the files without a row', async () => {
  await insertTestDocument(database, { filePath: 'referenced.jpg' });
  await fileStore.writeFile('referenced.jpg', TEST_FILE_BYTES);
  await fileStore.writeFile('orphaned.jpg', TEST_FILE_BYTES);

  await deleteOrphanedFiles(database, fileStore);

  expect(await fileStore.listFilePaths()).toEqual(['referenced.jpg']);
});
