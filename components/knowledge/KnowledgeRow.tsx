import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import type { KnowledgeSummary } from '@/database/repositories/knowledgeEntries';

import { KnowledgeMetadata } from './KnowledgeMetadata';
import { HighlightedText } from '../ui/HighlightedText';
import { ListRow } from '../ui/ListRow';

interface KnowledgeRowProps {
  entry: KnowledgeSummary;
  searchText?: string;
}

export const KnowledgeRow = memo(function KnowledgeRow({
  entry,
  searchText = '',
}: KnowledgeRowProps): ReactNode {
  const navigation = useNavigation();
  const singleLineBody = entry.body.replace(/\s+/g, ' ');
  return (
    <ListRow
      // Without a label, a screen reader would read the whole body.
      aria-label={[entry.title, entry.category].filter(Boolean).join(', ')}
      title={<HighlightedText text={entry.title} searchText={searchText} />}
      subtitle={singleLineBody && <HighlightedText text={singleLineBody} searchText={searchText} isExcerpt />}
      onPress={() => navigation.navigate('KnowledgeDetail', { entryId: entry.id })}
    >
      <KnowledgeMetadata entry={entry} />
    </ListRow>
  );
});
