/** Which set of fields an item has. */
export type Kind = 'loyalty' | 'payment' | 'document';

const KINDS = {
  loyalty: 'loyalty',
  reward: 'loyalty',
  store: 'loyalty',
  discount: 'loyalty',
  membership: 'loyalty',
  gift: 'loyalty',
  bank: 'payment',
  credit: 'payment',
  debit: 'payment',
  virtual: 'payment',
  transport: 'loyalty',
  pass: 'loyalty',
  id: 'document',
  passport: 'document',
  licence: 'document',
  insurance: 'loyalty',
  family: 'loyalty',
  travel: 'document',
} as const satisfies Record<string, Kind>;

export type Category = keyof typeof KINDS;

export const CATEGORIES = Object.keys(KINDS) as readonly Category[];

export function kindOf(category: Category): Kind {
  return KINDS[category];
}
