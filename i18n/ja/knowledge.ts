import type { knowledge as source } from '../en/knowledge';
import type { Translation } from '../types';

export const knowledge: Translation<typeof source> = {};
