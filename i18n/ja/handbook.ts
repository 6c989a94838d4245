import type { handbook as source } from '../en/handbook';
import type { Translation } from '../types';

export const handbook: Translation<typeof source> = {};
