import { expect } from '@playwright/test';

import { CARD } from '../support/items';
import { test } from './support/app';

const PAYMENT = { Name: 'Shopping', Cardholder: 'A Cardholder', Expiry: '0339' };

test('acceptance 3: a Luhn error blocks saving a credit card', async ({ app }) => {
  await app.openWith([]);
  await app.newItem('Credit card');
  await app.fill({ ...PAYMENT, 'Card number': '4111111111111112' });
  await app.tap('Save');
  await expect(app.role('alert')).toContainText('Luhn');
  await expect(app.role('switch', /anyway/)).toBeHidden();
  await app.fill({ 'Card number': '4111111111111111' });
  await app.sees('Visa');
  await app.tap('Save', 'Not now');
  await expect(app.button(/^Shopping •••• 1111/)).toBeVisible();
});

test('a virtual card may override the Luhn check', async ({ app }) => {
  await app.openWith([]);
  await app.newItem('Virtual card');
  await app.fill({ ...PAYMENT, 'Card number': '４１１１-１１１１-１１１１-１１１２' });
  await app.tap('Save');
  await app.role('switch', /Save this number anyway/).click();
  await app.tap('Save');
  await app.sees('•••• 1112');
});

test('a document keeps every field, with its dates on the day', async ({ app }) => {
  await app.openWith([]);
  await app.newItem('Passport');
  await app.fill({
    Name: 'Mine',
    'Full name': 'Zoë <b>Sample</b>',
    'Document number': 'X1',
    Notes: '{{name}} $t(appName)',
  });
  await app.tap(/^Country/);
  await app.role('searchbox', 'Search countries').fill('zealand');
  await app.role('radio', 'New Zealand').click();
  await app.setDate('Date of birth', '1990-01-01');
  await app.setDate('Issue date', '2024-12-31');
  await app.tap('Save');
  await app.openItem('Mine');
  await app.sees(
    'Zoë <b>Sample</b>',
    'X1',
    'New Zealand',
    '1 Jan 1990',
    '31 Dec 2024',
    '{{name}} $t(appName)',
  );
});

test('changes are discarded only after a question, and no change needs none', async ({
  app,
  page,
}) => {
  await app.openWith([{ name: 'Before' }]);
  await app.openItem('Before');
  await app.tap('Edit');
  await app.sees('Edit item');
  await app.tap('Back', 'Edit');
  await app.fill({ Name: 'After' });
  await app.tap('Back', 'Keep editing');
  // A browser's Back cannot be stopped, so the changes are kept as a draft.
  await page.goBack();
  await app.tap('Edit');
  await expect(app.field('Name')).toHaveValue('After');
  await app.tap('Back', 'Discard');
  await expect(app.role('heading', 'Before')).toBeVisible();
});

test('too much text and a full disk are named, and what was typed stays', async ({ app }) => {
  await app.openWith([]);
  await app.newItem();
  await app.fill({ Name: 'Typed', Notes: 'n'.repeat(2001) });
  await app.tap('Save');
  await expect(app.text('at most 2,000 characters')).toBeInViewport();
  await expect(app.field('Notes')).toHaveValue('n'.repeat(2001));
  await app.fill({ Notes: '' });
  await app.control('Disk full');
  await app.tap('Save');
  await app.sees('storage is full');
  // Freeing space means leaving the app, while not even a draft can be stored.
  await app.switchAway();
  await app.unlock();
  await app.control('Disk full');
  await app.tap('Save');
  await expect(app.button(/^Typed/)).toBeVisible();
});

test('when the keyboard takes half the screen, the field and Save stay in view', async ({
  app,
  page,
}) => {
  await app.openWith([]);
  await app.newItem();
  await app.field('Balance note').click();
  await page.setViewportSize({ width: 390, height: 380 });
  await expect(app.field('Balance note')).toBeInViewport({ ratio: 1 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
});

test('the Editor masks a stored card, and guards its number and its category', async ({ app }) => {
  await app.setPhone('Permission', 'granted');
  await app.openWith([{ ...CARD, name: 'Visa', cvv: '9753' }]);
  await app.openItem('Visa');
  await app.tap('Edit');
  await app.fill({ Name: 'Renamed' });
  expect(await app.everything()).not.toMatch(/4111|\b9753\b/);
  await app.choose('Category', 'Gift card');
  await app.sees('Confirm it’s you');
  await app.tap('Back');
  await expect(app.button('Category: Credit card')).toBeVisible();
  await app.tap('Save', 'Edit', 'Card number: •••• 1111');
  await app.confirmPin();
  await expect(app.field('Card number')).toHaveValue('4111 1111 1111 1111');
  await expect(app.field('CVV')).toHaveValue('9753');
  await app.choose('Category', 'Gift card');
  await app.tap('Save', 'Remove and save');
  await expect(app.role('heading', 'Renamed')).toBeVisible();
  await expect(app.button('Reveal')).toBeHidden();
});
