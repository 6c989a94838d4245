import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { SPACING } from '@/constants/tokens';
import { isBackupDue } from '@/domain/backupAdvice';
import { useBackupAge, useHasDataQuery } from '@/hooks/useBackupQueries';

export function BackupAdviceBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const backupAge = useBackupAge();
  const hasData = useHasDataQuery().data;

  if (!hasData || !isBackupDue(backupAge)) return null;
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="shield-outline"
        message={
          backupAge === null ? t('backup.adviceNever') : t('backup.adviceDaysAgo', { dayCount: backupAge })
        }
        actions={[{ label: t('backup.adviceAction'), onPress: () => navigation.navigate('Backup') }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.md },
});
