import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { endOfDay } from 'date-fns/endOfDay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { max as getLatestDate } from 'date-fns/max';
import { setHours } from 'date-fns/setHours';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfMinute } from 'date-fns/startOfMinute';

import type { IsoDateTime } from '@/utils/isoDate';

const WORKDAY_START_HOUR = 9;
const WORKDAY_END_HOUR = 17;

interface TimePreset<Name> {
  name: Name;
  value: IsoDateTime | null;
}

function getHourStart(date: Date, hour: number): Date {
  return startOfHour(setHours(date, hour));
}

/** Today's preset is the end of the workday, or the next full hour after that. Later days use the start of the workday. */
export function listDuePresets(now: Date): TimePreset<'today' | 'tomorrow' | 'nextWeek' | 'monthEnd'>[] {
  const laterToday = clamp(startOfHour(addHours(now, 1)), {
    start: getHourStart(now, WORKDAY_END_HOUR),
    end: startOfMinute(endOfDay(now)),
  });
  const monthEnd = getLatestDate([getHourStart(lastDayOfMonth(now), WORKDAY_START_HOUR), laterToday]);
  return [
    { name: 'today', value: laterToday.toISOString() },
    { name: 'tomorrow', value: getHourStart(addDays(now, 1), WORKDAY_START_HOUR).toISOString() },
    { name: 'nextWeek', value: getHourStart(addDays(now, 7), WORKDAY_START_HOUR).toISOString() },
    { name: 'monthEnd', value: monthEnd.toISOString() },
  ];
}

export function listReminderPresets(
  dueAt: IsoDateTime,
): TimePreset<'atDueTime' | 'hourBefore' | 'dayBefore'>[] {
  return [
    { name: 'atDueTime', value: null },
    { name: 'hourBefore', value: addHours(dueAt, -1).toISOString() },
    { name: 'dayBefore', value: addDays(dueAt, -1).toISOString() },
  ];
}

/** Returns the reminder that keeps its offset when the due time moves from `previousDueAt` to `dueAt`. */
export function shiftReminder(
  reminderAt: IsoDateTime | null,
  previousDueAt: IsoDateTime | null,
  dueAt: IsoDateTime | null,
): IsoDateTime | null {
  if (reminderAt === null || previousDueAt === null || dueAt === null) return reminderAt;
  return new Date(Date.parse(reminderAt) + Date.parse(dueAt) - Date.parse(previousDueAt)).toISOString();
}
