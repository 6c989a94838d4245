import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

/** Accepts a local ISO date or date-time as text. */
export function FakeDatePicker({ onChange }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Date picker" onChangeText={(text) => onChange(parseISO(text))} />;
}
