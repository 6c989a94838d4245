import { z } from 'zod';

import { isoDateTimeSchema } from '@/domain/fieldSchemas';

import { BackupRefusedError } from './BackupRefusedError';

export const FORMAT_NAME = 'meguri-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const MANIFEST_HASH_ENTRY_NAME = 'manifest.sha256';
const DOCUMENT_ENTRY_PREFIX = 'files/';

/** The part of the manifest that every format version has. */
const formatSchema = z.object({ format: z.literal(FORMAT_NAME), formatVersion: z.int().min(1) });

const manifestSchema = formatSchema.extend({
  createdAt: isoDateTimeSchema,
  /** Keyed by the entry name of each table. */
  rowCounts: z.record(z.string(), z.int().min(0)),
  /** Hexadecimal digests, keyed by entry name. */
  sha256: z.record(z.string(), z.string()),
});

export type Manifest = z.output<typeof manifestSchema>;

export function getDocumentEntryName(filePath: string): string {
  return DOCUMENT_ENTRY_PREFIX + filePath;
}

export function isDocumentEntryName(entryName: string): boolean {
  return entryName.startsWith(DOCUMENT_ENTRY_PREFIX);
}

export function parseManifest(bytes: Uint8Array): Manifest {
  const malformedError = new BackupRefusedError('malformedEntry', { entryName: MANIFEST_ENTRY_NAME });
  let json: unknown;
  try {
    json = JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw malformedError;
  }

  const format = formatSchema.safeParse(json);
  if (!format.success) throw new BackupRefusedError('notBackup');
  if (format.data.formatVersion > FORMAT_VERSION) throw new BackupRefusedError('newerVersion');

  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw malformedError;
  return manifest.data;
}
