import { useMemo } from 'react';

import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import { getSalesPeriod, type SalesPeriod } from '@/domain/salesPeriod';

export function useCurrentPeriod(): SalesPeriod {
  const today = useToday();
  const { closingDay } = useSettings().settings;
  return useMemo(() => getSalesPeriod(today, closingDay), [today, closingDay]);
}
