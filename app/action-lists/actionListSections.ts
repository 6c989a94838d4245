import type { ListSection } from '@/components/layout/listItems';

/** Returns one titled section for each of `groups` that has rows. */
export function buildTitledSections<Row>(groups: { title: string; rows: Row[] }[]): ListSection<Row>[] {
  return groups
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => ({ key: title, header: { title }, rows }));
}
