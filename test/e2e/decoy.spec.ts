import { expect } from '@playwright/test';

import { DECOY_PIN, MAIN_PIN, NEW_PIN } from '../../dev/secrets';
import { test } from './support/app';

async function setDecoy(app, pin = DECOY_PIN) {
  await app.tab('Settings');
  await app.tap('Set decoy PIN');
  await app.confirmPin();
  await app.choosePin(pin);
  await app.sees('enter that PIN and add a few cards');
  await app.tap('Done');
}

test('acceptance 7: the decoy PIN opens an empty vault with no decoy settings', async ({ app }) => {
  await app.firstRun();
  for (const Name of ['One', 'Two', 'Three']) {
    await app.newItem();
    await app.fill({ Name });
    await app.tap('Save');
  }
  await setDecoy(app);
  await app.switchAway();
  await app.unlock(DECOY_PIN);
  await app.sees('No cards yet');
  await app.tab('Settings');
  await app.sees('Change PIN');
  expect(await app.everything()).not.toMatch(/decoy|Face unlock/i);
  await app.switchAway();
  await app.unlock();
  await expect(app.button(/^(One|Two|Three)/)).toHaveCount(3);
});

test('an install with a decoy looks the same as one without', async ({ app, other }) => {
  async function looks(phone) {
    const trees = [];
    const note = async (text) => {
      await phone.sees(text, ...(trees.length > 0 ? ['0 of 6 digits'] : []));
      trees.push((await phone.view.ariaSnapshot()).replace(/0:\d\d/, ''));
    };
    await phone.tab('Settings');
    await note('Clear decoy PIN');
    await phone.switchAway();
    await note('Forgot PIN?');
    await phone.failPin(1);
    await note('Wrong PIN');
    await phone.failPin(4);
    await note('Too many attempts');
    return trees;
  }
  await Promise.all([app.firstRun(), other.firstRun()]);
  await setDecoy(other);
  expect(await looks(app)).toEqual(await looks(other));
});

test('nothing of the real vault follows into the decoy', async ({ app, page }) => {
  await app.setPhone('Permission', 'granted');
  await app.openWith([
    { name: 'Quokka', category: 'gift', memberNumber: '77665544', expiresOn: '2090-01-01' },
  ]);
  await setDecoy(app);
  await app.choose('Auto-lock', '15 minutes');
  await app.tab('Home');
  await app.role('searchbox', 'Search').fill('quok');
  await app.role('radio', 'Gift card').click();
  await app.openItem('Quokka');
  await app.tap('Edit');
  await app.fill({ Notes: 'Wombat' });
  await app.switchAway();
  await app.unlock(DECOY_PIN);

  async function isClean(...texts) {
    await app.sees(...texts);
    expect(await app.everything()).not.toMatch(
      /quok|wombat|7766|gift card|15 minutes|unfinished|decoy/i,
    );
  }
  await isClean('Corner Bakery');
  await app.openItem('Corner Bakery');
  for (const [button, text] of [
    ['Show barcode', 'Turn'],
    ['Edit', 'Edit item'],
  ]) {
    await app.tap(button);
    await isClean(text);
    await app.tap('Back');
  }
  await app.tap('Back', 'Add', 'Scan barcode or QR');
  await isClean('Scan a barcode');
  await app.tap('Back');
  await app.tab('Reminders');
  await isClean('No expiry dates set');
  await app.tab('Settings');
  for (const row of [
    'Change PIN',
    /^Export/,
    'Import backup',
    'Send by QR',
    'Receive by QR',
    'About',
  ]) {
    await app.tap(row);
    if (/Change|Send/.test(String(row))) await app.confirmPin(DECOY_PIN);
    await expect(app.role('tablist')).toBeHidden();
    await isClean();
    await app.tap('Back');
  }
  await expect(app.pending()).toHaveCount(1);

  for (const way of ['Back', 'Forward']) {
    for (let step = 0; step < 8 && (await page.evaluate(`navigation.canGo${way}`)); step += 1) {
      await page[`go${way}`]();
      await isClean();
    }
  }
});

test('a new decoy PIN keeps its cards, the main PIN is refused for it, and clearing erases it', async ({
  app,
}) => {
  await app.openWith([]);
  await app.tab('Settings');
  await app.tap('Set decoy PIN');
  await app.confirmPin();
  await app.choosePin(MAIN_PIN);
  await app.sees('Choose a different PIN');
  await app.choosePin(NEW_PIN);
  await app.tap('Done');
  await app.switchAway();
  await app.unlock(NEW_PIN);
  await app.sees('Corner Bakery');

  await app.switchAway();
  await app.unlock();
  await app.tab('Settings');
  await app.tap('Clear decoy PIN', 'Clear');
  await app.confirmPin();
  await setDecoy(app);
  await app.switchAway();
  await app.unlock(DECOY_PIN);
  await app.sees('No cards yet');
});

test('Delete all data in the decoy takes its own PIN, and empties it alone', async ({ app }) => {
  await app.install([{ name: 'Untouched' }]);
  await app.unlock(DECOY_PIN);
  await app.tab('Settings');
  await app.tap('Delete all data', 'Delete everything');
  await app.enterPin(MAIN_PIN);
  await app.sees('Wrong PIN');
  await app.confirmPin(DECOY_PIN);
  await app.sees('No cards yet');
  await app.switchAway();
  await app.unlock();
  await app.sees('Untouched');
});
