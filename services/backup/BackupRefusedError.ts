export type BackupRefusalReason =
  | 'empty'
  | 'notBackup'
  | 'damagedArchive'
  | 'tooLarge'
  | 'unsafeEntryName'
  | 'newerVersion'
  | 'missingEntry'
  | 'changedEntry'
  | 'malformedEntry'
  | 'invalidValue'
  | 'duplicateRow'
  | 'danglingReference'
  | 'tooManyDocuments';

export interface ArchiveLocation {
  entryName?: string;
  /** As a spreadsheet counts, so the header is row 1. */
  rowNumber?: number;
  columnName?: string;
}

/** The archive cannot be restored. It is thrown before any data changes. */
export class BackupRefusedError extends Error {
  constructor(
    readonly reason: BackupRefusalReason,
    readonly location: ArchiveLocation = {},
  ) {
    super(`backup refused with reason ${reason} at location ${JSON.stringify(location)}`);
  }
}
