import { createContext, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { addIsoDays, parseIsoDate, toIsoDate, type IsoDate } from '@/utils/isoDate';

import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<IsoDate | null>(null);

function getToday(): IsoDate {
  return toIsoDate(new Date());
}

function subscribeToDateChanges(listener: () => void): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function notifyAndReschedule(): void {
    listener();
    clearTimeout(timeoutId);
    const nextMidnight = parseIsoDate(addIsoDays(getToday(), 1));
    timeoutId = setTimeout(notifyAndReschedule, nextMidnight.getTime() - Date.now());
  }

  notifyAndReschedule();
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', notifyAndReschedule);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const today = useSyncExternalStore(subscribeToDateChanges, getToday);
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the local date. It updates at midnight and when the app resumes. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
