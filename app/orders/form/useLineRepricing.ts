import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '@/contexts/DatabaseContext';
import { useToday } from '@/contexts/TodayContext';
import { getSuggestedPrices } from '@/database/repositories/productLists';
import { getProductKey } from '@/domain/product';
import { useToast } from '@/hooks/useToast';

import type { OrderForm } from './orderFormTypes';

interface CustomerChange {
  previousId: string | null;
  selectedId: string;
}

/** Returns a function that gives the selected customer's price to each line that still has its suggested price. */
export function useLineRepricing({ getValues, setValue }: OrderForm): (change: CustomerChange) => void {
  const { t } = useTranslation();
  const database = useDatabase();
  const today = useToday();
  const { showError, showInfo } = useToast();

  async function repriceLines({ previousId, selectedId }: CustomerChange): Promise<void> {
    const productKeys = getValues('lines').map(getProductKey);
    if (productKeys.length === 0) return;
    const { previousPrices, selectedPrices } = await database.runRead(async (executor) => ({
      previousPrices: await getSuggestedPrices(executor, productKeys, previousId, today),
      selectedPrices: await getSuggestedPrices(executor, productKeys, selectedId, today),
    }));

    for (const [lineIndex, line] of getValues('lines').entries()) {
      const previousPrice = previousPrices.get(getProductKey(line));
      const selectedPrice = selectedPrices.get(getProductKey(line));
      if (line.unitPrice !== String(previousPrice) || selectedPrice === previousPrice) continue;
      setValue(`lines.${lineIndex}.unitPrice`, String(selectedPrice), { shouldDirty: true });
      showInfo(t('orders.repriced'));
    }
  }

  return useMutation({ mutationFn: repriceLines, onError: () => showError(t('common.readFailed')) }).mutate;
}
