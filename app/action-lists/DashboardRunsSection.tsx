import type { ReactNode } from 'react';

export function DashboardRunsSection(): ReactNode {
  return null;
}
