import { useNavigation } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import { DATABASE_QUERY_KEY, useDatabase } from '@/contexts/DatabaseContext';
import type { Executor } from '@/database/Database';

export interface QueryState<Data> {
  /** Undefined until the first result. A read returns null, not undefined, for a missing record. */
  data: Data | undefined;
  isError: boolean;
  refetch(): void;
}

export interface PagedQueryState<Row> extends QueryState<Row[]> {
  /** Changes with the query key, but not when more rows load. */
  listKey: string;
  /** Extends the result if the database may have more rows. */
  loadMore(): void;
  /** Extends the result to one page past `rowIndex`. */
  loadThrough(rowIndex: number): void;
}

type Read<Data> = (executor: Executor) => Promise<Data>;

/**
 * Runs `read`, and runs it again after each commit while the screen is focused. `key` must include every
 * value that `read` uses. When `key` changes, the previous data stays visible until the new data arrives,
 * and a superseded read that is still queued is skipped.
 */
export function useDatabaseQuery<Data>(key: QueryKey, read: Read<Data>): QueryState<Data> {
  const database = useDatabase();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const options = queryOptions({
    queryKey: [DATABASE_QUERY_KEY, ...key],
    queryFn: ({ signal }) => database.runRead(read, signal),
  });
  const { data, isError, refetch } = useQuery({
    ...options,
    placeholderData: keepPreviousData,
    // useIsFocused would re-render the screen that is being left, which delays the one being opened.
    enabled: () => navigation.isFocused(),
  });

  const fetchIfStale = useEffectEvent(() => queryClient.prefetchQuery(options));
  useEffect(() => navigation.addListener('focus', () => fetchIfStale()), [navigation]);

  return { data, isError, refetch: () => refetch() };
}

/** A `useDatabaseQuery` for a long list. The row limit doubles on each `loadMore` and resets when `key` changes. */
export function usePagedQuery<Row>(
  key: QueryKey,
  readRows: (executor: Executor, limit: number) => Promise<Row[]>,
): PagedQueryState<Row> {
  const listKey = hashKey(key);
  const [request, setRequest] = useState({ listKey, limit: PAGE_SIZE });
  const limit = request.listKey === listKey ? request.limit : PAGE_SIZE;
  const query = useDatabaseQuery([...key, limit], (executor) => readRows(executor, limit));

  return {
    ...query,
    listKey,
    loadMore() {
      if (query.data?.length === limit) setRequest({ listKey, limit: limit * 2 });
    },
    loadThrough(rowIndex) {
      setRequest({ listKey, limit: Math.max(limit, rowIndex + PAGE_SIZE) });
    },
  };
}

/** Runs `read` once per mount, bypassing the cache. Forms use it so that they never start from stale values. */
export function useDatabaseSnapshot<Data>(read: Read<Data>): QueryState<Data> {
  const database = useDatabase();
  const { data, isError, refetch } = useQuery({
    queryKey: ['snapshot', useId()],
    queryFn: () => database.runRead(read),
    gcTime: 0,
  });
  return { data, isError, refetch: () => refetch() };
}
