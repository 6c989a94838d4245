import type { DatePickerProps } from '@/services/DatePicker';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

export function BrowserDatePicker({ mode, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={format(value, mode === 'date' ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm")}
      onChange={(event) => {
        const date = parseISO(event.target.value);
        if (isValid(date)) onChange(date);
      }}
      style={{ padding: 12, fontSize: 18, colorScheme: 'light dark' }}
    />
  );
}
