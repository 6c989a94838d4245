import type { AppServices } from '../AppServices';

export type BackupServices = Pick<AppServices, 'fileStore' | 'keyValueStore' | 'hashBytes' | 'generateId'>;
