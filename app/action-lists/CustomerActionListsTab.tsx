import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRunRow } from '@/components/action-lists/ActionRunRow';
import { ActionTemplateRow } from '@/components/action-lists/ActionTemplateRow';
import { ListLayout } from '@/components/layout/ListLayout';
import { Badge } from '@/components/ui/Badge';
import type { CustomerRunSummary } from '@/database/repositories/actionRunLists';
import type { ActionTemplateSummary } from '@/database/repositories/actionTemplates';
import { combineListQueries } from '@/hooks/combineListQueries';
import { useActionTemplatesQuery, useCustomerRunsQuery } from '@/hooks/useActionListQueries';

import { buildTitledSections } from './actionListSections';
import type { CustomerTabProps } from '../customers/customerTabProps';

function CustomerRunRow({ run }: { run: CustomerRunSummary }): ReactNode {
  const { t } = useTranslation();
  const badge = run.isCustomerDone ? (
    <Badge tone="success" label={t('actionLists.run.itemDone')} />
  ) : (
    <Badge tone="warning" label={t('actionLists.run.itemPending')} />
  );
  return <ActionRunRow run={run} badge={badge} />;
}

export function CustomerActionListsTab({ customerId, header }: CustomerTabProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = combineListQueries({
    templates: useActionTemplatesQuery(customerId),
    runs: useCustomerRunsQuery(customerId),
  });

  return (
    <ListLayout
      query={query}
      header={header}
      getSections={({ templates, runs }) =>
        buildTitledSections<CustomerRunSummary | ActionTemplateSummary>([
          { title: t('actionLists.inProgress'), rows: runs.filter((run) => run.doneCount < run.itemCount) },
          { title: t('actionLists.templates'), rows: templates },
          { title: t('actionLists.history'), rows: runs.filter((run) => run.doneCount === run.itemCount) },
        ])
      }
      getRowKey={(row) => row.id}
      renderRow={(row) =>
        'doneCount' in row ? <CustomerRunRow run={row} /> : <ActionTemplateRow template={row} />
      }
      emptyState={{
        icon: 'list-outline',
        message: t('actionLists.emptyForCustomer'),
        action: {
          label: t('actionLists.openLists'),
          onPress: () => navigation.navigate('ActionLists'),
        },
      }}
    />
  );
}
