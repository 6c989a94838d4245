import { create } from 'zustand';

const DISPLAY_DURATION_MS = 5000;

export const useStandInLog = create<{ message: string | null }>(() => ({ message: null }));

let timeoutId: ReturnType<typeof setTimeout> | undefined;

/** Shows at the top of the preview what a phone would have done. */
export function reportStandInAction(message: string): void {
  useStandInLog.setState({ message });
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => useStandInLog.setState({ message: null }), DISPLAY_DURATION_MS);
}
