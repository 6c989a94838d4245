import type { ComponentType } from 'react';

import type { Language } from '@/constants/languages';

export type DatePickerMode = 'date' | 'datetime';

export interface DatePickerProps {
  mode: DatePickerMode;
  value: Date;
  language: Language;
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DatePicker {
  /**
   * An `inline` component is shown inside a sheet and calls `onChange` on every adjustment.
   * A `dialog` component presents itself and calls either `onChange` or `onDismiss`, once.
   */
  presentation: 'inline' | 'dialog';
  Component: ComponentType<DatePickerProps>;
}
