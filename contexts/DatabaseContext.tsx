import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Database } from '@/database/Database';

import { useRequiredContext } from './useRequiredContext';

/** The first element of the key of every query that a commit invalidates. */
export const DATABASE_QUERY_KEY = 'database';

const DatabaseContext = createContext<Database | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only this process writes to the database, so a result is valid until the next commit.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Provides `database` and a query cache that every commit invalidates. */
export function DatabaseProvider({
  database,
  children,
}: PropsWithChildren<{ database: Database }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribeToCommits(() => queryClient.invalidateQueries({ queryKey: [DATABASE_QUERY_KEY] })),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
