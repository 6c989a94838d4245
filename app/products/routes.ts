export type ProductRoutes = {
  Products: undefined;
};

export const PRODUCT_SCREENS = {};
