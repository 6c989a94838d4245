import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import { ChipScroller } from './ChipScroller';

interface RadioFilterBarProps<Value> {
  options: { value: Value; label: string }[];
  /** Null selects "All". */
  selectedValue: Value | null;
  onSelect(value: NoInfer<Value> | null): void;
}

/** Filter chips that select "All" or one of `options`. */
export function RadioFilterBar<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: RadioFilterBarProps<Value>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {[{ value: null, label: t('common.all') }, ...options].map(({ value, label }) => (
        <Chip
          key={value ?? ''}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipScroller>
  );
}
