import { getDialString } from './phoneNumber';
import { normalizeSearchText } from './searchText';

const TEXT_FIELDS = ['name', 'kana', 'address', 'customValue', 'notes'] as const;

type MatchField = (typeof TEXT_FIELDS)[number] | 'phone';

/** The reason why a search returned a customer. */
export interface CustomerMatch {
  field: MatchField;
  value: string;
  /** The text to highlight in `value`. */
  matchedText: string;
}

/** Returns the part of `phone`, with its hyphens, that has the digits of `searchText`. */
function findPhoneMatch(phone: string, searchText: string): CustomerMatch | null {
  const dialString = getDialString(searchText);
  if (dialString === null) return null;
  const pattern = [...dialString].map((character) => `[${character}]`).join('-?');
  const matchedText = phone.match(pattern)?.[0];
  return matchedText === undefined ? null : { field: 'phone', value: phone, matchedText };
}

/** Returns the first of the customer's `fields` that contains `searchText`. */
export function findCustomerMatch(
  fields: Record<MatchField, string | null>,
  searchText: string,
): CustomerMatch | null {
  const searchKey = normalizeSearchText(searchText);
  for (const field of TEXT_FIELDS) {
    const value = fields[field] ?? '';
    if (normalizeSearchText(value).includes(searchKey)) return { field, value, matchedText: searchText };
  }
  return findPhoneMatch(fields.phone ?? '', searchText);
}
