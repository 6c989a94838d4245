import type { ComponentProps, ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CustomerField } from '@/components/customers/CustomerField';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { TextField } from '@/components/forms/TextField';
import { FileThumbnail } from '@/components/handbook/FileThumbnail';
import { RADIUS } from '@/constants/tokens';
import { DOCUMENT_CATEGORIES, type DocumentInput } from '@/domain/document';

interface DocumentFormFieldsProps extends ComponentProps<typeof FileThumbnail> {
  control: Control<DocumentInput>;
}

export function DocumentFormFields({ control, ...thumbnailProps }: DocumentFormFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FileThumbnail style={styles.thumbnail} {...thumbnailProps} />
      <TextField control={control} name="title" label={t('handbook.fields.title')} />
      <ChoiceField
        control={control}
        name="category"
        label={t('handbook.fields.category')}
        options={DOCUMENT_CATEGORIES.map((value) => ({ value, label: t(`handbook.categories.${value}`) }))}
      />
      <CustomerField control={control} name="customerId" isOptional />
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { height: 180, borderRadius: RADIUS.card },
});
