import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The completed fraction of a long operation. `setState` is its `ProgressListener`. */
export type ProgressStore = StoreApi<number>;

/** Returns a store whose updates re-render only the `ProgressStatus` that shows it, not the caller. */
export function useProgressStore(): ProgressStore {
  return useState(() => createStore(() => 0))[0];
}
