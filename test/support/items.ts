import { createHash } from 'node:crypto';

import { BARCODE_FORMATS } from '@tuckbox/core/barcodes/formats';
import { blankForm } from '@tuckbox/core/editor/form';
import { readItem } from '@tuckbox/core/editor/read';
import { CATEGORIES, kindOf } from '@tuckbox/core/items/categories';
import { saveItem } from '@tuckbox/core/storage/items';
import fc from 'fast-check';

export const CARD = {
  category: 'credit',
  holder: 'A Cardholder',
  cardNumber: '4111 1111 1111 1111',
  cardExpiry: '03/29',
  cvv: '737',
};
export const PASSPORT = { category: 'passport', fullName: 'A Traveller', docNumber: 'P1234567' };

export const formWith = (fields = {}) => ({ ...blankForm('#FFD54F'), name: 'Card', ...fields });

/** The item that the Editor would save for these fields. */
export const itemWith = (fields = {}, now = Date.UTC(2027, 0, 1)) =>
  readItem(formWith(fields), crypto.randomUUID(), null, now);

export async function addItem(vault, fields = {}, photos = []) {
  const item = itemWith(fields);
  await saveItem(vault, item, photos);
  return item;
}

/** Bytes that do not compress, the same for the same seed. */
export const noise = (length, seed = 0) =>
  new Uint8Array(createHash('shake128', { outputLength: length }).update(String(seed)).digest());

/** Cards whose notes do not compress: about 1.5 KB each. */
export const bulkyCards = (length) =>
  Array.from({ length }, (_, index) => ({
    name: `Card ${index}`,
    notes: Buffer.from(noise(1500, index)).toString('base64'),
  }));

const text = (maxLength, minLength = 0) => fc.string({ unit: 'binary', minLength, maxLength });
const instant = fc
  .integer({ min: 0, max: 5 })
  .map((day) => new Date(Date.UTC(2026, 0, 1 + day)).toISOString());
const day = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const record = (fields) => fc.record(fields, { noNullPrototype: true });

const DETAILS = {
  loyalty: { memberNumber: text(100), balanceNote: text(200) },
  payment: {
    holder: text(100),
    number: fc.stringMatching(/^\d{12,19}$/),
    expMonth: fc.integer({ min: 1, max: 12 }),
    expYear: fc.integer({ min: 2000, max: 2099 }),
    cvv: fc.constantFrom('', '007', '1234'),
    network: fc.constantFrom('visa', 'mastercard', 'amex', 'other'),
  },
  document: {
    fullName: text(200),
    docNumber: text(100),
    country: fc.constantFrom(null, 'NZL'),
    birthDate: fc.option(day),
    issueDate: fc.option(day),
  },
};

/** Ids come from a small set, so that two vaults overlap. */
const anyItem = fc.constantFrom(...CATEGORIES).chain((category) =>
  record({
    id: fc.integer({ min: 10, max: 22 }).map((n) => `00000000-0000-4000-8000-0000000000${n}`),
    category: fc.constant(category),
    name: text(60, 1),
    issuer: text(100),
    color: fc.stringMatching(/^#[0-9A-F]{6}$/),
    favorite: fc.boolean(),
    notes: fc.oneof(text(2000), fc.constant('NUL \u0000 and half a pair \ud83c')),
    createdAt: instant,
    updatedAt: instant,
    details: record({ kind: fc.constant(kindOf(category)), ...DETAILS[kindOf(category)] }),
    barcode: fc.option(
      record({
        value: text(2000, 1),
        format: fc.constantFrom(...BARCODE_FORMATS),
        gs1: fc.boolean(),
        turn: fc.constantFrom('auto', 'upright', 'sideways'),
        size: fc.constantFrom('large', 'medium', 'small'),
      }),
    ),
    expiry: fc.option(record({ expiresOn: day, leadDays: fc.integer({ min: 0, max: 90 }) })),
  }),
);

const anyPhotos = fc
  .tuple(fc.subarray(['front', 'back']), fc.integer({ min: 1, max: 90_000 }))
  .map(([sides, size]) => sides.map((side) => ({ side, bytes: noise(size, side + size) })));

export const anyContents = fc.uniqueArray(record({ item: anyItem, photos: anyPhotos }), {
  maxLength: 7,
  selector: ({ item }) => item.id,
});
