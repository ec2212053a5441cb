import { type Day, daysBetween, shiftDay, timeOn } from '../dates';
import type { Expiry } from '../items/item';

export const REMINDER_TIME = '09:00';

export function reminderDay({ expiresOn, leadDays }: Expiry): Day {
  return shiftDay(expiresOn, -leadDays);
}

/** When the day's reminders fire, in the phone's present time zone; null once that has passed. */
export function fireTime(day: Day, now: number): number | null {
  const at = timeOn(day, REMINDER_TIME).getTime();
  return at > now ? at : null;
}

export interface Standing {
  /** `due` is inside the lead window. An item is still valid on its expiry date. */
  readonly state: 'valid' | 'due' | 'expired';
  readonly daysLeft: number;
}

export function standingOf({ expiresOn, leadDays }: Expiry, today: Day): Standing {
  const daysLeft = daysBetween(today, expiresOn);
  if (daysLeft < 0) return { state: 'expired', daysLeft };
  return { state: daysLeft <= leadDays ? 'due' : 'valid', daysLeft };
}
