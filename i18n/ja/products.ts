import type { products as source } from '../en/products';
import type { Translation } from '../types';

export const products: Translation<typeof source> = {};
