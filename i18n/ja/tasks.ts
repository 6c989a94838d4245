import type { tasks as source } from '../en/tasks';
import type { Translation } from '../types';

export const tasks: Translation<typeof source> = {};
