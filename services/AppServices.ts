import type { SqlConnection } from '@/database/SqlConnection';

import type { DatePicker } from './DatePicker';
import type { FileServices } from './files/FileServices';
import type { KeyValueStore } from './KeyValueStore';
import type { LinkOpener } from './links/LinkOpener';
import type { LockServices } from './lock/LockServices';
import type { ReminderServices } from './reminders/ReminderServices';

export type HapticKind = 'success' | 'error' | 'selection';

/** Everything that the app needs from the device. Each entry point passes its own implementation to `App`. */
export interface AppServices extends FileServices, LockServices, ReminderServices {
  openSqlConnection(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  linkOpener: LinkOpener;
  datePicker: DatePicker;
  /** Returns a random UUID. */
  generateId(): string;
  /** Returns the user's preferred ISO 639-1 language codes, most preferred first. */
  getLanguageCodes(): string[];
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  /** Opens the system share sheet with plain `text`. */
  shareText(text: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  hideSplashScreen(): void;
}
