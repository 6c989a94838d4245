import { normalizeSearchText } from '@/domain/searchText';

export const CUSTOMER_TARGETS = [
  'name',
  'kana',
  'person',
  'personKana',
  'status',
  'phone',
  'address',
  'nextVisitDate',
  'visitInterval',
  'notes',
] as const;
export const PRODUCT_TARGETS = ['productCode', 'productName', 'unitPrice'] as const;

export type FieldTarget = (typeof CUSTOMER_TARGETS)[number] | (typeof PRODUCT_TARGETS)[number];

/** Where the cells of one column go. `custom:` is followed by the ID of an existing custom field. */
export type ColumnTarget = FieldTarget | `custom:${string}` | 'newCustomField' | 'skip';

interface AliasGroup {
  target: ColumnTarget;
  /** Alternative names of one column, best first, as results of `normalizeHeader`. */
  headerKeys: string[];
}

/** Each group maps at most one column. The groups of one target are the parts of its value, in reading order. */
export type ColumnAliases = AliasGroup[];

/** Ignores case, width, kana type, spacing, brackets and marks such as the asterisk of a required column. */
export function normalizeHeader(header: string): string {
  return normalizeSearchText(header).replace(/[_()[\]【】・.:*※"-]|必須/g, '');
}

/** `headers` is a whitespace-separated list. */
export function defineAliases(target: ColumnTarget, headers: string): AliasGroup {
  return { target, headerKeys: headers.trim().split(/\s+/).map(normalizeHeader) };
}

export function countKnownHeaders(cells: string[], aliases: ColumnAliases): number {
  const cellKeys = new Set(cells.map(normalizeHeader));
  return [...cellKeys].filter((cellKey) => aliases.some(({ headerKeys }) => headerKeys.includes(cellKey)))
    .length;
}

/** Maps by alias each column whose `initialTargets` entry is `skip`, and returns one target per header. */
export function mapColumnsByAlias(
  headers: string[],
  aliases: ColumnAliases,
  initialTargets: ColumnTarget[] = headers.map(() => 'skip'),
): ColumnTarget[] {
  const columns = headers.map((header, columnIndex) => ({
    key: normalizeHeader(header),
    target: initialTargets[columnIndex] ?? 'skip',
  }));
  for (const { target, headerKeys } of aliases) {
    const candidates = headerKeys.flatMap((headerKey) =>
      columns.filter((column) => column.key === headerKey),
    );
    const column =
      candidates.find((candidate) => candidate.target === target) ??
      candidates.find((candidate) => candidate.target === 'skip');
    if (column) column.target = target;
  }
  return columns.map((column) => column.target);
}

/** Returns the position of `header` among the parts of `target`, or -1 when it is not an alias of `target`. */
export function findAliasGroupIndex(aliases: ColumnAliases, target: ColumnTarget, header: string): number {
  const headerKey = normalizeHeader(header);
  return aliases.findIndex((group) => group.target === target && group.headerKeys.includes(headerKey));
}
