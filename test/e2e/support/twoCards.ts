import { CARD } from '../../support/items';
import { test } from './app';

/** Starts each test of a file on Lock, over a payment card and a loyalty card, with a clock to move. */
export function startWithTwoCards(): void {
  test.use({ now: new Date('2027-01-07T20:00:00Z') });
  test.beforeEach(async ({ app }) => {
    await app.setPhone('Permission', 'granted');
    await app.install([
      { ...CARD, name: 'Visa', cvv: '9753' },
      { name: 'Grocer', memberNumber: '2001234567893' },
    ]);
  });
}
