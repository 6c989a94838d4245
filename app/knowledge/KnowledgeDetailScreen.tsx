import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KnowledgeMetadata } from '@/components/knowledge/KnowledgeMetadata';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { HeaderEditButton } from '@/components/ui/HeaderEditButton';
import { IconButton } from '@/components/ui/IconButton';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { deleteKnowledgeEntry, restoreKnowledgeEntry } from '@/database/repositories/knowledgeEntries';
import type { KnowledgeEntry } from '@/database/schema';
import { useCopyText } from '@/hooks/useCopyText';
import { useKnowledgeEntryQuery } from '@/hooks/useKnowledgeQueries';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { SelectableBody } from './SelectableBody';
import type { ScreenProps } from '../navigation/types';

function KnowledgeDetail({ entry }: { entry: KnowledgeEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const deleteMutation = useUndoableMutation({
    write: deleteKnowledgeEntry,
    undo: restoreKnowledgeEntry,
    successMessage: t('knowledge.deleted'),
    onSuccess: () => navigation.goBack(),
  });
  const hasBody = entry.body !== '';

  return (
    <ScreenLayout
      title=""
      headerActions={
        <>
          <IconButton
            icon="trash-outline"
            label={t('knowledge.delete')}
            disabled={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate(entry.id)}
          />
          <HeaderEditButton onPress={() => navigation.navigate('KnowledgeForm', { entryId: entry.id })} />
        </>
      }
      footer={
        hasBody && (
          <Button
            icon="copy-outline"
            label={t('knowledge.copyBody')}
            onPress={() => copyText(entry.body, t('knowledge.copied'))}
            isFlexible
          />
        )
      }
    >
      <ScrollContent>
        <View>
          <RecordHeading title={entry.title} />
          <KnowledgeMetadata entry={entry} />
        </View>
        <Card>
          {hasBody ? (
            <SelectableBody text={entry.body} />
          ) : (
            <AppText color="textSecondary">{t('knowledge.noBody')}</AppText>
          )}
        </Card>
      </ScrollContent>
    </ScreenLayout>
  );
}

export function KnowledgeDetailScreen({ route }: ScreenProps<'KnowledgeDetail'>): ReactNode {
  const query = useKnowledgeEntryQuery(route.params.entryId);
  return <RecordBoundary query={query}>{(entry) => <KnowledgeDetail entry={entry} />}</RecordBoundary>;
}
