import { Fault } from './faults';

export const MEGABYTE = 1_000_000;

/** Each is far above real use. Writers check them too, so whatever is exported can be imported. */
export const LIMITS = {
  /** Bytes in a backup file. */
  file: 4_000 * MEGABYTE,
  /** Bytes in one text record of a backup, deflated or inflated. */
  text: 4 * MEGABYTE,
  items: 50_000,
  /** Bytes in one photo. */
  photo: 8 * MEGABYTE,
  iterations: 5_000_000,
  /** Bytes in a QR transfer. */
  transfer: 3 * MEGABYTE,
} as const;

export function checkLimit(limit: keyof typeof LIMITS, amount: number): void {
  if (amount > LIMITS[limit]) throw new Fault(`limit-${limit}`);
}
