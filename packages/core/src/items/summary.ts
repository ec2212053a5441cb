import { captionOf } from '../barcodes/caption';
import { FORMATS } from '../barcodes/formats';
import type { Category } from './categories';
import { fold } from './fold';
import type { Expiry, Item } from './item';

/** What lists know of an item. It holds no photo, card number or CVV. */
export interface Summary {
  readonly id: string;
  readonly category: Category;
  readonly name: string;
  readonly issuer: string;
  readonly color: string;
  readonly favorite: boolean;
  /** Of a payment card; otherwise empty. */
  readonly lastFour: string;
  readonly hasBarcode: boolean;
  readonly expiry: Expiry | null;
  /** Sorts as plain text: favourites first, then names, with numbers by value. */
  readonly order: string;
  /** All that search covers but the category, folded. */
  readonly words: string;
}

/** A scanned card's number is the one under its bars. */
export function memberNumberOf({ details, barcode }: Item): string {
  if (details.kind !== 'loyalty') return '';
  const printed = barcode && !FORMATS[barcode.format].twoDimensional;
  return details.memberNumber || (printed ? captionOf(barcode) : '');
}

export function summarise(item: Item): Summary {
  const { id, category, name, issuer, color, favorite, expiry, details } = item;
  const lastFour = details.kind === 'payment' ? details.number.slice(-4) : '';
  const member = memberNumberOf(item);
  // Without their spaces, so that "h&m" finds "H & M" and a number is found however it is grouped.
  const joined = [name, lastFour || member].map((text) => text.replace(/\s/g, ''));
  const sortName = fold(name).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return {
    id,
    category,
    name,
    issuer,
    color,
    favorite,
    lastFour,
    hasBarcode: item.barcode !== null,
    expiry,
    order: `${favorite ? '0' : '1'}${sortName.trim()}`,
    words: fold([...joined, issuer, item.notes].join(' ')),
  };
}

export function compareText(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

export function inListOrder(a: Summary, b: Summary): number {
  return compareText(a.order, b.order) || compareText(a.id, b.id);
}

/** A sorted list with one summary added or replaced. */
export function withSummary(list: readonly Summary[], summary: Summary): Summary[] {
  const next = list.filter(({ id }) => id !== summary.id);
  const place = next.findIndex((other) => inListOrder(summary, other) < 0);
  next.splice(place < 0 ? next.length : place, 0, summary);
  return next;
}
