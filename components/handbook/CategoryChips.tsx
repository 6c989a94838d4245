import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../ui/Chip';

interface CategoryChipsProps<Category> {
  options: { value: Category; label: string }[];
  /** Null selects "All". */
  selectedValue: Category | null;
  onSelect(value: Category | null): void;
}

/** The category filter of the handbook and the knowledge list. */
export function CategoryChips<Category extends string>({
  options,
  selectedValue,
  onSelect,
}: CategoryChipsProps<Category>): ReactNode {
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
