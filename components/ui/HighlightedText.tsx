import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { findSearchMatch } from '@/domain/searchMatch';
import { useThemeColors } from '@/hooks/useThemeColors';

const EXCERPT_CONTEXT_LENGTH = 14;

interface HighlightedTextProps {
  text: string;
  searchText: string;
  /** Starts shortly before the match, so that it stays visible when the lines are limited. */
  isExcerpt?: boolean;
}

function shortenPrefix(prefix: string): string {
  const characters = [...prefix.replace(/\s+/g, ' ')];
  const visiblePrefix = characters.slice(-EXCERPT_CONTEXT_LENGTH).join('');
  return characters.length > EXCERPT_CONTEXT_LENGTH ? `…${visiblePrefix}` : visiblePrefix;
}

/** Marks the first match of `searchText`. Render it inside `AppText`. */
export function HighlightedText({ text, searchText, isExcerpt }: HighlightedTextProps): ReactNode {
  const colors = useThemeColors();
  const searchMatch = findSearchMatch(text, searchText);
  if (searchMatch === null) return text;

  return (
    <>
      {isExcerpt ? shortenPrefix(searchMatch.before) : searchMatch.before}
      <Text style={[styles.match, { backgroundColor: colors.warningBackground, color: colors.warningText }]}>
        {searchMatch.match}
      </Text>
      {searchMatch.after}
    </>
  );
}

const styles = StyleSheet.create({
  match: { fontWeight: '700' },
});
