/** Walks through every screen and state, and calls `at` on each. */
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  DECOY_PIN,
  MAIN_PIN,
  NEW_PIN,
  PASSPHRASE,
  WRONG_PASSPHRASE,
  WRONG_PIN,
} from '../../../dev/secrets';
import { CARD, PASSPORT } from '../../support/items';
import { cardPhoto } from './pictures';

const LONG = 'The Greater Northwestern Horticultural Society Members’ Club';

export const TOURS = {
  async 'first run'(app, at) {
    await at('welcome');
    await app.tap('Get started');
    await app.enterPin(MAIN_PIN);
    await app.enterPin(WRONG_PIN);
    await app.sees('didn’t match');
    await at('choose-pin');
    await app.choosePin(MAIN_PIN);
    await app.role('switch', 'Face unlock').click();
    await expect(app.role('switch', 'Face unlock')).toBeChecked();
    await at('biometrics');
    await app.tap('Open my vault');
    await at('home-empty');
    await app.tab('Reminders');
    await at('reminders-empty');
    await app.switchAway();
    await at('lock');
    await app.tap('Forgot PIN?');
    await at('forgot-pin');
    await app.control('Rooted, from next launch');
    await app.page.reload();
    await app.failPin(5);
    await app.sees('Too many attempts');
    await at('lockout-rooted');
  },

  async cards(app, at) {
    await app.openSample();
    await at('home');
    await app.role('searchbox', 'Search').fill('zzz');
    await at('no-results');
    await app.tap('Show all cards');
    await app.openItem('Fernhill');
    await at('item');
    await app.tap('Show barcode');
    await at('barcode');
    await app.tap('Back', 'Delete');
    await at('confirm');
    await app.tap('Cancel', 'Back', 'Show barcode for Little Owl Coffee');
    await at('barcode-qr');
    await app.tap('Back');
    await app.openItem('Everyday');
    await at('item-payment');
    await app.tap('Reveal');
    await at('reauthenticate');
    await app.confirmPin();
    await at('item-revealed');
    await app.tap('Edit');
    await at('editor-masked');
    await app.tap('Back', 'Back');
    await app.openItem('Passport');
    await at('item-document');
    await app.tap('Back');
    await app.tab('Reminders');
    await at('reminders');
  },

  async editor(app, at) {
    await app.openWith([]);
    await app.tap('Add');
    await at('add');
    await app.tap('Enter manually');
    await app.fill({ Name: 'Fernhill Grocers', 'Member number': '2 994173 058624' });
    await at('editor');
    await app.tap(/^Category/);
    await at('categories');
    await app.role('radio', 'Virtual card').click();
    await app.fill({ 'Card number': '4111111111111112' });
    await app.tap('Save');
    await at('editor-errors');
    await app.choose('Category', 'Passport');
    await at('editor-document');
    await app.tap(/^Country/);
    await at('countries');
    await app.tap('Back', /^Expiry date/);
    await at('date');
    await app.tap('Done', 'Add front photo');
    await app.pickFile('Choose from gallery', await cardPhoto());
    await app.sees('Crop to card');
    await at('crop');
    await app.tap('Crop to card');
    await expect(app.button('Front photo')).toBeVisible();
    await app.role('switch', 'Favourite').click();
    await at('editor-end');
    await app.tap('Front photo', 'View');
    await at('photo');
    await app.switchAway();
    await app.unlock(DECOY_PIN);
    await app.tab('Settings');
    await at('settings-second-vault');
    await app.switchAway();
    await app.unlock();
    await at('draft');
    await app.tap('Add', 'Scan barcode or QR');
    await at('scanner');
    await app.control('Camera denied');
    await at('camera-denied');
  },

  async settings(app, at) {
    await app.openSample();
    await app.tab('Settings');
    await at('settings');
    await app.tap(/^Auto-lock/);
    await at('auto-lock');
    await app.tap('Close', 'Set decoy PIN');
    await app.confirmPin();
    await app.choosePin(NEW_PIN);
    await app.sees('Decoy PIN set');
    await at('decoy-set');
    await app.tap('Done', /^Export backup/);
    await app.fill({ Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE });
    await at('export');
    const download = app.page.waitForEvent('download');
    await app.tap('Export');
    await app.confirmPin();
    const file = await (await download).path();
    const backup = {
      name: 'tuckbox-2027-01-07.vaultbak',
      mimeType: 'application/octet-stream',
      buffer: readFileSync(file),
    };
    await at('exported');
    await app.tap('Done', 'Import backup');
    await at('import');
    await app.pickFile('Choose a file', backup);
    await app.fill({ Passphrase: WRONG_PASSPHRASE });
    await app.tap('Continue');
    await app.sees('Passphrase incorrect');
    await at('import-passphrase');
    await app.fill({ Passphrase: PASSPHRASE });
    await app.tap('Continue');
    await app.sees('Merge');
    await at('import-mode');
    await app.tap(/^Merge/);
    await app.sees('Import complete');
    await at('imported');
    await app.tap('Done');
    await app.tab('Settings');
    await app.tap('Send by QR');
    await app.confirmPin();
    await app.sees('Time left');
    await at('send');
    await app.tap('Back', 'Receive by QR');
    const frame = (i) =>
      JSON.stringify({
        v: 1,
        session: 'abcdefgh',
        i,
        n: 2,
        data: Buffer.alloc(1000).toString('base64'),
      });
    await app.supplyScan('qr', frame(0));
    await at('receive');
    await app.supplyScan('qr', frame(1));
    await at('receive-code');
    await app.tap('Back', 'About');
    await at('about');
  },

  async 'long names and trouble'(app, at) {
    await app.setPhone('Permission', 'denied');
    await app.openWith([
      {
        name: LONG,
        issuer: LONG,
        favorite: true,
        memberNumber: '0041 7729',
        barcodeValue: 'GC-6532-6948-4690-3072-2524',
        barcodeFormat: 'code128',
        expiresOn: '2020-01-31',
        notes: `${LONG}. `.repeat(3),
      },
      { name: 'W'.repeat(60), barcodeValue: '2001234567890', barcodeFormat: 'ean13' },
      { name: '東京さくら百貨店ポイントカード', category: 'pass', memberNumber: '1' },
      { ...PASSPORT, name: 'جواز السفر', expiresOn: '2099-01-01' },
      { ...CARD, name: 'Зарплатная карта', issuer: 'भारतीय नमूना बैंक' },
    ]);
    await at('long-home');
    await app.openItem('The Greater');
    await at('long-item');
    await app.tap('Show barcode');
    await at('long-barcode');
    await app.tap('Back', 'Back', /^Show barcode for WWW/);
    await at('cannot-draw');
    await app.tap('Back');
    await app.tab('Reminders');
    await at('long-reminders');
    await app.relaunchBy('Lose the vault file');
    await app.unlock();
    await at('vault-missing');
    await app.relaunchBy('Lose the keys');
    await app.sees('The keys are missing');
    await at('keys-lost');
    await app.control('Keychain fails');
    await app.tap('Retry');
    await at('keychain-down');
  },
};

/** Waits until covers, fades and slides are over. */
export async function settled(app) {
  await expect(app.view.getByTestId('cover')).toBeHidden();
  let before;
  await expect
    .poll(async () => before === (before = await app.view.innerHTML().then(withoutTicking)), {
      intervals: [250],
    })
    .toBe(true);
}

const withoutTicking = (html) => html.replace(/<path[^>]*>|\d+:\d\d|\d+ seconds?/g, '');
