import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Card';
import { PropertyRow } from '@/components/ui/PropertyRow';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import type { CustomerOverview } from '@/database/repositories/customerOverview';
import { useDateFormatter } from '@/hooks/useLocale';

/** The notes, phone number and custom values: one line that expands to all of them. */
export function CustomerProperties({
  overview: { customer, customValues },
}: {
  overview: CustomerOverview;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  const properties = [
    { key: 'notes', label: t('customers.fields.notes'), value: customer.notes },
    { key: 'phone', label: t('customers.fields.phone'), value: customer.phone },
    ...customValues.map(({ fieldId, label, type, value }) => ({
      key: fieldId,
      label,
      value: value && type === 'date' ? formatDate(value) : value,
    })),
  ].flatMap(({ key, label, value }) => (value === null ? [] : [{ key, label, value }]));
  const [firstProperty] = properties;

  if (!firstProperty) return null;
  if (isExpanded) {
    return (
      <>
        <Divider />
        {properties.map(({ key, label, value }) => (
          <PropertyRow key={key} label={label} value={value} />
        ))}
        <TextButton
          label={t('customers.summary.hideDetails')}
          aria-expanded
          onPress={() => setIsExpanded(false)}
        />
      </>
    );
  }
  return (
    <>
      <Divider />
      <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)} style={styles.collapsed}>
        <AppText variant="secondary" numberOfLines={1} style={styles.preview}>
          {customer.notes ?? `${firstProperty.label} ${firstProperty.value}`}
        </AppText>
        <AppText variant="label" color="primaryText">
          {t('customers.summary.showDetails')}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  collapsed: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  preview: { flex: 1 },
});
