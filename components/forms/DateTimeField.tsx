import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDateFormatter } from '@/hooks/useLocale';
import type { DatePickerMode } from '@/services/DatePicker';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { PickerBox } from './PickerBox';
import { DatePickerSheet } from '../sheets/DatePickerSheet';
import { Chip, ChipGroup } from '../ui/Chip';

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The form value is an `IsoDate` in `date` mode and an `IsoDateTime` in `datetime` mode. */
  mode: DatePickerMode;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  /** Uses `label` only as the accessible name. */
  isLabelHidden?: boolean;
  /** Shown while the value is null. */
  placeholder?: string;
  /** One-tap values, shown as chips above the box. */
  presets?: { value: string | null; label: string }[];
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode,
  isClearable,
  isLabelHidden,
  placeholder,
  presets,
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithWeekday, formatDateTime } = useDateFormatter();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const value: string | null = field.value ?? null;
  const formatValue = mode === 'date' ? formatDateWithWeekday : formatDateTime;
  const selectedPreset = presets?.find((preset) => preset.value === value);

  return (
    <FieldFrame label={isLabelHidden ? undefined : label} hint={hint} error={fieldState.error}>
      {presets && (
        <ChipGroup>
          {presets.map((preset) => (
            <Chip
              key={preset.label}
              role="radio"
              label={preset.label}
              isSelected={preset === selectedPreset}
              onPress={() => field.onChange(preset.value)}
            />
          ))}
        </ChipGroup>
      )}
      <PickerBox
        label={label}
        // A draft can hold text from before its custom field became a date.
        valueText={value !== null && isValid(parseISO(value)) ? formatValue(value) : value}
        placeholder={placeholder ?? t('common.notSet')}
        icon="calendar-outline"
        hasError={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
        onClear={isClearable ? () => field.onChange(null) : undefined}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={label}
          mode={mode}
          initialValue={value}
          onSelect={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
