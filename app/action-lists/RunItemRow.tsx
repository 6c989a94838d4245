import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteButton } from '@/components/customers/RouteButton';
import { CheckboxRow } from '@/components/tasks/CheckboxRow';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/contexts/ServicesContext';
import { updateRunItem, type RunItemSummary } from '@/database/repositories/actionRuns';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useRelativeTimeFormatter } from '@/hooks/useRelativeTimeFormatter';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

/** One customer of a run. The checkbox records the completion time, and the rest of the row opens the customer. */
export function RunItemRow({ runId, item }: { runId: string; item: RunItemSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const formatRelativeTime = useRelativeTimeFormatter();
  const { customerId, done, doneAt } = item;

  const checkMutation = useDatabaseMutation(updateRunItem, () => playHaptic('success'));
  // Unchecking discards the completion time, which checking again cannot restore.
  const uncheckMutation = useUndoableMutation({
    write: updateRunItem,
    undo: updateRunItem,
    successMessage: t('actionLists.run.unchecked'),
  });

  function toggleItem(): void {
    if (done) uncheckMutation.mutate({ runId, customerId, doneAt: null });
    else checkMutation.mutate({ runId, customerId, doneAt: new Date().toISOString() });
  }

  return (
    <CheckboxRow label={item.name} isChecked={done} onToggle={toggleItem}>
      <ListRow
        title={
          <AppText variant="rowTitle" color={done ? 'textSecondary' : 'text'}>
            {item.name}
          </AppText>
        }
        subtitle={doneAt === null ? item.address : t('tasks.doneAt', { time: formatRelativeTime(doneAt) })}
        actions={!done && <RouteButton customer={item} />}
        onPress={() => navigation.navigate('CustomerDetail', { customerId })}
      />
    </CheckboxRow>
  );
}
