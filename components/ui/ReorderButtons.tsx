import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface ReorderButtonsProps<Item> {
  items: Item[];
  itemIndex: number;
  /** Identifies the item in the accessible names. */
  itemName: string;
  onReorder(reorderedItems: Item[]): void;
}

/** Buttons that move the item at `itemIndex` up or down by one position. */
export function ReorderButtons<Item>({
  items,
  itemIndex,
  itemName,
  onReorder,
}: ReorderButtonsProps<Item>): ReactNode {
  const { t } = useTranslation();

  function moveItem(offset: number): void {
    const reorderedItems = [...items];
    reorderedItems.splice(itemIndex + offset, 0, ...reorderedItems.splice(itemIndex, 1));
    onReorder(reorderedItems);
  }

  return (
    <>
      <IconButton
        variant="neutral"
        icon="chevron-up"
        label={t('common.moveUp', { name: itemName })}
        disabled={itemIndex === 0}
        onPress={() => moveItem(-1)}
      />
      <IconButton
        variant="neutral"
        icon="chevron-down"
        label={t('common.moveDown', { name: itemName })}
        disabled={itemIndex === items.length - 1}
        onPress={() => moveItem(1)}
      />
    </>
  );
}
