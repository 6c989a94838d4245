import { useState, type ReactNode } from 'react';

import { SalesSummaryCard } from '@/components/sales/SalesSummaryCard';
import type { SalesProgress } from '@/database/repositories/salesProgress';

import { DailySalesCard } from './DailySalesCard';
import { PreviousYearCard } from './PreviousYearCard';
import { ReuseTargetButton } from './ReuseTargetButton';
import { TargetSheet } from './SalesSettingSheets';

export function PeriodResults({ progress }: { progress: SalesProgress }): ReactNode {
  const [isTargetSheetOpen, setIsTargetSheetOpen] = useState(false);
  const { summary, dailySales } = progress;

  return (
    <>
      <SalesSummaryCard summary={summary} onEditTarget={() => setIsTargetSheetOpen(true)} />
      {summary.target === null && <ReuseTargetButton period={summary.period} />}
      <PreviousYearCard progress={progress} />
      {dailySales.length > 0 && <DailySalesCard period={summary.period} dailySales={dailySales} />}
      {isTargetSheetOpen && <TargetSheet summary={summary} onClose={() => setIsTargetSheetOpen(false)} />}
    </>
  );
}
