import { useToday } from '@/contexts/TodayContext';
import {
  countProducts,
  listCustomerProducts,
  listProducts,
  listUnregisteredProducts,
  suggestProducts,
  type CustomerProduct,
  type ProductCounts,
  type ProductSummary,
} from '@/database/repositories/productLists';
import { findProduct } from '@/database/repositories/products';
import type { Product } from '@/database/schema';
import { applyCustomerPrices } from '@/domain/orderEntry';

import { useDatabaseQuery, usePagedQuery, type PagedQueryState, type QueryState } from './useDatabaseQuery';

export function useProductQuery(code: string): QueryState<Product | null> {
  return useDatabaseQuery(['product', code], (executor) => findProduct(executor, code));
}

export function useProductListQuery(
  searchText: string,
  isUnregistered: boolean,
): PagedQueryState<ProductSummary> {
  const listRows = isUnregistered ? listUnregisteredProducts : listProducts;
  return usePagedQuery(['products', searchText, isUnregistered], (executor, limit) =>
    listRows(executor, searchText, limit),
  );
}

export function useProductCountsQuery(): QueryState<ProductCounts> {
  return useDatabaseQuery(['productCounts'], countProducts);
}

export function useCustomerProductsQuery(customerId: string): QueryState<CustomerProduct[]> {
  const today = useToday();
  return useDatabaseQuery(['customerProducts', customerId, today], (executor) =>
    listCustomerProducts(executor, customerId, today),
  );
}

/** Each `unitPrice` is the last price of `customerId`, if that customer has bought the product. */
export function useProductSuggestionsQuery(
  searchText: string,
  customerId: string | null,
): PagedQueryState<ProductSummary> {
  const today = useToday();
  return usePagedQuery(['productSuggestions', searchText, customerId, today], async (executor, limit) =>
    applyCustomerPrices(
      await suggestProducts(executor, searchText, limit),
      customerId === null ? [] : await listCustomerProducts(executor, customerId, today),
    ),
  );
}
