import type { SectionHeaderProps } from '../ui/SectionHeader';

export interface ListSection<Row> {
  key: string;
  header?: SectionHeaderProps;
  rows: Row[];
}

export type ListItem<Row> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; row: Row; rowIndex: number; isLast: boolean };

/** Flattens `sections` for FlashList. A header item has the key of its section. */
export function buildListItems<Row>(
  sections: ListSection<Row>[],
  getRowKey: (row: Row) => string,
): ListItem<Row>[] {
  const items: ListItem<Row>[] = [];
  for (const { key, header, rows } of sections) {
    if (header) items.push({ type: 'header', key, header });
    rows.forEach((row, rowIndex) => {
      items.push({
        type: 'row',
        key: `${key}:${getRowKey(row)}`,
        row,
        rowIndex,
        isLast: rowIndex === rows.length - 1,
      });
    });
  }
  return items;
}

/** The `getSections` of a list without headers. */
export function toSingleSection<Row>(rows: Row[]): ListSection<Row>[] {
  return [{ key: 'rows', rows }];
}

/** Starts a new section wherever `getTitle` differs from that of the previous row. The title is the section key. */
export function groupConsecutiveRows<Row>(rows: Row[], getTitle: (row: Row) => string): ListSection<Row>[] {
  const sections: ListSection<Row>[] = [];
  for (const row of rows) {
    const title = getTitle(row);
    const lastSection = sections.at(-1);
    if (lastSection?.key === title) lastSection.rows.push(row);
    else sections.push({ key: title, header: { title }, rows: [row] });
  }
  return sections;
}
