import { createSearch } from '@tuckbox/core/items/search';
import { inListOrder, summarise, withSummary } from '@tuckbox/core/items/summary';
import { expect, test } from 'vitest';

import { CARD, itemWith } from '../support/items';

const list = [
  { name: 'Żabka Łódź', memberNumber: '6035 7104-2881' },
  { name: 'Søstrene Straße', notes: 'Blue keyring' },
  { name: "Éclair's Co-op", category: 'gift', issuer: 'Northwind' },
  { ...CARD, name: 'Card 10', cardNumber: '4000 0566 5566 5556', cvv: '919' },
  { name: 'card 2', barcodeValue: '2001234567893' },
  { name: 'Zoo', favorite: true },
]
  .map((fields) => summarise(itemWith(fields)))
  .sort(inListOrder);
const search = createSearch((category) => (category === 'gift' ? 'Present' : ''));
const names = (entries) => entries.map(({ name }) => name.split(' ')[0]).join(' ');

test.each([
  ['LODZ zabka', 'Żabka'],
  ['strasse sostrene', 'Søstrene'],
  ['eclair’s coop', "Éclair's"],
  ['northwind present', "Éclair's"],
  ['keyring', 'Søstrene'],
  ['71042881', 'Żabka'],
  ['６０３５-7104', 'Żabka'],
  ['5556', 'Card'],
  ['34567893', 'card'],
  ['4000', ''],
  ['919', ''],
  ['zoo .*', 'Zoo'],
])('searching for %j finds %j', (query, found) => {
  expect(names(search(list, query))).toBe(found);
});

test('favourites come first, then names in order, also after a change', () => {
  expect(names(list)).toBe("Zoo card Card Éclair's Søstrene Żabka");
  const renamed = summarise({ ...itemWith({ name: 'Deli' }), id: list[0].id });
  expect(names(withSummary(list, renamed))).toBe("card Card Deli Éclair's Søstrene Żabka");
});

test.each([
  ['H & M', 'h&m'],
  ['H&M', 'h & m'],
  ['Co op', 'co-op'],
  ['خط ١٢٣', '123'],
  ['خط ١٢٣', '١٢٣'],
])('%j is found by %j', (name, query) => {
  expect(search([summarise(itemWith({ name }))], query)).toHaveLength(1);
});
