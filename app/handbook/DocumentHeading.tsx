import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { RecordHeading } from '@/components/ui/RecordHeading';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { DocumentSummary } from '@/database/repositories/documents';
import { useDateFormatter } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/text';

export function DocumentHeading({ document }: { document: DocumentSummary }): ReactNode {
  const { customerId, customerName } = document;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();

  return (
    <View style={styles.heading}>
      <RecordHeading title={document.title} numberOfLines={3} />
      <View style={styles.metadata}>
        <AppText variant="label" color="primaryText">
          {t(`handbook.categories.${document.category}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.date}>
          {joinDetails([
            t('handbook.addedOn', { date: formatDate(document.createdAt) }),
            document.isCustomerDeleted && t('customers.deletedCustomer'),
          ])}
        </AppText>
        {customerId !== null && customerName !== null && (
          <Chip
            label={customerName}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('CustomerDetail', { customerId })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs },
  metadata: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  date: { flexGrow: 1 },
});
