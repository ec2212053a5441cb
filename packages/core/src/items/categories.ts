export const KINDS = ['loyalty', 'payment', 'document'] as const;

/** Which set of fields an item has. */
export type Kind = (typeof KINDS)[number];

const KIND_BY_CATEGORY = {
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
  insurance: 'loyalty',
  family: 'loyalty',
  pass: 'loyalty',
  id: 'document',
  passport: 'document',
  licence: 'document',
  travel: 'document',
} as const satisfies Record<string, Kind>;

export type Category = keyof typeof KIND_BY_CATEGORY;

export const CATEGORIES = Object.keys(KIND_BY_CATEGORY) as readonly Category[];

export function kindOf(category: Category): Kind {
  return KIND_BY_CATEGORY[category];
}
