import { grouped } from '../items/digits';
import type { Code } from '../items/item';
import { FORMATS } from './formats';

/** A value as a cashier would read it: numbers in groups, control characters as spaces. */
export function captionOf({ value, format }: Code): string {
  if (!/^[0-9A-Z]{7,}$/.test(value)) return value.replace(/\p{Cc}+/gu, ' ');
  const { groups = [] } = FORMATS[format];
  const asPrinted = groups.reduce((sum, size) => sum + size, 0) === value.length;
  return grouped(value, asPrinted ? groups : []);
}
