import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date, `YYYY-MM-DD`. It reads the same in every time zone, and sorts as text. */
export type Day = string;

export const daySchema = z.iso.date();

/** The local calendar date of an instant. */
export function dayOf(instant: number | Date): Day {
  return formatISO(instant, { representation: 'date' });
}

/** A local time on the day. Noon by default, since some days have no midnight. */
export function timeOn(day: Day, time = '12:00'): Date {
  return parseISO(`${day}T${time}`);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(timeOn(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(timeOn(to), timeOn(from));
}

/** `month` counts from 1. */
export function monthEnd(year: number, month: number): Day {
  return dayOf(lastDayOfMonth(new Date(year, month - 1, 15)));
}
