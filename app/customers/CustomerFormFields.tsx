import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateTimeField } from '@/components/forms/DateTimeField';
import { TextField } from '@/components/forms/TextField';
import { Banner } from '@/components/ui/Banner';
import { CUSTOMER_STATUSES, type CustomerFormValues, type CustomerInput } from '@/domain/customer';
import type { LabeledCustomValue } from '@/domain/customField';
import { VISIT_INTERVALS } from '@/domain/visitPlan';
import { useSameNameCustomerQuery } from '@/hooks/useCustomerQueries';

// The iOS number pads have no minus or plus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CustomerFormFieldsProps {
  control: Control<CustomerFormValues, unknown, CustomerInput>;
  customerId: string | undefined;
  customFields: LabeledCustomValue[];
}

function DuplicateNameNotice({
  control,
  customerId,
}: Omit<CustomerFormFieldsProps, 'customFields'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useWatch({ control, name: 'name' });
  const duplicate = useSameNameCustomerQuery(name, customerId).data;

  if (!duplicate) return null;
  return (
    <Banner
      tone="warning"
      icon="people-outline"
      message={t('customers.duplicateName')}
      actions={[
        {
          label: t('customers.openDuplicate'),
          onPress: () => navigation.navigate('CustomerDetail', { customerId: duplicate.id }),
        },
      ]}
    />
  );
}

export function CustomerFormFields({
  control,
  customerId,
  customFields,
}: CustomerFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('customers.fields.name')}
        placeholder={t('customers.namePlaceholder')}
      />
      <DuplicateNameNotice control={control} customerId={customerId} />
      <TextField
        control={control}
        name="kana"
        label={t('customers.fields.kana')}
        hint={t('customers.kanaHint')}
      />
      <ChoiceField
        control={control}
        name="status"
        label={t('customers.fields.status')}
        options={CUSTOMER_STATUSES.map((value) => ({ value, label: t(`customers.statuses.${value}`) }))}
      />
      <TextField
        control={control}
        name="phone"
        label={t('customers.fields.phone')}
        keyboardType="phone-pad"
      />
      <TextField control={control} name="address" label={t('customers.fields.address')} />
      <ChoiceField
        control={control}
        name="visitInterval"
        label={t('customers.fields.visitInterval')}
        hint={t('customers.visitIntervalHint')}
        options={[
          { value: null, label: t('common.none') },
          ...VISIT_INTERVALS.map((value) => ({ value, label: t(`customers.intervals.${value}`) })),
        ]}
      />
      <DateTimeField
        control={control}
        name="nextVisitDate"
        label={t('customers.fields.nextVisitDate')}
        mode="date"
        isClearable
      />
      <TextField control={control} name="notes" label={t('customers.fields.notes')} multiline />
      {customFields.map(({ fieldId, label, type }) => {
        const fieldProps = { control, name: `customValues.${fieldId}`, label } as const;
        return type === 'date' ? (
          <DateTimeField key={fieldId} {...fieldProps} mode="date" isClearable />
        ) : (
          <TextField
            key={fieldId}
            {...fieldProps}
            keyboardType={type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'}
          />
        );
      })}
    </>
  );
}
