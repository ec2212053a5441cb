import { expect } from '@playwright/test';

import { PASSPHRASE, WRONG_PASSPHRASE } from '../../dev/secrets';
import { bulkyCards } from '../support/items';
import { test } from './support/app';

async function exportFile(
  app,
  cards = [{ name: 'Grocer', memberNumber: '2001234567893' }, { name: 'Library' }],
) {
  await app.openWith(cards);
  await app.tab('Settings');
  await app.tap('Export backup Not exported yet');
  await app.fill({ Passphrase: 'too short' });
  await app.tap('Export');
  await app.sees('Use at least 10 characters', 'don’t match');
  await app.fill({ Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE });
  await app.tap('Export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.confirmPin()]);
  expect(download.suggestedFilename()).toMatch(/^tuckbox-[\d-]{10}\.vaultbak$/);
  await app.tap('Done');
  await app.sees('Last export');
  return download.path();
}

test('acceptance 9: a backup restores both items on a fresh install', async ({ app }) => {
  const file = await exportFile(app);
  await app.relaunchBy('Reinstall');
  await app.firstRun();
  await app.tap('Restore a backup');
  await app.pickFile('Choose a file', import.meta.filename);
  await app.sees('isn’t a Tuckbox backup');
  await app.pickFile('Choose a file', file);
  await app.fill({ Passphrase: WRONG_PASSPHRASE });
  await app.tap('Continue');
  await app.sees('Passphrase incorrect or file damaged');
  await app.fill({ Passphrase: PASSPHRASE });
  await app.tap('Continue');
  await app.sees('2 added, 0 updated, 0 kept', 'never travel');
  await app.tap('Done');
  await app.sees('Grocer', 'Library');
});

test('Merge keeps newer edits, and Replace asks before it undoes them', async ({ app }) => {
  const file = await exportFile(app);
  await app.tab('Home');
  await app.openItem('Library');
  await app.tap('Edit');
  await app.fill({ Name: 'Renamed' });
  await app.tap('Save');
  await expect(app.role('heading', 'Renamed')).toBeVisible();
  await app.tap('Back');

  const rounds = [
    [[/^Merge/], '0 added, 0 updated, 2 kept', 'Renamed'],
    [[/^Replace/, 'Cancel', /^Replace/, 'Replace'], '2 added, 0 updated, 0 kept', 'Library'],
  ];
  for (const [taps, counts, name] of rounds) {
    await app.tab('Settings');
    await app.tap('Import backup');
    await app.pickFile('Choose a file', file);
    await app.fill({ Passphrase: PASSPHRASE });
    await app.tap('Continue', ...taps);
    await app.sees(counts);
    await app.tap('Done');
    await expect(app.button(/^(Renamed|Library)/)).toContainText(name);
  }
});

test('Cancel and a lock each roll back an import that is half done', async ({ app, other }) => {
  const file = await exportFile(app, bulkyCards(300));
  await other.openWith([]);
  // Holds every read near the end of the file until it is resumed.
  await other.page.evaluate(() => {
    const { slice } = Blob.prototype;
    File.prototype.slice = function (start, end) {
      const held = end === this.size && new Promise((resume) => (window.resumeRead = resume));
      return {
        arrayBuffer: () =>
          Promise.resolve(held).then(() => slice.call(this, start, end).arrayBuffer()),
      };
    };
  });
  await other.tap('Restore a backup');
  await other.pickFile('Choose a file', file);
  await other.fill({ Passphrase: PASSPHRASE });
  for (const interrupt of [() => other.tap('Cancel'), () => other.switchAway()]) {
    await other.tap('Continue');
    await other.page.waitForFunction(() => window.resumeRead !== undefined);
    await interrupt();
    await other.page.evaluate(() => (window.resumeRead = window.resumeRead()));
  }
  await other.unlock();
  await other.tap('Back');
  await other.sees('No cards yet');
});
