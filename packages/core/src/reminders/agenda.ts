import { type Day, shiftDay } from '../dates';
import type { Expiry } from '../items/item';
import { compareText, type Summary } from '../items/summary';

export const SOON_DAYS = 30;

export type Period = 'expired' | 'soon' | 'later';
export type Expiring = Summary & { readonly expiry: Expiry };

/** The items that expire, by date, with the name of each period before its first item. */
export function agendaOf(list: readonly Summary[], today: Day): (Period | Expiring)[] {
  const soonUntil = shiftDay(today, SOON_DAYS);
  const periodOf = ({ expiry }: Expiring): Period => {
    if (expiry.expiresOn < today) return 'expired';
    return expiry.expiresOn <= soonUntil ? 'soon' : 'later';
  };
  return list
    .filter((entry): entry is Expiring => entry.expiry !== null)
    .sort((a, b) => compareText(a.expiry.expiresOn, b.expiry.expiresOn))
    .flatMap((entry, index, sorted) => {
      const previous = sorted[index - 1];
      const period = periodOf(entry);
      return previous && periodOf(previous) === period ? [entry] : [period, entry];
    });
}
