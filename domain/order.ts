export const ORDER_KINDS = ['sale', 'return'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];
