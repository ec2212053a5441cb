import { codeFields, formOf } from '@tuckbox/core/editor/form';
import { problemsOf } from '@tuckbox/core/editor/problems';
import { readCode, readItem } from '@tuckbox/core/editor/read';
import { CATEGORIES } from '@tuckbox/core/items/categories';
import { findCountries } from '@tuckbox/core/items/countries';
import { itemSchema } from '@tuckbox/core/items/item';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CARD, formWith, itemWith, PASSPORT } from '../support/items';

const problems = (fields) => problemsOf(formWith(fields), '2027-01-07');

test.each([
  [{ name: ' \u200b\n' }, { name: 'required' }],
  [{ name: 'x'.repeat(61) }, { name: 'too-long' }],
  [{ name: '🎫'.repeat(60) }, {}],
  [{ notes: 'x'.repeat(2001) }, { notes: 'too-long' }],
  [{ barcodeValue: '1'.repeat(2001) }, { barcodeValue: 'too-long' }],
  [{ barcodeValue: '2001234567890', barcodeFormat: 'ean13' }, {}],
  [{ expiresOn: '2027-06-01', leadDays: '91' }, { leadDays: 'lead-days' }],
  [{ expiresOn: '2027-06-01', leadDays: '-5' }, { leadDays: 'lead-days' }],
  [{ expiresOn: '2027-06-01', leadDays: ' ９０' }, {}],
  [{ ...CARD, cardNumber: '4111111111111112' }, { cardNumber: 'luhn' }],
  [{ ...CARD, cardNumber: '4111111111111112', skipLuhn: true }, { cardNumber: 'luhn' }],
  [{ ...CARD, cardNumber: '4111111111111112', skipLuhn: true, category: 'virtual' }, {}],
  [
    { ...CARD, cardNumber: '41', skipLuhn: true, category: 'virtual' },
    { cardNumber: 'card-length' },
  ],
  [{ ...CARD, cardNumber: '4111 1111 1111 111l' }, { cardNumber: 'not-digits' }],
  [{ ...CARD, cardExpiry: '13/29' }, { cardExpiry: 'card-expiry' }],
  [{ ...CARD, cardExpiry: '12/2' }, { cardExpiry: 'card-expiry' }],
  [{ ...CARD, cardExpiry: '122' }, { cardExpiry: 'card-expiry' }],
  [{ ...CARD, cardExpiry: '12/16' }, { cardExpiry: 'card-expiry-old' }],
  [{ ...CARD, cardExpiry: '01/17' }, {}],
  [{ ...CARD, cvv: '12' }, { cvv: 'cvv' }],
  [{ ...CARD, holder: '' }, { holder: 'required' }],
  [{ ...PASSPORT, docNumber: '' }, { docNumber: 'required' }],
  [{ ...PASSPORT, birthDate: '2027-01-08' }, { birthDate: 'future-birth' }],
  [
    { ...PASSPORT, issueDate: '2026-01-02', expiresOn: '2026-01-01' },
    { expiresOn: 'before-issue' },
  ],
])('rule %#', (fields, expected) => {
  expect(problems(fields)).toEqual(expected);
});

test.each(['02/28', '2/28', '0228', '228', '02 / 2028', '02-28', '2.28', '2028-02', '０２／２８'])(
  'the card expiry %s is the last day of February 2028',
  (cardExpiry) => {
    expect(itemWith({ ...CARD, cardExpiry }).expiry.expiresOn).toBe('2028-02-29');
  },
);

describe('the barcode', () => {
  test.each([
    [{ memberNumber: '2 001234 567893' }, 'ean13', '2001234567893'],
    [{ memberNumber: '２００１-２３４５-６７８９０' }, 'code128', '2001234567890'],
    [{ memberNumber: '0 12345 67890 5' }, 'upc_a', '012345678905'],
    [{ memberNumber: ' ab-0042 77 ' }, 'code128', 'ab-004277'],
    [{ barcodeValue: 'https://a.example/1\n' }, 'qr', 'https://a.example/1'],
    [{ barcodeValue: '6340 0400 1234 5678' }, 'code128', '6340040012345678'],
    [{ barcodeValue: '005-3379' }, 'code128', '005-3379'],
    [{ barcodeValue: '00-5337', barcodeFormat: 'itf' }, 'itf', '005337'],
    [codeFields({ value: ' 12 ', format: 'code128', gs1: false }), 'code128', ' 12 '],
  ])('of %j is %s %j', (fields, format, value) => {
    expect(readCode(formWith(fields))).toEqual({ format, value, gs1: false });
  });

  test('follows a corrected member number, unless it was its own or was removed', () => {
    const corrected = (fields) =>
      readCode({ ...formOf(itemWith({ memberNumber: '1', ...fields }), []), memberNumber: '2' });
    expect(corrected({}).value).toBe('2');
    expect(corrected({ barcodeValue: '9' }).value).toBe('9');
    expect(corrected({ barcodeValue: '' })).toBeNull();
  });

  test.each([
    [{ memberNumber: '' }, '2001234567893'],
    [{ category: 'id' }, '2001234567893'],
    [{ memberNumber: '2001234567890' }, '2001234567890'],
  ])('is still a stored EAN-13 after the change %j', (change, value) => {
    const form = formOf(itemWith({ memberNumber: '2001234567893' }), []);
    expect(readCode({ ...form, ...change })).toMatchObject({ format: 'ean13', value });
  });
});

test('an edit is newer than what it replaces, even when the clock went back', () => {
  const stored = itemWith();
  expect(readItem(formOf(stored, []), stored.id, stored, 0).updatedAt > stored.updatedAt).toBe(
    true,
  );
});

test('a form without problems always saves, and saving it again untouched changes nothing', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d -]{0,15}$/));
  const fields = fc.record({
    category: fc.constantFrom(...CATEGORIES),
    name: text,
    memberNumber: text,
    notes: text,
    barcodeValue: fc.option(text),
    barcodeFormat: fc.constantFrom(null, 'ean13', 'code128', 'qr'),
    barcodeExact: fc.boolean(),
    gs1: fc.boolean(),
    expiresOn: fc.constantFrom(null, '2030-01-01'),
  });
  fc.assert(
    fc.property(fields, (typed) => {
      const form = { ...CARD, ...PASSPORT, ...typed };
      fc.pre(Object.keys(problems(form)).length === 0);
      const item = itemSchema.parse(itemWith(form));
      const again = readItem(formOf(item, []), item.id, item, 0);
      expect({ ...again, updatedAt: item.updatedAt }).toEqual(item);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['uk', 'GBR'],
  ['usa', 'USA'],
  ['ger', 'DEU'],
  ['cote d’ivoire', 'CIV'],
  ['Turkiye', 'TUR'],
  ['', 'NZL'],
])('the country %j is %s', (query, code) => {
  expect(findCountries(query, 'NZ')[0].code).toBe(code);
});
