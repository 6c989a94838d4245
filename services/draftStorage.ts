import type { IsoDateTime } from '@/utils/isoDate';

import type { KeyValueStore } from './KeyValueStore';

const DRAFT_KEY_PREFIX = 'draft:';

/** Each opening of a form has its own draft, so new input never overwrites a draft that is still on offer. */
export interface StoredDraft {
  openedAt: IsoDateTime;
  values: object;
}

// A line feed ends `draftKey`, because one key can be a prefix of another.
function getStorageKey(draftKey: string, openedAt: IsoDateTime): string {
  return `${DRAFT_KEY_PREFIX}${draftKey}\n${openedAt}`;
}

/** Returns the drafts of the form that `draftKey` identifies, newest first. */
export async function listDrafts(store: KeyValueStore, draftKey: string): Promise<StoredDraft[]> {
  const storageKeys = (await store.getAllKeys()).filter((key) => key.startsWith(getStorageKey(draftKey, '')));
  const jsonValues = await Promise.all(
    storageKeys
      .sort()
      .reverse()
      .map((key) => store.getItem(key)),
  );
  return jsonValues.flatMap((json) => (json === null ? [] : [JSON.parse(json)]));
}

export function writeDraft(store: KeyValueStore, draftKey: string, draft: StoredDraft): Promise<void> {
  return store.setItem(getStorageKey(draftKey, draft.openedAt), JSON.stringify(draft));
}

export function deleteDraft(store: KeyValueStore, draftKey: string, openedAt: IsoDateTime): Promise<void> {
  return store.removeItem(getStorageKey(draftKey, openedAt));
}

export async function deleteAllDrafts(store: KeyValueStore): Promise<void> {
  for (const key of await store.getAllKeys()) {
    if (key.startsWith(DRAFT_KEY_PREFIX)) await store.removeItem(key);
  }
}
