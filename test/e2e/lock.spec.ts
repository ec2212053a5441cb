import { expect } from '@playwright/test';

import { MAIN_PIN, NEW_PIN } from '../../dev/secrets';
import { test } from './support/app';
import { startWithTwoCards } from './support/twoCards';

startWithTwoCards();

test('acceptance 6: 31 idle seconds lock the vault', async ({ app, page }) => {
  await app.unlock();
  await app.tab('Settings');
  await app.choose('Auto-lock', '30 seconds');
  await app.tab('Home');
  for (const typed of ['g', 'gr', 'gro']) {
    await app.role('searchbox', 'Search').fill(typed);
    await page.clock.fastForward(20_000);
  }
  await app.tap('Clear Search');
  await page.clock.fastForward(31_000);
  await app.isLocked();
});

test('acceptance 8: five wrong PINs disable input for 30 s', async ({ app, page }) => {
  await app.failPin(5);
  await expect(app.role('timer')).toHaveText(/Try again in 0:(30|2\d)/);
  await expect(app.button('1')).toBeDisabled();

  await page.clock.setSystemTime(new Date('2027-02-01'));
  await page.reload();
  await expect(app.button('1')).toBeDisabled();
  await page.clock.fastForward(30_000);
  await app.failPin(1);
  await expect(app.role('timer')).toHaveText(/1:00|0:5\d/);
  await page.clock.fastForward(60_000);
  await app.unlock();
  await app.sees('Grocer');
});

test('wrong PINs at Reveal and on Lock share one counter', async ({ app }) => {
  await app.unlock();
  await app.openItem('Visa');
  await app.tap('Reveal');
  await app.failPin(4);
  await app.switchAway();
  await app.isLocked();
  await app.failPin(1);
  await expect(app.role('alert')).toHaveText('Too many attempts.');
});

test('the pad loses no digit, however fast they come, and says how many it has', async ({
  app,
  page,
}) => {
  await app.tap('9', '9', 'Delete digit');
  await expect(app.role('status')).toHaveText('1 of 6 digits entered');
  await page.evaluate((digits) => {
    for (const digit of digits) document.querySelector(`[aria-label="${digit}"]`).click();
  }, `99999${MAIN_PIN}`);
  await app.sees('Grocer');
});

test('the app switcher covers and locks, and unlocking returns to the barcode', async ({
  app,
  page,
}) => {
  await app.unlock();
  await app.tap('Show barcode for Grocer');
  await expect(page.getByTestId('screen-state')).toHaveText('Brightness full, kept awake');
  await app.control('Open app switcher');
  await expect(page.getByTestId('cover')).toBeVisible();
  await expect(page.getByTestId('screen-state')).toHaveText('Brightness normal, may sleep');
  expect(await app.everything()).not.toContain('Grocer');
  await app.control('Return to app');
  await app.unlock();
  await expect(app.role('img', 'EAN-13 barcode')).toBeVisible();
  await app.tap('Back');
  await app.sees('Visa');
  await expect(page.getByTestId('screen-state')).toHaveText('Brightness normal, may sleep');
});

test('no dialog, toast, link or Back press gets past Lock', async ({ app, page }) => {
  await app.unlock();
  await app.openItem('Grocer');
  await app.tap('Edit', 'Save', 'Delete');
  await app.switchAway();
  const ways = [
    () => null,
    () => page.goBack(),
    ...['/item', '/settings', '/_sitemap'].map((path) => () => page.goto(path)),
  ];
  for (const way of ways) {
    await way();
    await app.isLocked();
    expect(await app.view.innerHTML()).not.toMatch(/Grocer|Saved|Delete this|Auto-lock/);
  }
});

test('biometrics unlock without a lock loop, and each failure falls back to the PIN', async ({
  app,
  page,
}) => {
  await app.unlock();
  await app.tab('Settings');
  await app.role('switch', 'Face unlock').click();
  await app.confirmPin();
  await expect(app.role('switch', 'Face unlock')).toBeChecked();
  await app.tab('Home');
  await app.tap('Lock');
  for (const [answer, outcome] of [
    ['cancel', 'Cancelled'],
    ['fail', 'not recognised'],
    ['accept', 'Grocer'],
  ]) {
    await app.setPhone('Answer', answer);
    await app.tap('Use face unlock');
    await app.sees(outcome);
  }
  await expect(page.getByTestId('cover')).toBeHidden();
  await page.clock.fastForward(10_000);
  await app.tap('Lock');
  await app.control('Enrol a new face');
  await app.tap('Use face unlock');
  await app.sees('faces or fingerprints changed');
  await expect(app.button('Use face unlock')).toBeHidden();
  await app.unlock();
  await app.tab('Settings');
  await expect(app.role('switch', 'Face unlock')).not.toBeChecked();
});

test('Change PIN replaces the old one, and Delete all data ends at first run', async ({ app }) => {
  await app.unlock();
  await app.tab('Settings');
  await app.tap('Change PIN');
  await app.confirmPin();
  await app.choosePin(NEW_PIN);
  await app.sees('Auto-lock');
  await app.switchAway();
  await app.isLocked();
  await app.enterPin(MAIN_PIN);
  await app.sees('Wrong PIN');
  await app.unlock(NEW_PIN);
  await expect(app.pending()).toHaveCount(1);
  await app.tap('Delete all data', 'Delete everything');
  await app.confirmPin(NEW_PIN);
  await app.firstRun();
  await expect(app.pending()).toHaveCount(0);
});
