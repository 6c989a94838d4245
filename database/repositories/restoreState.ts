import type { Executor } from '../Database';
import { restoreState, type RestoreState } from '../schema';

export async function findRestoreState(executor: Executor): Promise<RestoreState | null> {
  return (await executor.select().from(restoreState).get()) ?? null;
}

export async function saveRestoreState(executor: Executor, state: RestoreState): Promise<void> {
  await executor
    .insert(restoreState)
    .values({ id: 1, ...state })
    .onConflictDoUpdate({ target: restoreState.id, set: state });
}

export async function clearPendingSettings(executor: Executor): Promise<void> {
  await executor.update(restoreState).set({ pendingSettings: null });
}
