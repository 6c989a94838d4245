import Encoding from 'encoding-japanese';

import { MAX_IMPORT_BYTES } from '@/constants/limits';

import { ImportRefusedError } from './ImportRefusedError';

// ZIP (.xlsx, .numbers, .ods) and OLE2 (.xls).
const SPREADSHEET_SIGNATURES = ['PK\x03\x04', '\xD0\xCF\x11\xE0'];
// PDF, PNG and JPEG.
const OTHER_BINARY_SIGNATURES = ['%PDF', '\x89PNG', '\xFF\xD8\xFF'];

/** Call it with the size of a file before reading the file. */
export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportRefusedError('tooLarge');
}

/** Decodes UTF-8, UTF-16 or Shift_JIS. */
export function decodeImportFile(bytes: Uint8Array): string {
  assertImportSize(bytes.length);
  const prefix = String.fromCharCode(...bytes.subarray(0, 4));
  if (SPREADSHEET_SIGNATURES.some((signature) => prefix.startsWith(signature))) {
    throw new ImportRefusedError('spreadsheet');
  }
  if (OTHER_BINARY_SIGNATURES.some((signature) => prefix.startsWith(signature))) {
    throw new ImportRefusedError('notText');
  }

  // UTF8 comes first because the UTF16 test accepts any input that contains a NUL byte.
  const encoding = Encoding.detect(bytes, ['UTF8', 'UTF16', 'SJIS']);
  if (!encoding) throw new ImportRefusedError(bytes.length === 0 ? 'empty' : 'notText');
  return Encoding.convert(bytes, { from: encoding, to: 'UNICODE', type: 'string' });
}
