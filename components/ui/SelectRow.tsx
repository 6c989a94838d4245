import { useState, type ReactNode } from 'react';

import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { OptionSheet, type SheetOption } from '../sheets/OptionSheet';

interface SelectRowProps<Value> {
  label: string;
  icon?: IconName;
  options: SheetOption<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value>({
  label,
  icon,
  options,
  value,
  onChange,
}: SelectRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
