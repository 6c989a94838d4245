import type { actionLists as source } from '../en/actionLists';
import type { Translation } from '../types';

export const actionLists: Translation<typeof source> = {};
