import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { toSingleSection } from '@/components/layout/listItems';
import { ListLayout } from '@/components/layout/ListLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { OptionSheet, type SheetOption } from '@/components/sheets/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { deleteActionRun, restoreActionRun } from '@/database/repositories/actionRuns';
import type { ActionRun } from '@/database/schema';
import { useActionRunQuery } from '@/hooks/useActionListQueries';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { RunItemRow } from './RunItemRow';
import { RunProgressCard } from './RunProgressCard';
import type { ScreenProps } from '../navigation/types';

type RunAction = 'editTemplate' | 'delete';

function RunMenuButton({ run: { id, name, templateId } }: { run: ActionRun }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deleteMutation = useUndoableMutation({
    write: deleteActionRun,
    undo: restoreActionRun,
    successMessage: t('actionLists.run.deleted'),
    onSuccess: () => navigation.goBack(),
  });

  const editOption: SheetOption<RunAction> = {
    value: 'editTemplate',
    label: t('actionLists.template.edit'),
    icon: 'create-outline',
  };
  const deleteOption: SheetOption<RunAction> = {
    value: 'delete',
    label: t('actionLists.run.delete'),
    icon: 'trash-outline',
    isDestructive: true,
  };

  function handleAction(action: RunAction): void {
    if (action === 'delete') deleteMutation.mutate(id);
    else if (templateId !== null) navigation.navigate('ActionTemplateForm', { templateId });
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <OptionSheet
          title={name}
          options={templateId === null ? [deleteOption] : [editOption, deleteOption]}
          onSelect={handleAction}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export function ActionRunScreen({ route }: ScreenProps<'ActionRun'>): ReactNode {
  const { t } = useTranslation();
  const query = useActionRunQuery(route.params.runId);
  return (
    <RecordBoundary query={query}>
      {(run) => (
        <ScreenLayout title={run.name} headerActions={<RunMenuButton run={run} />}>
          <ListLayout
            query={query}
            toolbar={run.items.length > 0 && <RunProgressCard run={run} />}
            getSections={() => toSingleSection(run.items)}
            getRowKey={(item) => item.customerId}
            renderRow={(item) => <RunItemRow runId={run.id} item={item} />}
            emptyState={{ icon: 'people-outline', message: t('actionLists.run.empty') }}
          />
        </ScreenLayout>
      )}
    </RecordBoundary>
  );
}
