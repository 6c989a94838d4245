import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormLayout, useCloseForm } from '@/components/layout/FormLayout';
import { RecordBoundary } from '@/components/layout/RecordBoundary';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/contexts/TodayContext';
import type { Executor } from '@/database/Database';
import {
  deleteActivity,
  findActivity,
  restoreActivity,
  saveActivity,
} from '@/database/repositories/activities';
import { findCustomer } from '@/database/repositories/customers';
import { createActivitySchema, type ActivityFormValues } from '@/domain/activity';
import { suggestNextVisitDate } from '@/domain/visitPlan';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseQuery';
import { useToast, type LabeledAction } from '@/hooks/useToast';
import { useUndoableMutation } from '@/hooks/useUndoableMutation';

import { ActivityFormFields } from './ActivityFormFields';
import type { ScreenProps, StackParamList } from '../navigation/types';

type ActivityFormParams = StackParamList['ActivityForm'];

async function loadInitialValues(
  executor: Executor,
  params: ActivityFormParams,
): Promise<ActivityFormValues | null> {
  if (params.activityId !== undefined) {
    const activity = await findActivity(executor, params.activityId);
    if (activity === null) return null;
    const { customerId, type, occurredAt, content, nextVisitDate } = activity;
    return { customerId, type, occurredAt, content, nextVisitDate };
  }

  const { customerId, type = 'visit', occurredAt = new Date().toISOString() } = params;
  const customer = customerId === undefined ? null : await findCustomer(executor, customerId);
  const nextVisitDate = customer && suggestNextVisitDate({ type, occurredAt }, customer);
  return { customerId: customer?.id ?? null, type, occurredAt, content: '', nextVisitDate };
}

function DeleteActivityButton({ activityId }: { activityId: string }): ReactNode {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const deleteMutation = useUndoableMutation({
    write: deleteActivity,
    undo: restoreActivity,
    successMessage: t('activities.deleted'),
    onSuccess: closeForm,
  });
  return (
    <Button
      variant="dangerSurface"
      label={t('activities.delete')}
      isBusy={deleteMutation.isPending}
      onPress={() => deleteMutation.mutate(activityId)}
    />
  );
}

function ActivityForm({
  params,
  initialValues,
}: {
  params: ActivityFormParams;
  initialValues: ActivityFormValues;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useToast();
  const today = useToday();
  const { activityId } = params;
  const isNew = activityId === undefined;
  const form = useForm({ resolver: zodResolver(createActivitySchema(today)), defaultValues: initialValues });

  const saveMutation = useDatabaseMutation(saveActivity, (_activityId, { customerId }) => {
    // The toast outlives this screen. A push never reuses a form that has been opened in the meantime.
    const nextActions: LabeledAction[] = [
      {
        label: t('tasks.add'),
        onPress: () => navigation.dispatch(StackActions.push('TaskForm', { customerId })),
      },
      {
        label: t('orders.add'),
        onPress: () => navigation.dispatch(StackActions.push('OrderForm', { customerId })),
      },
    ];
    showSuccess(t('activities.saved'), isNew ? nextActions : []);
  });

  return (
    <FormLayout
      title={isNew ? t('activities.log') : t('activities.edit')}
      form={form}
      draftKey={`activity:${activityId ?? `new:${params.customerId ?? ''}`}`}
      pinnedDraftFields={isNew ? ['type', 'occurredAt', 'nextVisitDate'] : []}
      onSubmit={(input) => saveMutation.mutateAsync({ ...input, id: activityId })}
    >
      <ActivityFormFields form={form} activityId={activityId} />
      {!isNew && <DeleteActivityButton activityId={activityId} />}
    </FormLayout>
  );
}

export function ActivityFormScreen({ route: { params } }: ScreenProps<'ActivityForm'>): ReactNode {
  const query = useDatabaseSnapshot((executor) => loadInitialValues(executor, params));
  return (
    <RecordBoundary query={query}>
      {(initialValues) => <ActivityForm params={params} initialValues={initialValues} />}
    </RecordBoundary>
  );
}
