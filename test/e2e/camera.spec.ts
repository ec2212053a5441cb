import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import bwip from 'bwip-js/node';
import sharp from 'sharp';

import { decode } from '../support/barcodes';
import { test } from './support/app';
import { LAUNCH } from './support/browser';

const DIGITS = '2001234567893';
const folder = join(tmpdir(), `tuckbox-camera-${process.pid}`);
const video = join(folder, 'card.y4m');

test.use({
  permissions: ['camera'],
  launchOptions: {
    ...LAUNCH,
    args: [
      ...LAUNCH.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ],
  },
});

test.beforeAll(async () => {
  const card = await bwip.toBuffer({
    bcid: 'ean13',
    text: DIGITS,
    scale: 4,
    padding: 30,
    backgroundcolor: 'FFFFFF',
  });
  const luma = await sharp(card)
    .resize(640, 480, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  const header = Buffer.from('YUV4MPEG2 W640 H480 F10:1 Ip A1:1 C420jpeg\nFRAME\n');
  mkdirSync(folder, { recursive: true });
  writeFileSync(video, Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, 128)]));
});
test.afterAll(() => rmSync(folder, { recursive: true }));

test('acceptance 2: a scanned EAN-13 is saved and shown with the same digits', async ({
  app,
  page,
}) => {
  await app.openWith([]);
  await app.tap('Add', 'Scan barcode or QR');
  await expect(app.field('Barcode value')).toHaveValue(DIGITS);
  await app.fill({ Name: 'Grocer' });
  await app.tap('Save', 'Show barcode for Grocer');
  await expect(app.role('img', 'EAN-13 barcode')).toBeVisible();
  await app.sees('2 001234 567893');
  expect((await decode(await page.screenshot(), 'ean13')).text).toBe(DIGITS);
});
