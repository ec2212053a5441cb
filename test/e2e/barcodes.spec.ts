import { expect } from '@playwright/test';
import sharp from 'sharp';

import { decode } from '../support/barcodes';
import { test } from './support/app';
import { TYPICAL_CARDS, TYPICAL_CODES } from './support/typicalCodes';

async function pictureOf(app) {
  await expect(app.role('img', /barcode$/)).toBeVisible();
  return app.page.screenshot();
}

for (const colorScheme of ['light', 'dark']) {
  for (const [width, height, deviceScaleFactor] of [
    [320, 568, 2],
    [430, 932, 3],
  ]) {
    test.describe(`${colorScheme}, ${width} wide`, () => {
      test.use({ colorScheme, viewport: { width, height }, deviceScaleFactor });

      test('all 13 formats decode from the screen, also blurred and halved', async ({ app }) => {
        await app.openWith(TYPICAL_CARDS);
        for (const [format, [value, reads = value]] of Object.entries(TYPICAL_CODES)) {
          await app.role('searchbox', 'Search').fill(format);
          await app.tap(`Show barcode for ${format}`);
          const crisp = await pictureOf(app);
          const blurred = await sharp(crisp).blur(1).toBuffer();
          const halved = await sharp(blurred)
            .resize((width * deviceScaleFactor) / 2)
            .toBuffer();
          expect.soft((await decode(crisp, format))?.text, format).toBe(reads);
          expect.soft((await decode(halved, format))?.text, `${format}, degraded`).toBe(reads);
          await app.tap('Back');
        }
      });
    });
  }
}

test('a scanned GS1 code keeps its FNC1, and its turn and size are remembered', async ({
  app,
  page,
}) => {
  const read = async () => {
    const { text, symbologyIdentifier, position } = await decode(await pictureOf(app), 'code128');
    expect([text, symbologyIdentifier]).toEqual(['0109501101530003', ']C1']);
    const { topLeft, topRight } = position;
    return { across: Math.abs(topRight.x - topLeft.x), down: Math.abs(topRight.y - topLeft.y) };
  };
  await app.openWith([]);
  await app.newItem();
  await app.fill({ Name: 'Voucher' });
  await app.tap('Scan barcode');
  await app.supplyScan('code128', ']C10109501101530003');
  await app.tap('Save', 'Show barcode for Voucher');
  expect((await read()).down).toBe(0);
  await app.tap('Turn');
  const turned = await read();
  await app.tap('Smaller');
  const smaller = await read();
  expect(smaller.across).toBe(0);
  expect(smaller.down).toBeLessThan(turned.down);

  await page.reload();
  await app.unlock();
  await app.tap('Show barcode for Voucher');
  expect(await read()).toEqual(smaller);
});

test('a bad check digit is named, saved, and can be mended from the display', async ({ app }) => {
  await app.openWith([]);
  await app.newItem();
  await app.fill({ Name: 'Typo', 'Barcode value': '2001234567890' });
  await app.choose('Barcode type', 'EAN-13');
  await app.sees('check digit');
  await app.tap('Save', 'Show barcode for Typo');
  await app.sees('Cannot draw this barcode', 'check digit', '2 001234 567890');
  await app.tap('Edit barcode');
  await app.fill({ 'Barcode value': '2001234567893' });
  await app.tap('Save');
  await app.sees('Turn');
  expect((await decode(await pictureOf(app), 'ean13')).text).toBe('2001234567893');
});

test('a large 2D code is not encoded while typing, and still scans', async ({ app }) => {
  const value = 'Ticket 0815/'.repeat(80);
  await app.openWith([]);
  await app.newItem();
  await app.fill({ Name: 'Large', 'Member number': 'M-77', 'Barcode value': value });
  await expect(app.button('Draw a preview')).toBeVisible();
  await app.tap('Save', 'Show barcode for Large');
  await app.sees('M-77');
  expect((await decode(await pictureOf(app), 'qr')).text).toBe(value);
});
