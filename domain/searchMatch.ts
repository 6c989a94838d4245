import { normalizeSearchText } from './searchText';

export interface SearchMatch {
  before: string;
  match: string;
  after: string;
}

// One character with its voicing or combining marks, which normalize together: `ｶﾞ` becomes `ガ`.
const CLUSTER_PATTERN = /[^][\p{M}゛゜ﾞﾟ]*/gu;

/** Splits `text` around the first match of `searchText`, compared as in searches. Returns null without a match. */
export function findSearchMatch(text: string, searchText: string): SearchMatch | null {
  const searchKey = normalizeSearchText(searchText);
  const keyStart = searchKey === '' ? -1 : normalizeSearchText(text).indexOf(searchKey);
  if (keyStart === -1) return null;

  let keyLength = 0;
  let startIndex = 0;
  let endIndex = 0;
  for (const [cluster] of text.matchAll(CLUSTER_PATTERN)) {
    if (keyLength <= keyStart) startIndex = endIndex;
    keyLength += normalizeSearchText(cluster).length;
    endIndex += cluster.length;
    if (keyLength >= keyStart + searchKey.length) break;
  }
  return {
    before: text.slice(0, startIndex),
    match: text.slice(startIndex, endIndex),
    after: text.slice(endIndex),
  };
}
