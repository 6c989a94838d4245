import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useDisplayLanguage } from '@/hooks/useLocale';
import type { DatePickerMode } from '@/services/DatePicker';
import { toIsoDate } from '@/utils/isoDate';

import { Sheet } from './Sheet';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';

interface DatePickerSheetProps {
  title: string;
  mode: DatePickerMode;
  /** An `IsoDate` in `date` mode and an `IsoDateTime` in `datetime` mode. Anything else starts at the current time. */
  initialValue: string | null;
  onSelect(value: string): void;
  onClose(): void;
}

/** Presents the platform's date picker. Closes before it calls `onSelect`. */
export function DatePickerSheet({
  title,
  mode,
  initialValue,
  onSelect,
  onClose,
}: DatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { presentation, Component: Picker } = useServices().datePicker;
  const language = useDisplayLanguage();
  const [value, setValue] = useState(() => {
    const date = parseISO(initialValue ?? '');
    return isValid(date) ? date : new Date();
  });
  const pickerProps = { mode, value, language, onDismiss: onClose };

  function selectValue(date: Date): void {
    onClose();
    onSelect(mode === 'date' ? toIsoDate(date) : startOfMinute(date).toISOString());
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={selectValue} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => selectValue(value)} />}
    >
      <Card style={styles.picker}>
        <Picker {...pickerProps} onChange={setValue} />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingHorizontal: 0 },
});
