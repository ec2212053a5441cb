import { expect } from '@playwright/test';

import { MAIN_PIN, WRONG_PIN } from '../../dev/secrets';
import { decode } from '../support/barcodes';
import { test } from './support/app';

test('acceptance 1: first run leads to an empty Home', async ({ app }) => {
  await app.sees('Offline only', 'only a backup');
  await app.tap('Get started');
  await app.enterPin(MAIN_PIN);
  await app.enterPin(WRONG_PIN);
  await app.sees('The PINs didn’t match');
  await app.choosePin(MAIN_PIN);
  await expect(app.role('switch', 'Face unlock')).not.toBeChecked();
  await app.tap('Open my vault');
  await app.sees('No cards yet');
});

test('a typed card survives a reload, scans after one tap, and is stored only encrypted', async ({
  app,
  page,
}) => {
  await app.firstRun();
  await app.newItem();
  await app.fill({ Name: 'Zanzibar Quokka', 'Member number': '2 001234 567893' });
  await expect(app.role('img', 'EAN-13 barcode')).toBeVisible();
  await app.sees('This barcode is a guess');
  await app.tap('Save');
  await app.role('radio', 'Loyalty card').click();
  await app.role('searchbox', 'Search').fill('Zanzibar');

  const stored = await page.evaluate(async () => {
    const parts = [JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie])];
    for await (const handle of (await navigator.storage.getDirectory()).values()) {
      parts.push(await (await handle.getFile()).text());
    }
    return parts;
  });
  expect(stored).toHaveLength(3);
  expect(stored.join()).not.toMatch(new RegExp(`zanzibar|2001234567893|\\b${MAIN_PIN}\\b`, 'i'));

  await page.reload();
  await app.unlock();
  await app.tap('Show barcode for Zanzibar Quokka');
  await expect(app.role('img', 'EAN-13 barcode')).toBeVisible();
  expect((await decode(await page.screenshot(), 'ean13')).text).toBe('2001234567893');
});

test('Home searches, filters and puts favourites first', async ({ app }) => {
  await app.openWith([
    { name: 'Alder Café' },
    { name: 'Birch Books', category: 'gift' },
    { name: 'Cedar Cafe' },
  ]);
  const shown = () =>
    app.button(/^(Alder|Birch|Cedar)/).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.textContent[0])
        .join(''),
    );
  await app.role('searchbox', 'Search').fill('CAFE');
  await expect.poll(shown).toBe('AC');
  await app.role('radio', 'Gift card').click();
  await app.sees('No results');
  await app.tap('Clear Search');
  await expect.poll(shown).toBe('B');
  await app.role('radio', 'All').click();
  await app.openItem('Cedar');
  await app.tap('Add to favourites');
  await expect(app.button('Remove from favourites')).toBeVisible();
  await app.tap('Back');
  await expect.poll(shown).toBe('CAB');

  await app.role('radio', 'Gift card').click();
  await app.newItem();
  await app.fill({ Name: 'Alder Two' });
  await app.tap('Save');
  await expect.poll(shown).toBe('CAAB');
});

test('a missing vault file explains itself and can start fresh', async ({ app }) => {
  await app.install([{ name: 'Gone' }]);
  await app.relaunchBy('Lose the vault file');
  await app.unlock();
  await app.sees('file is missing');
  await app.tap('Start fresh', 'Erase');
  await app.sees('Restore a backup');
});

test('lost keys are explained, and erased only on request', async ({ app }) => {
  await app.install([]);
  await app.relaunchBy('Lose the keys');
  await app.tap('Erase and start over', 'Cancel', 'Retry', 'Erase and start over', 'Erase');
  await app.firstRun();
});

test('an unreachable keychain keeps the vault locked and whole', async ({ app, page }) => {
  await app.install([{ name: 'Still here' }]);
  await app.isLocked();
  await app.control('Keychain fails');
  await app.enterPin(MAIN_PIN);
  await app.sees('secure storage');
  await page.reload();
  await app.sees('Your vault stays locked');
  await app.control('Keychain fails');
  await app.tap('Retry');
  await app.unlock();
  await app.sees('Still here');
});

test('the root warning shows once per launch and blocks nothing', async ({ app, page }) => {
  await app.control('Rooted, from next launch');
  await page.reload();
  await app.sees('rooted or jailbroken');
  await app.firstRun();
  await app.tap('Lock');
  await app.isLocked();
  await expect(app.text('rooted or jailbroken')).toBeHidden();
  await page.reload();
  await app.tap('Dismiss');
  await expect(app.text('rooted or jailbroken')).toBeHidden();
});
