/** Returns `record`, or throws if the lookup of `id` in `tableName` found nothing. */
export function requireRecord<Row>(record: Row | null | undefined, tableName: string, id: string): Row {
  if (record === null || record === undefined) throw new Error(`${tableName} has no row with id ${id}`);
  return record;
}
