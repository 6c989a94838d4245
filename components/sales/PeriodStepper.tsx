import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

interface PeriodStepperProps {
  title: string;
  subtitle?: string;
  previousLabel: string;
  nextLabel: string;
  onStep(step: 1 | -1): void;
}

/** A title between a previous and a next button. */
export function PeriodStepper({
  title,
  subtitle,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodStepperProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton isRepeatable icon="chevron-back" label={previousLabel} onPress={() => onStep(-1)} />
      <View aria-live="polite" style={styles.titles}>
        <AppText role="heading" variant="rowTitle" isCentered>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton isRepeatable icon="chevron-forward" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
});
