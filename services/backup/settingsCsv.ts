import { settingsSchema, type Settings } from '@/domain/settings';
import { BYTE_ORDER_MARK, formatCsvRows, parseCsv, unescapeFormula } from '@/utils/csv';

import { BackupRefusedError } from './BackupRefusedError';

export const SETTINGS_ENTRY_NAME = 'settings.csv';
const HEADER = ['key', 'value'];

/** Returns a CSV file with one row per setting. Values are JSON, which preserves their types. */
export function encodeSettings(settings: Settings): Uint8Array<ArrayBuffer> {
  const rows = Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]);
  return new TextEncoder().encode(BYTE_ORDER_MARK + formatCsvRows([HEADER, ...rows]));
}

export function decodeSettings(bytes: Uint8Array): Settings {
  const malformedError = new BackupRefusedError('malformedEntry', { entryName: SETTINGS_ENTRY_NAME });
  const csv = parseCsv(new TextDecoder().decode(bytes), ',');
  const [header, ...rows] = csv.rows;
  if (csv.hasQuoteError || header?.join() !== HEADER.join()) throw malformedError;
  try {
    const entries = rows.map(([key, json = '']) => [key, JSON.parse(unescapeFormula(json))]);
    return settingsSchema.parse(Object.fromEntries(entries));
  } catch {
    throw malformedError;
  }
}
