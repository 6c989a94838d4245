import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressStatus } from '@/components/ui/ProgressStatus';
import { SPACING } from '@/constants/tokens';
import { useDatabase } from '@/contexts/DatabaseContext';
import { useServices } from '@/contexts/ServicesContext';
import type { RowCounts } from '@/database/schema';
import { useRestoreStateQuery } from '@/hooks/useBackupQueries';
import { useDateFormatter } from '@/hooks/useLocale';
import { useProgressStore } from '@/hooks/useProgressStore';
import { restoreBackup } from '@/services/backup/restoreBackup';
import type { ValidatedBackup } from '@/services/backup/validateBackup';

import { FailureBanner } from './FailureBanner';
import { RecordCountTable } from './RecordCountTable';
import type { RestoreSource } from './routes';
import { useDataReplacement } from './useDataReplacement';

export interface RestoreComparison {
  backup: ValidatedBackup;
  currentRowCounts: RowCounts;
}

export function RestorePreview({
  source,
  backup,
  currentRowCounts,
}: RestoreComparison & { source: RestoreSource }): ReactNode {
  const { t } = useTranslation();
  const database = useDatabase();
  const services = useServices();
  const progress = useProgressStore();
  const backupDate = useDateFormatter().formatDateTime(backup.manifest.createdAt);
  const hasUndoCopy = Boolean(useRestoreStateQuery().data?.undoSummary);
  const [isConfirming, setIsConfirming] = useState(false);
  const { startReplacement, isPending, error } = useDataReplacement(
    (currentSettings) =>
      restoreBackup(database, services, backup, {
        currentSettings,
        now: new Date(),
        onProgress: progress.setState,
      }),
    `backup.restored.${source}`,
  );

  function confirmRestore(): void {
    setIsConfirming(false);
    progress.setState(0);
    startReplacement();
  }

  return (
    <ScreenLayout
      title={t(`backup.restoreTitles.${source}`)}
      footer={
        isPending ? (
          <ProgressStatus label={t('backup.restoring')} progress={progress} />
        ) : (
          <Button
            isFlexible
            label={t(`backup.restoreActions.${source}`)}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {/* The key returns the content to its top, where the error is. */}
      <ScrollContent key={String(error !== null)}>
        <FailureBanner error={error} fallbackMessage={t('backup.restoreFailed')} />
        <Card style={styles.summary}>
          <Avatar icon="shield-checkmark-outline" tone="success" />
          <View accessible style={styles.summaryText}>
            <AppText variant="rowTitle">{backupDate}</AppText>
            <AppText variant="secondary" color="textSecondary">
              {t(`backup.dateCaptions.${source}`)}
            </AppText>
          </View>
        </Card>
        <RecordCountTable currentRowCounts={currentRowCounts} newRowCounts={backup.manifest.rowCounts} />
        <AppText variant="caption" color="textSecondary">
          {t('backup.previewHint')}
        </AppText>
      </ScrollContent>
      {isConfirming && (
        <ConfirmSheet
          title={t('backup.confirmTitle')}
          message={t('backup.confirmMessage', { backupDate })}
          confirmLabel={t('backup.confirmAction')}
          onConfirm={confirmRestore}
          onClose={() => setIsConfirming(false)}
        >
          {hasUndoCopy && source === 'file' && (
            <Banner tone="warning" icon="warning-outline" message={t('backup.undoCopyReplaced')} />
          )}
        </ConfirmSheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  summaryText: { flex: 1 },
});
