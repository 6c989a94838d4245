import { useCallback, useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

/** Counts down the whole seconds until `endTime`, in epoch milliseconds, and then stays at 0. */
export function useRemainingSeconds(endTime: number): number {
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const intervalId = setInterval(() => {
        if (Date.now() >= endTime) clearInterval(intervalId);
        listener();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [endTime],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.max(0, Math.ceil((endTime - Date.now()) / 1000)));
}
