import type { report as source } from '../en/report';
import type { Translation } from '../types';

export const report: Translation<typeof source> = {};
