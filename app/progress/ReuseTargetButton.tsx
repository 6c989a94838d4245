import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { saveSalesTarget } from '@/database/repositories/salesTargets';
import type { SalesPeriod } from '@/domain/salesPeriod';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { usePreviousTargetQuery } from '@/hooks/useSalesQueries';
import { useToast } from '@/hooks/useToast';
import { formatYen } from '@/utils/numberFormat';

/** Sets the target of `period` to the last earlier target in one tap. Renders nothing if there is none. */
export function ReuseTargetButton({ period }: { period: SalesPeriod }): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const amount = usePreviousTargetQuery(period).data;
  const saveMutation = useDatabaseMutation(saveSalesTarget, () => showSuccess(t('common.saved')));

  if (!amount) return null;
  return (
    <Button
      variant="surface"
      icon="repeat"
      label={t('progress.usePreviousTarget', { amount: formatYen(amount) })}
      isBusy={saveMutation.isPending}
      onPress={() => saveMutation.mutate({ period, amount })}
    />
  );
}
