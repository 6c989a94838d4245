import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';

import type { IsoDateTime } from '@/utils/isoDate';

import type { TaskRepeat } from './task';
import { shiftReminder } from './taskTimes';

const INTERVAL_DAY_COUNTS = { daily: 1, weekly: 7 };

interface Occurrence {
  dueAt: IsoDateTime;
  reminderAt: IsoDateTime | null;
  repeatDay: number | null;
}

function getDayInNextMonth(date: Date, dayOfMonth: number): Date {
  const nextMonth = addMonths(date, 1);
  return setDate(nextMonth, Math.min(dayOfMonth, getDaysInMonth(nextMonth)));
}

function getNextDueDate(
  repeat: TaskRepeat,
  dueDate: Date,
  repeatDay: number,
  completedAt: IsoDateTime,
): Date {
  if (repeat === 'monthly') return getDayInNextMonth(dueDate, repeatDay);
  if (repeat === 'monthEnd') {
    const nextDay = addDays(dueDate, 1);
    return setDate(nextDay, getDaysInMonth(nextDay));
  }

  const intervalDayCount = INTERVAL_DAY_COUNTS[repeat];
  const overdueDayCount = differenceInCalendarDays(completedAt, dueDate);
  const intervalCount = Math.max(1, Math.ceil(overdueDayCount / intervalDayCount));
  return addDays(dueDate, intervalCount * intervalDayCount);
}

/**
 * Returns the occurrence after `current`, at the same local time. A daily or weekly series skips the dates
 * before the day of `completedAt`. A monthly series skips none, because each month's work is a separate obligation.
 */
export function getNextOccurrence(
  repeat: TaskRepeat,
  current: Occurrence,
  completedAt: IsoDateTime,
): Occurrence {
  const dueDate = new Date(current.dueAt);
  const repeatDay = current.repeatDay ?? dueDate.getDate();
  const dueAt = getNextDueDate(repeat, dueDate, repeatDay, completedAt).toISOString();
  return {
    dueAt,
    reminderAt: shiftReminder(current.reminderAt, current.dueAt, dueAt),
    repeatDay: repeat === 'monthly' ? repeatDay : null,
  };
}
