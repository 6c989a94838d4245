import { ProductFormScreen } from './ProductFormScreen';
import { ProductListScreen } from './ProductListScreen';
import type { ScreenRegistry } from '../navigation/types';

export type ProductRoutes = {
  Products: undefined;
  /** Edits the product `code`, or creates one. */
  ProductForm: { code?: string };
};

export const PRODUCT_SCREENS: ScreenRegistry<ProductRoutes> = {
  Products: { component: ProductListScreen },
  ProductForm: { component: ProductFormScreen, isForm: true },
};
