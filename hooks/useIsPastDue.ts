import { useCallback, useSyncExternalStore } from 'react';

import { useToday } from '@/contexts/TodayContext';
import type { Task } from '@/database/schema';
import { toIsoDate } from '@/utils/isoDate';

/** Returns whether an open task's due time has passed, and renders again when it does. */
export function useIsPastDue({ dueAt, done }: Pick<Task, 'dueAt' | 'done'>): boolean {
  const today = useToday();
  // A due time after today needs no timer, because the change of `today` renders the caller again.
  const deadlineMs = !done && dueAt !== null && toIsoDate(dueAt) <= today ? Date.parse(dueAt) : null;

  const subscribeToDeadline = useCallback(
    (listener: () => void) => {
      const remainingMs = deadlineMs === null ? 0 : deadlineMs - Date.now();
      const timeoutId = remainingMs > 0 ? setTimeout(listener, remainingMs) : undefined;
      return () => clearTimeout(timeoutId);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribeToDeadline, () => deadlineMs !== null && deadlineMs <= Date.now());
}
