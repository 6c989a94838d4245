import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/charts/ProgressBar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import type { ActionRunDetail } from '@/database/repositories/actionRuns';
import { useDateFormatter } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/text';

/** `run` must have at least one item. */
export function RunProgressCard({ run }: { run: ActionRunDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const itemCount = run.items.length;
  const doneCount = run.items.filter((item) => item.done).length;
  const remainingCount = itemCount - doneCount;
  const isFinished = remainingCount === 0;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="amount" color={isFinished ? 'successText' : 'text'} aria-live="polite" isNumeric>
          {`${doneCount}/${itemCount}`}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {joinDetails([
            t('actionLists.run.startedOn', { date: formatDate(run.createdAt) }),
            isFinished ? t('actionLists.run.finished') : t('actionLists.run.remaining', { remainingCount }),
          ])}
        </AppText>
      </View>
      <ProgressBar
        fraction={doneCount / itemCount}
        label={t('actionLists.run.progress')}
        fillColor={isFinished ? 'success' : 'primary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
