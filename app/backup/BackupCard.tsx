import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { SPACING } from '@/constants/tokens';
import { useSettings } from '@/contexts/SettingsContext';
import { isBackupDue } from '@/domain/backupAdvice';
import { useBackupAge } from '@/hooks/useBackupQueries';
import { useDateFormatter } from '@/hooks/useLocale';
import { useProgressStore } from '@/hooks/useProgressStore';

import { FailureBanner } from './FailureBanner';
import { formatBackupAge } from './formatBackupAge';
import { useBackupExport } from './useBackupExport';

function BackupStatus(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter();
  const { lastBackupAt } = useSettings().settings;
  const backupAge = useBackupAge();
  const isDue = isBackupDue(backupAge);

  return (
    <View style={styles.status}>
      <Avatar
        isLarge
        icon={isDue ? 'shield-outline' : 'shield-checkmark-outline'}
        tone={isDue ? 'warning' : 'success'}
      />
      <View accessible style={styles.statusText}>
        <AppText variant="caption" color="textSecondary">
          {t('backup.lastBackup')}
        </AppText>
        <AppText variant="statistic">{formatBackupAge(backupAge, t)}</AppText>
        {lastBackupAt !== null && (
          <AppText variant="secondary" color="textSecondary">
            {formatDateTime(lastBackupAt)}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function BackupCard(): ReactNode {
  const { t } = useTranslation();
  const progress = useProgressStore();
  const { startBackup, isPending, error, isConfirmingShare, confirmShare, dismissShare } = useBackupExport(
    progress.setState,
  );

  return (
    <Card style={styles.card}>
      <BackupStatus />
      <AppText variant="secondary" color="textSecondary">
        {t('backup.contentHint')}
      </AppText>
      <FailureBanner error={error} fallbackMessage={t('backup.failed')} refusalKey="backup.notRestorable" />
      <View style={styles.actions}>
        {isPending ? (
          <ProgressStatus label={t('backup.creating')} progress={progress} />
        ) : (
          <>
            <Button
              icon="folder-outline"
              label={t('transfer.saveToDirectory')}
              onPress={() => startBackup('directory')}
            />
            <Button
              variant="tonal"
              icon="share-outline"
              label={t('common.share')}
              onPress={() => startBackup('share')}
            />
          </>
        )}
      </View>
      {isConfirmingShare && (
        <Sheet
          title={t('backup.shareQuestion')}
          onClose={dismissShare}
          footer={
            <>
              <Button label={t('backup.shareKept')} onPress={confirmShare} />
              <Button variant="surface" label={t('backup.shareCancelled')} onPress={dismissShare} />
            </>
          }
        >
          <AppText color="textSecondary">{t('backup.shareMessage')}</AppText>
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flex: 1 },
  // The height of both buttons, so that the card keeps its size while it shows progress.
  actions: { minHeight: 104, justifyContent: 'center', gap: SPACING.sm },
});
