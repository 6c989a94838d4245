import { useSettings } from '@/contexts/SettingsContext';
import { useToday } from '@/contexts/TodayContext';
import { getDailyReport, getReportComment, type DailyReport } from '@/database/repositories/dailyReport';
import type { IsoDate } from '@/utils/isoDate';

import { useDatabaseQuery, type QueryState } from './useDatabaseQuery';

/** `report` keeps its identity when only the comment changes, so typing does not render its rows again. */
export interface ReportData {
  report: DailyReport;
  storedComment: string;
}

export function useDailyReportQuery(date: IsoDate): QueryState<ReportData> {
  const today = useToday();
  const { closingDay } = useSettings().settings;
  return useDatabaseQuery(['dailyReport', date, today, closingDay], async (executor) => ({
    report: await getDailyReport(executor, { date, today, closingDay }),
    storedComment: await getReportComment(executor, date),
  }));
}
