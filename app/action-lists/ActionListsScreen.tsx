import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRunRow } from '@/components/action-lists/ActionRunRow';
import { ActionTemplateRow } from '@/components/action-lists/ActionTemplateRow';
import { ListLayout } from '@/components/layout/ListLayout';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { IconButton } from '@/components/ui/IconButton';
import type { ActionRunSummary } from '@/database/repositories/actionRunLists';
import type { ActionTemplateSummary } from '@/database/repositories/actionTemplates';
import { combineListQueries } from '@/hooks/combineListQueries';
import {
  useActionTemplatesQuery,
  useFinishedRunsQuery,
  useUnfinishedRunsQuery,
} from '@/hooks/useActionListQueries';

import { buildTitledSections } from './actionListSections';
import type { ScreenProps } from '../navigation/types';

export function ActionListsScreen({ navigation }: ScreenProps<'ActionLists'>): ReactNode {
  const { t } = useTranslation();
  const query = combineListQueries({
    unfinishedRuns: useUnfinishedRunsQuery(),
    templates: useActionTemplatesQuery(),
    finishedRuns: useFinishedRunsQuery(),
  });

  function openNewTemplate(): void {
    navigation.navigate('ActionTemplateForm', {});
  }

  return (
    <ScreenLayout
      title={t('actionLists.title')}
      headerActions={
        <IconButton
          variant="primary"
          icon="add"
          label={t('actionLists.template.add')}
          onPress={openNewTemplate}
        />
      }
    >
      <ListLayout
        query={query}
        getSections={({ unfinishedRuns, templates, finishedRuns }) =>
          buildTitledSections<ActionRunSummary | ActionTemplateSummary>([
            { title: t('actionLists.inProgress'), rows: unfinishedRuns },
            { title: t('actionLists.templates'), rows: templates },
            { title: t('actionLists.history'), rows: finishedRuns },
          ])
        }
        getRowKey={(row) => row.id}
        renderRow={(row) =>
          'doneCount' in row ? <ActionRunRow run={row} /> : <ActionTemplateRow template={row} />
        }
        emptyState={{
          icon: 'list-outline',
          message: t('actionLists.empty'),
          action: { label: t('actionLists.template.addFirst'), onPress: openNewTemplate },
        }}
      />
    </ScreenLayout>
  );
}
