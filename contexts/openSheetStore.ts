import { create } from 'zustand';

/** While a sheet is open, the screens behind it are hidden from screen readers. */
export const useOpenSheetStore = create(() => ({ openSheetCount: 0 }));

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useOpenSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
