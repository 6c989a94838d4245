import { useTranslation } from 'react-i18next';

import { useToday } from '@/contexts/TodayContext';
import { addVisitInterval, type VisitInterval } from '@/domain/visitPlan';
import { addIsoDays, type IsoDate } from '@/utils/isoDate';

/** Returns the one-tap dates after `baseDate`. Four weeks replaces one month for a customer with that interval. */
export function useVisitDatePresets(
  baseDate: IsoDate,
  visitInterval: VisitInterval | null,
): { value: IsoDate; label: string }[] {
  const { t } = useTranslation();
  const today = useToday();
  const intervals: VisitInterval[] = [
    'oneWeek',
    'twoWeeks',
    visitInterval === 'fourWeeks' ? 'fourWeeks' : 'oneMonth',
  ];

  return [
    {
      value: addIsoDays(baseDate, 1),
      label: baseDate === today ? t('common.tomorrow') : t('activities.nextDay'),
    },
    ...intervals.map((interval) => ({
      value: addVisitInterval(baseDate, interval),
      label: t(`activities.intervals.${interval}`),
    })),
  ];
}
