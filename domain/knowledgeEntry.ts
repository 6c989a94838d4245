import { z } from 'zod';

import { longTextSchema, nameSchema, optionalNameSchema } from './fieldSchemas';
import { normalizeSearchText } from './searchText';

const MAX_SUGGESTION_COUNT = 8;

export const knowledgeEntrySchema = z.object({
  title: nameSchema,
  /** Empty for an uncategorized entry. */
  category: optionalNameSchema,
  body: longTextSchema,
});

export type KnowledgeEntryInput = z.output<typeof knowledgeEntrySchema>;

/** Returns the first `categories` that contain `enteredText`. A complete category name does not narrow them. */
export function suggestCategories(categories: string[], enteredText: string): string[] {
  const searchKey = categories.includes(enteredText) ? '' : normalizeSearchText(enteredText);
  return categories
    .filter((category) => normalizeSearchText(category).includes(searchKey))
    .slice(0, MAX_SUGGESTION_COUNT);
}
