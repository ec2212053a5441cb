import { expect } from '@playwright/test';

import { decode } from '../support/barcodes';
import { bulkyCards } from '../support/items';
import { test } from './support/app';

async function startSending(app, cards) {
  await app.openWith(cards);
  await app.tab('Settings');
  await app.tap('Send by QR');
  await app.confirmPin();
}

test('acceptance 10: five items move by QR, and only with the right code', async ({
  app,
  other,
}) => {
  await startSending(
    app,
    bulkyCards(5).map((card) => ({ ...card, notes: card.notes.slice(0, 500) })),
  );
  await app.sees('Time left', 'Takes about', /\d KB/);
  const words = (await app.role('listitem').allTextContents()).map((word) => word.slice(1));
  expect(words).toHaveLength(6);

  await other.firstRun();
  await other.tap('Receive by QR');
  await other.supplyScan('qr', 'https://junk.example');
  const seen = new Set();
  for (let total = Infinity; seen.size < total;) {
    const { text } = await decode(await app.page.screenshot(), 'qr');
    total = JSON.parse(text).n;
    if (!seen.has(text)) await other.supplyScan('qr', text);
    seen.add(text);
  }
  expect(seen.size).toBeGreaterThan(2);

  await other.fill({ 'Six-word code': [...words.slice(1), words[0]].join(' ') });
  await other.tap('Import');
  await other.sees('That code doesn’t match');
  await other.fill({ 'Six-word code': words.join('-').toUpperCase() });
  await other.tap('Import');
  await other.sees('5 added, 0 updated, 0 kept');
  await other.tap('Done');
  await expect(other.button(/^Card \d/)).toHaveCount(5);
});

test('a vault that would take too long, or is over 3 MB, is pointed to a backup file', async ({
  app,
}) => {
  await startSending(app, bulkyCards(700));
  await app.sees(/would take about 1\d minutes/, 'Send anyway');
  await startSending(app, bulkyCards(2100));
  await app.sees('over 3 MB', 'Export backup');
  await expect(app.button('Send anyway')).toBeHidden();
});

test.describe(() => {
  test.use({ now: new Date('2027-01-07T20:00:00Z') });

  test('sending holds the idle timer, and ends after 10 minutes', async ({ app, page }) => {
    await startSending(app, []);
    await app.sees('Time left');
    await page.clock.fastForward('08:10');
    await app.sees(/^1:\d\d$/);
    await page.clock.fastForward('02:00');
    await app.tap('Start over');
    await app.sees('Confirm it’s you');
    await page.clock.fastForward('01:01');
    await app.isLocked();
  });
});
