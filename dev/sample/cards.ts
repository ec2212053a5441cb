/** The sample vault. Shops and people are invented, and card numbers are the networks' test numbers. */
import { type Day, shiftDay } from '@tuckbox/core/dates';
import type { ItemForm } from '@tuckbox/core/editor/form';
import { CARD_COLORS as COLOR } from '@tuckbox/mobile/src/theme/tokens';

export type Card = Partial<ItemForm>;

const OWNER = 'Sam Sample';

export function sampleCards(today: Day): Card[] {
  const inDays = (days: number): Day => shiftDay(today, days);
  const cardExpiry = (days: number): string => inDays(days).slice(0, 7);
  return [
    {
      name: 'Fernhill Grocers',
      memberNumber: '2 994173 058624',
      color: COLOR.green,
      favorite: true,
      balanceNote: '1,240 points',
      notes: 'Double points on Tuesdays.',
    },
    {
      name: 'Little Owl Coffee',
      category: 'reward',
      memberNumber: '40718',
      barcodeValue: 'LOC-40718',
      barcodeFormat: 'qr',
      color: COLOR.orange,
      favorite: true,
    },
    {
      name: 'Everyday Visa',
      category: 'debit',
      issuer: 'Harbour Mutual',
      holder: OWNER,
      cardNumber: '4242 4242 4242 4242',
      cardExpiry: cardExpiry(800),
      cvv: '314',
      color: COLOR.indigo,
    },
    {
      name: 'Travel Mastercard',
      category: 'credit',
      issuer: 'Northgate Bank',
      holder: OWNER,
      cardNumber: '5555 5555 5555 4444',
      cardExpiry: cardExpiry(150),
      cvv: '271',
      color: COLOR.slate,
    },
    {
      name: 'Birthday book token',
      category: 'gift',
      issuer: 'Quill & Page',
      memberNumber: '6035 7104 2881 7395',
      balanceNote: '18.50 left',
      expiresOn: inDays(12),
      color: COLOR.pink,
    },
    {
      name: 'City library',
      category: 'membership',
      memberNumber: '21870004459012',
      barcodeFormat: 'codabar',
      color: COLOR.yellow,
    },
    {
      name: 'Lido season pass',
      category: 'pass',
      memberNumber: 'LIDO-0417',
      barcodeFormat: 'code39',
      expiresOn: inDays(-20),
      color: COLOR.cyan,
    },
    {
      name: 'Passport',
      category: 'passport',
      fullName: OWNER,
      docNumber: 'X0000417',
      country: 'IRL',
      birthDate: '1990-04-17',
      issueDate: inDays(-3400),
      expiresOn: inDays(250),
      leadDays: '90',
      color: COLOR.plum,
    },
    {
      name: 'Railcard',
      category: 'transport',
      issuer: 'Coastline Rail',
      barcodeValue: 'CR-7730-4120',
      barcodeFormat: 'aztec',
      expiresOn: inDays(27),
      leadDays: '14',
      color: COLOR.teal,
    },
    {
      name: 'Timber & Tack',
      category: 'store',
      memberNumber: '0 47192 83650 5',
      color: COLOR.sand,
    },
  ];
}

export const DECOY_CARDS: readonly Card[] = [
  { name: 'Corner Bakery', memberNumber: '88410275', color: COLOR.yellow },
  { name: 'Suds Car Wash', category: 'discount', memberNumber: 'SUDS-2291', color: COLOR.cyan },
];

const TOWNS = ['Ashby', 'Brême', 'Calder', 'Dunmore', 'Évora', 'Fjørde', 'Gdów', 'Holt', 'Iver'];

/** Any number of cards, as varied as the sample's. */
export function manyCards(today: Day, count: number): Card[] {
  const sample = sampleCards(today);
  return Array.from({ length: count }, (_, index) => {
    const card = sample[index % sample.length];
    return {
      ...card,
      name: `${TOWNS[index % TOWNS.length] ?? ''} ${card?.name ?? ''} ${(index * 7919) % 10007}`,
      favorite: index % 50 === 0,
      ...(card?.expiresOn && { expiresOn: shiftDay(card.expiresOn, index % 700) }),
    };
  });
}
