import { useTranslation } from 'react-i18next';

import { registerProduct } from '@/database/repositories/products';
import type { PricedProduct } from '@/domain/product';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useToast } from './useToast';

/** Returns a function that adds an ordered product to the master and confirms it in a toast. */
export function useRegisterProduct(): (product: PricedProduct) => void {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  return useDatabaseMutation(registerProduct, () => showSuccess(t('products.registered', { count: 1 })))
    .mutate;
}
