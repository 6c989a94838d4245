import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { StatisticRow, StatisticTile } from '@/components/ui/Statistic';
import { SPACING } from '@/constants/tokens';
import { IMPORTERS } from '@/services/import/importers';
import type { ImportPlan, ImportRequest } from '@/services/import/ImportPlan';
import { getDataRows } from '@/services/import/importTable';
import { formatNumber } from '@/utils/numberFormat';

import { listProblemRows } from './importSections';
import type { NamedImportSource } from './ImportSourceChooser';

interface ImportSummaryProps {
  source: NamedImportSource;
  request: ImportRequest;
  plan: ImportPlan | undefined;
}

function PlanCounts({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const problemCount = listProblemRows(plan).length;
  return (
    <StatisticRow>
      <StatisticTile
        label={t('transfer.new')}
        value={formatNumber(plan.newRecords.length)}
        color="successText"
      />
      <StatisticTile label={t('transfer.existing')} value={formatNumber(plan.existingRecords.length)} />
      <StatisticTile
        label={t('transfer.problems')}
        value={formatNumber(problemCount)}
        color={problemCount > 0 ? 'dangerText' : 'text'}
      />
    </StatisticRow>
  );
}

export function ImportSummary({ source, request, plan }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const missingTarget = IMPORTERS[source.kind].findMissingTarget(request.targets);
  return (
    <View style={styles.summary}>
      <RowGroup>
        <ListRow
          title={source.name}
          subtitle={t('transfer.rowCount', { count: getDataRows(request.table).length })}
          leading={<Avatar icon="document-text-outline" />}
        />
      </RowGroup>
      {plan && <PlanCounts plan={plan} />}
      {missingTarget && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={t('transfer.missingColumn', { label: t(`transfer.targets.${missingTarget}`) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
