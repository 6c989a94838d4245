import type { ReactNode } from 'react';

import { Sheet } from './Sheet';
import { RowGroup } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  /** With it the options are radio buttons; without it they are a menu of actions. */
  selectedValue?: Value;
  onSelect(value: NoInfer<Value>): void;
  onClose(): void;
}

/** Closes before it calls `onSelect`. */
export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const isMenu = selectedValue === undefined;
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, detail, ...rowProps }) => (
          <MenuRow
            key={String(value)}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : value === selectedValue}
            value={detail}
            trailing={value === selectedValue && <Icon name="checkmark" />}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
            {...rowProps}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
