import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { startActionRun } from '@/database/repositories/actionRuns';
import type { ActionTemplateSummary } from '@/database/repositories/actionTemplates';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

/** A row that opens the template's form, with a button that starts a run. */
export function ActionTemplateRow({ template }: { template: ActionTemplateSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStartingRef = useRef(false);
  const startMutation = useDatabaseMutation(startActionRun, (runId) =>
    navigation.navigate('ActionRun', { runId }),
  );
  const isEmpty = template.customerCount === 0;

  function startRun(): void {
    // The second tap of a double tap arrives during the write or during the transition to the run.
    if (isStartingRef.current || !navigation.isFocused()) return;
    isStartingRef.current = true;
    startMutation.mutate(template.id, {
      onSettled() {
        isStartingRef.current = false;
      },
    });
  }

  return (
    <ListRow
      title={template.name}
      subtitle={
        isEmpty
          ? t('actionLists.template.noCustomers')
          : t('actionLists.template.customerCount', { count: template.customerCount })
      }
      onPress={() => navigation.navigate('ActionTemplateForm', { templateId: template.id })}
      actions={
        <Button
          variant="tonal"
          icon="play-outline"
          label={t('actionLists.run.start')}
          aria-label={t('actionLists.run.startLabel', { name: template.name })}
          disabled={isEmpty}
          onPress={startRun}
          style={styles.startButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  startButton: { minHeight: MIN_TOUCH_SIZE },
});
