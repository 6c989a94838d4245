import type { KeyValueStore } from './KeyValueStore';

const DRAFT_KEY_PREFIX = 'draft:';

/** Returns the unsaved form values stored under `draftKey`, or null when there are none. */
export async function readDraft<Values>(store: KeyValueStore, draftKey: string): Promise<Values | null> {
  const json = await store.getItem(DRAFT_KEY_PREFIX + draftKey);
  return json === null ? null : JSON.parse(json);
}

export function writeDraft(store: KeyValueStore, draftKey: string, values: object): Promise<void> {
  return store.setItem(DRAFT_KEY_PREFIX + draftKey, JSON.stringify(values));
}

export function deleteDraft(store: KeyValueStore, draftKey: string): Promise<void> {
  return store.removeItem(DRAFT_KEY_PREFIX + draftKey);
}

export async function deleteAllDrafts(store: KeyValueStore): Promise<void> {
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX)) await store.removeItem(key);
  }
}
