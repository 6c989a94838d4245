import type { ReactNode } from 'react';

export function ClosingDaySettingRow(): ReactNode {
  return null;
}
