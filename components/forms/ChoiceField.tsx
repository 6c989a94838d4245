import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { Chip, ChipGroup } from '../ui/Chip';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: { value: string | null; label: string }[];
  disabled?: boolean;
}

/** One choice of a few, as chips. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
  disabled,
}: ChoiceFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === field.value}
            disabled={disabled}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}
