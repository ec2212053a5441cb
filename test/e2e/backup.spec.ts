import { expect } from '@playwright/test';

import { PASSPHRASE, WRONG_PASSPHRASE } from '../../dev/secrets';
import { test } from './support/app';

async function exportFile(app) {
  await app.openWith([{ name: 'Grocer', memberNumber: '2001234567893' }, { name: 'Library' }]);
  await app.tab('Settings');
  await app.tap('Export backup Not exported yet');
  await app.confirmPin();
  await app.fill({ Passphrase: 'too short' });
  await app.tap('Export');
  await app.sees('Use at least 10 characters', 'don’t match');
  await app.fill({ Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE });
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Export')]);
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
