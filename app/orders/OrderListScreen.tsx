import type { ReactNode } from 'react';

export function OrderListScreen(): ReactNode {
  return null;
}
