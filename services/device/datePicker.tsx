import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';

import { LIGHT_COLORS } from '@/constants/tokens';

import type { DatePicker, DatePickerProps } from '../DatePicker';

function IosDatePicker({ mode, value, language, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode={mode}
      // The inline calendar edits the time in a native popover, which would stay above the lock screen.
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={language}
      accentColor={LIGHT_COLORS.primary}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** Android has no combined dialog, so `datetime` opens the date dialog and then the time dialog. */
function AndroidDatePicker({ mode, value, onChange, onDismiss }: DatePickerProps): ReactNode {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: true,
      onValueChange: (_event, dateTime) => onChange(dateTime),
      onDismiss,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => (mode === 'date' ? onChange(date) : openTimeDialog(date)),
      onDismiss,
    });
  });
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    openDateDialog();
    // A native dialog left open in the background would stay above the lock screen. It is dismissed on resume,
    // because Android rejects fragment transactions once the activity has saved its state.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') dismissPicker();
    });
    return () => {
      subscription.remove();
      Promise.allSettled([DateTimePickerAndroid.dismiss('date'), DateTimePickerAndroid.dismiss('time')]);
    };
  }, []);

  return null;
}

export const deviceDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDatePicker }
    : { presentation: 'inline', Component: IosDatePicker };
