import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CustomerRow } from '@/components/customers/CustomerRow';
import { Badge } from '@/components/ui/Badge';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { SPACING } from '@/constants/tokens';
import type { TaskSummary } from '@/database/repositories/taskLists';
import { useCustomerQuery } from '@/hooks/useCustomerQueries';
import { useIsPastDue } from '@/hooks/useIsPastDue';
import { useRelativeTimeFormatter } from '@/hooks/useRelativeTimeFormatter';

function TaskHeading({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const isPastDue = useIsPastDue(task);
  return (
    <Card style={styles.heading}>
      <RecordHeading title={task.title} />
      <View style={styles.badges}>
        {task.done ? (
          <Badge tone="success" label={t('tasks.fields.done')} />
        ) : (
          <Badge tone="primary" label={t('tasks.open')} />
        )}
        {isPastDue && <Badge tone="danger" label={t('tasks.groups.overdue')} />}
        {task.important && <Badge tone="warning" label={t('tasks.fields.important')} />}
        {task.archived && <Badge tone="neutral" label={t('tasks.archived')} />}
      </View>
    </Card>
  );
}

export function TaskProperties({ task }: { task: TaskSummary }): ReactNode {
  const { t } = useTranslation();
  const formatRelativeTime = useRelativeTimeFormatter();
  const customer = useCustomerQuery(task.customerId).data;
  const { completedAt, dueAt, reminderAt, repeat } = task;
  const defaultReminderText = dueAt === null ? t('common.none') : t('tasks.presets.atDueTime');

  return (
    <>
      <TaskHeading task={task} />
      {customer && (
        <RowGroup>
          <CustomerRow
            customer={customer}
            subtitle={customer.address}
            trailing={<Icon name="chevron-forward" size={16} color="textSecondary" />}
          />
        </RowGroup>
      )}
      <RowGroup>
        {completedAt !== null && (
          <PropertyRow label={t('tasks.fields.completedAt')} value={formatRelativeTime(completedAt)} />
        )}
        <PropertyRow
          label={t('tasks.fields.dueAt')}
          value={dueAt === null ? t('tasks.noDueDate') : formatRelativeTime(dueAt)}
        />
        <PropertyRow
          label={t('tasks.fields.reminderAt')}
          value={reminderAt === null ? defaultReminderText : formatRelativeTime(reminderAt)}
        />
        {repeat !== null && (
          <PropertyRow label={t('tasks.fields.repeat')} value={t(`tasks.repeats.${repeat}`)} />
        )}
        <PropertyRow label={t('tasks.fields.priority')} value={t(`tasks.priorities.${task.priority}`)} />
        <PropertyRow label={t('tasks.fields.category')} value={task.categoryName ?? t('common.none')} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
