import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import type { ActionRunSummary } from '@/database/repositories/actionRunLists';
import { useDateFormatter } from '@/hooks/useLocale';

import { ProgressBar } from '../charts/ProgressBar';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';

interface ActionRunRowProps {
  run: ActionRunSummary;
  /** Shown below the count. */
  badge?: ReactNode;
}

/** A row that shows a run's progress and opens the run. */
export function ActionRunRow({ run, badge }: ActionRunRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormatter();
  const isFinished = run.doneCount === run.itemCount;

  return (
    <ListRow
      title={run.name}
      subtitle={t('actionLists.run.startedOn', { date: formatDate(run.createdAt) })}
      leading={isFinished ? <Avatar icon="checkmark-done" tone="success" /> : <Avatar icon="walk-outline" />}
      trailing={
        <View style={styles.trailing}>
          <AppText variant="rowTitle" color={isFinished ? 'textSecondary' : 'primaryText'} isNumeric>
            {`${run.doneCount}/${run.itemCount}`}
          </AppText>
          {badge}
        </View>
      }
      onPress={() => navigation.navigate('ActionRun', { runId: run.id })}
    >
      {!isFinished && (
        <View aria-hidden style={styles.progress}>
          <ProgressBar
            fraction={run.doneCount / run.itemCount}
            height={4}
            label={t('actionLists.run.progress')}
          />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  progress: { marginTop: SPACING.xs },
});
