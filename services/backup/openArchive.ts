import { unzipSync, type UnzipFileFilter, type Unzipped } from 'fflate';

import { MAX_BACKUP_BYTES } from '@/constants/limits';

import { BackupRefusedError } from './BackupRefusedError';
import type { BackupServices } from './BackupServices';
import { MANIFEST_ENTRY_NAME, MANIFEST_HASH_ENTRY_NAME, parseManifest, type Manifest } from './manifest';

const ZIP_SIGNATURE = 'PK';
// A backup has about 30 entries, and a computer's archiver adds a few of its own.
const MAX_ENTRY_COUNT = 1000;
// An absolute path, a drive letter or a `..` segment.
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface Archive {
  manifest: Manifest;
  /** Decompresses one entry and checks it against the manifest. */
  readEntry(entryName: string): Promise<Uint8Array<ArrayBuffer>>;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupRefusedError('tooLarge');
}

/** Some Windows archivers separate directories with backslashes. */
function normalizePath(zipPath: string): string {
  return zipPath.replaceAll('\\', '/');
}

// Unlike fflate's streaming reader, unzipSync follows the central directory, so a nested ZIP stays intact.
function extractEntries(bytes: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw error instanceof BackupRefusedError ? error : new BackupRefusedError('damagedArchive');
  }
}

/** Checks the paths and the declared sizes without decompressing anything. */
function listPaths(bytes: Uint8Array): string[] {
  const paths: string[] = [];
  let totalByteCount = 0;
  extractEntries(bytes, ({ name, size, originalSize }) => {
    const path = normalizePath(name);
    if (UNSAFE_PATH_PATTERN.test(path)) throw new BackupRefusedError('unsafeEntryName', { entryName: name });
    if (paths.length === MAX_ENTRY_COUNT) throw new BackupRefusedError('notBackup');
    totalByteCount += Math.max(size, originalSize);
    assertBackupSize(totalByteCount);
    paths.push(path);
    return false;
  });
  return paths;
}

/** Returns the directory prefix of the outermost manifest. Zipping an extracted backup usually adds one. */
function findRootPrefix(paths: string[]): string {
  const [manifestPath] = paths
    .filter((path) => path.split('/').at(-1) === MANIFEST_ENTRY_NAME)
    .sort((first, second) => first.length - second.length);
  if (manifestPath === undefined) throw new BackupRefusedError('notBackup');
  return manifestPath.slice(0, -MANIFEST_ENTRY_NAME.length);
}

/** Checks the ZIP structure and the manifest. Entries are only ever read by their expected names. */
export async function openArchive({ hashBytes }: BackupServices, bytes: Uint8Array): Promise<Archive> {
  if (bytes.length === 0) throw new BackupRefusedError('empty');
  if (String.fromCharCode(...bytes.subarray(0, ZIP_SIGNATURE.length)) !== ZIP_SIGNATURE) {
    throw new BackupRefusedError('notBackup');
  }
  const rootPrefix = findRootPrefix(listPaths(bytes));

  function extractEntry(entryName: string): Uint8Array<ArrayBuffer> {
    const entries = extractEntries(bytes, ({ name }) => normalizePath(name) === rootPrefix + entryName);
    const [entryBytes] = Object.values(entries);
    if (entryBytes === undefined) throw new BackupRefusedError('missingEntry', { entryName });
    return entryBytes;
  }

  // fflate does not check the CRC, so only this comparison detects a changed byte.
  async function extractVerifiedEntry(
    entryName: string,
    expectedHash: string | undefined,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const entryBytes = extractEntry(entryName);
    const actualHash = await hashBytes(entryBytes);
    if (actualHash !== expectedHash) throw new BackupRefusedError('changedEntry', { entryName });
    return entryBytes;
  }

  // The manifest is parsed before it is verified, because a newer format may verify it differently.
  const manifest = parseManifest(extractEntry(MANIFEST_ENTRY_NAME));
  const manifestHash = new TextDecoder().decode(extractEntry(MANIFEST_HASH_ENTRY_NAME)).trim();
  await extractVerifiedEntry(MANIFEST_ENTRY_NAME, manifestHash);

  return { manifest, readEntry: (entryName) => extractVerifiedEntry(entryName, manifest.sha256[entryName]) };
}
