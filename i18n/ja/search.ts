import type { search as source } from '../en/search';
import type { Translation } from '../types';

export const search: Translation<typeof source> = {};
