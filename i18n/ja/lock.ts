import type { lock as source } from '../en/lock';
import type { Translation } from '../types';

export const lock: Translation<typeof source> = {};
