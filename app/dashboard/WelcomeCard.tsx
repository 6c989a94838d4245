import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/ui/AppMark';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/tokens';

export function WelcomeCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppMark />
      <View style={styles.text}>
        <AppText role="heading" variant="statistic" isCentered>
          {t('dashboard.welcomeTitle')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('dashboard.welcomeMessage')}
        </AppText>
      </View>
      <Button
        label={t('dashboard.addFirstCustomer')}
        onPress={() => navigation.navigate('CustomerForm', {})}
      />
      <View style={styles.links}>
        <TextButton
          variant="section"
          label={t('transfer.importList')}
          onPress={() => navigation.navigate('Import', { kind: 'customers' })}
        />
        <TextButton
          variant="section"
          label={t('backup.restoreTitles.file')}
          onPress={() => navigation.navigate('Restore', { source: 'file' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: 20 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    marginVertical: -SPACING.sm,
  },
  text: { gap: SPACING.xs },
});
