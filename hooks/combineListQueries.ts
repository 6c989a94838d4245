import type { PagedQueryState, QueryState } from './useDatabaseQuery';

export type CombinedListQuery<Data> = QueryState<Data> &
  Partial<Pick<PagedQueryState<unknown>, 'listKey' | 'loadMore'>>;

/**
 * Presents several queries as one, for a `ListLayout` whose sections have different sources. It has data when
 * all of `queries` do, and takes its `listKey` from the first.
 */
export function combineListQueries<Data extends object>(queries: {
  [Name in keyof Data]: CombinedListQuery<Data[Name]>;
}): CombinedListQuery<Data> {
  const entries = Object.entries<CombinedListQuery<unknown>>(queries);
  const states = entries.map(([, query]) => query);
  const isLoaded = states.every((query) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data)
      : undefined,
    isError: states.some((query) => query.isError),
    listKey: states[0]?.listKey,
    refetch: () => states.forEach((query) => query.refetch()),
    loadMore: () => states.forEach((query) => query.loadMore?.()),
  };
}
