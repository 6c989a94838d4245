import { MAX_DOCUMENT_BYTES } from '@/constants/limits';
import type { Database, Executor } from '@/database/Database';
import { deleteDocument, insertDocument, isDocumentFile } from '@/database/repositories/documents';
import { findRestoreState } from '@/database/repositories/restoreState';
import type { HandbookDocument } from '@/database/schema';
import { isPhotoType, type DocumentInput } from '@/domain/document';
import { buildFileName, getFileExtension, removeFileExtension } from '@/utils/fileName';

import type { AppServices } from '../AppServices';
import type { PickedFile } from './FilePicker';
import type { FileServices } from './FileServices';
import type { FileStore } from './FileStore';

export class DocumentTooLargeError extends Error {}

// Each launch repeats the cleanup, so its failure must not fail the operation that preceded it.
export function logCleanupError(error: unknown): void {
  console.warn('Cleanup failed', error);
}

export function discardTemporaryFile(fileStore: FileStore, temporaryUri: string): Promise<void> {
  return fileStore.deleteTemporaryFile(temporaryUri).catch(logCleanupError);
}

export function discardPickedFile(fileStore: FileStore, file: PickedFile): Promise<void> {
  return discardTemporaryFile(fileStore, file.uri);
}

async function replaceWithShrunkPhoto(services: FileServices, photo: PickedFile): Promise<PickedFile> {
  try {
    const name = `${removeFileExtension(photo.name)}.jpg`;
    return { ...(await services.shrinkPhoto(photo.uri)), name, mimeType: 'image/jpeg' };
  } finally {
    await discardPickedFile(services.fileStore, photo);
  }
}

/** Shrinks a photo and checks the size limit. Only the returned temporary file remains in the cache. */
export async function prepareDocumentFile(
  services: FileServices,
  pickedFile: PickedFile,
): Promise<PickedFile> {
  const file = isPhotoType(pickedFile.mimeType)
    ? await replaceWithShrunkPhoto(services, pickedFile)
    : pickedFile;
  if (file.byteCount > MAX_DOCUMENT_BYTES) {
    await discardPickedFile(services.fileStore, file);
    throw new DocumentTooLargeError(
      `byteCount must be at most ${MAX_DOCUMENT_BYTES}, received ${file.byteCount}`,
    );
  }
  return file;
}

/** Stores the file before the row, so that a row never lacks its file. A failure leaves neither. Returns the ID. */
export async function addDocumentWithFile(
  database: Database,
  { fileStore, generateId }: Pick<AppServices, 'fileStore' | 'generateId'>,
  input: DocumentInput,
  file: PickedFile,
): Promise<string> {
  const filePath = generateId() + getFileExtension(file.name);
  const columns = { ...input, filePath, mimeType: file.mimeType };
  try {
    await fileStore.storeTemporaryFile(file.uri, filePath);
    return await database.runTransaction((executor) =>
      insertDocument(executor, columns, { now: new Date(), generateId }),
    );
  } catch (error) {
    await fileStore.deleteFile(filePath).catch(logCleanupError);
    throw error;
  }
}

export async function deleteDocumentWithFile(
  database: Database,
  fileStore: FileStore,
  document: HandbookDocument,
): Promise<void> {
  await database.runTransaction((executor) => deleteDocument(executor, document.id));
  await fileStore.deleteFile(document.filePath).catch(logCleanupError);
}

/** Shares a copy that is named after the document's title. */
export async function shareDocumentFile(services: FileServices, document: HandbookDocument): Promise<void> {
  const fileName = buildFileName(document.title, getFileExtension(document.filePath));
  const temporaryUri = await services.fileStore.createTemporaryCopy(document.filePath, fileName);
  await services.shareTemporaryFile(temporaryUri, document.mimeType);
}

async function isReferencedFile(executor: Executor, filePath: string): Promise<boolean> {
  if (await isDocumentFile(executor, filePath)) return true;
  const undoFilePaths = (await findRestoreState(executor))?.undoSummary?.filePaths ?? [];
  return undoFilePaths.includes(filePath);
}

/**
 * Deletes those of `filePaths`, by default all stored files, that belong to neither a document nor the undo
 * copy of a restore. It must not run during a save.
 */
export async function deleteOrphanedFiles(
  database: Database,
  fileStore: FileStore,
  filePaths?: string[],
): Promise<void> {
  try {
    for (const filePath of filePaths ?? (await fileStore.listFilePaths())) {
      const isReferenced = await database.runRead((executor) => isReferencedFile(executor, filePath));
      if (!isReferenced) await fileStore.deleteFile(filePath);
    }
  } catch (error) {
    logCleanupError(error);
  }
}
