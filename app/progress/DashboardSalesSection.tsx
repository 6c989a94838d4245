import type { ReactNode } from 'react';

export function DashboardSalesSection(): ReactNode {
  return null;
}
