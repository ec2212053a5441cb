import { expect } from '@playwright/test';
import sharp from 'sharp';

import { CARD } from '../support/items';
import { test } from './support/app';
import { cardPhoto } from './support/pictures';

async function storedPhoto(app, name) {
  const address = await app.button(name).locator('img').getAttribute('src');
  return sharp(Buffer.from(address.split(',')[1], 'base64'));
}

test('acceptance 11: a denied camera gives an explanation, settings and manual entry', async ({
  app,
  page,
}) => {
  await app.control('Camera denied');
  await app.openWith([]);
  await app.tap('Add', 'Scan barcode or QR');
  await app.sees('needs the camera');
  await app.tap('Open settings');
  await page.getByRole('button', { name: 'Control panel', expanded: true }).click();
  await app.tap('Enter manually');
  await app.sees('New item');
});

test('a licence fills the document fields, and any other code falls back', async ({ app }) => {
  await app.openWith([]);
  await app.tap('Add', 'Scan ID barcode');
  await app.supplyScan('pdf417', 'BOARDING PASS 41A');
  await app.sees('isn’t a US or Canadian licence', 'Enter manually');
  await app.control('Supply a licence');
  await expect(app.field('Full name')).toHaveValue('SAM SAMPLE');
  await app.tap('Save', 'Not now');
  await app.openItem('Driver licence');
  await app.sees('S5501927', '17 Apr 1990', '17 Apr 2033', 'United States');
});

test('photos are cropped or kept whole, stripped, viewed and removed', async ({ app, page }) => {
  await app.openWith([]);
  await app.tap('Add');
  await app.pickFile('Import from gallery', await cardPhoto());
  await app.tap('Zoom in', 'Zoom in', 'Zoom in', 'Zoom in');
  // Dragging the photo down frames the blue table above the red card.
  await page.mouse.move(200, 200);
  await page.mouse.down();
  await page.mouse.move(200, 650, { steps: 8 });
  await page.mouse.up();
  await app.tap('Crop to card');
  await app.pickFile('Add back photo', await cardPhoto());
  await app.tap('Keep whole');
  await app.fill({ Name: 'Pictured' });
  await app.tap('Save');
  await app.openItem('Pictured');

  const front = await storedPhoto(app, 'Front photo');
  expect(await front.metadata()).toMatchObject({ format: 'jpeg', width: 1157, height: 730 });
  const { r, b } = (await front.stats()).dominant;
  expect(b).toBeGreaterThan(r);
  const { width, height, exif } = await (await storedPhoto(app, 'Back photo')).metadata();
  expect([width, height, exif]).toEqual([1600, 1600, undefined]);

  await app.tap('Back photo');
  await expect(app.role('heading', 'Back photo')).toBeVisible();
  await app.tap('Back', 'Edit');
  await app.sees('Edit item');
  await app.tap('Front photo', 'Remove photo', 'Save');
  await expect(app.button('Edit')).toBeVisible();
  await expect(app.button(/photo$/)).toHaveAccessibleName('Back photo');
});

test('a lock between front and back keeps the front', async ({ app }) => {
  await app.openWith([]);
  await app.tap('Add');
  await app.pickFile('Take photos', await cardPhoto());
  await app.tap('Crop to card');
  await app.sees('Add the back too?');
  await app.switchAway();
  await app.unlock();
  await app.tap('Continue editing');
  await expect(app.button('Front photo')).toBeVisible();
});

test('denied access and an unreadable picture both leave manual entry', async ({ app }) => {
  await app.control('Camera denied');
  await app.openWith([]);
  await app.tap('Add', 'Take photos');
  await app.sees('Access is off');
  await app.tap('Enter manually', 'Add front photo');
  await app.pickFile('Choose from gallery', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });
  await app.sees('That picture can’t be read', 'New item');
});

test.describe(() => {
  test.use({ now: new Date('2027-01-07T20:00:00Z') });

  test("a payment card's photos are masked with its number, even while full-screen", async ({
    app,
    page,
  }) => {
    await app.setPhone('Permission', 'granted');
    await app.openWith([{ ...CARD, name: 'Visa' }]);
    await app.openItem('Visa');
    await app.tap('Edit', 'Reveal to edit');
    await app.confirmPin();
    await app.tap('Add front photo');
    await app.pickFile('Take a photo', await cardPhoto());
    await app.tap('Crop to card');
    await expect(app.button('Front photo')).toBeVisible();
    await app.tap('Save', 'Reveal');
    expect(await app.everything()).not.toContain('data:image');
    await app.confirmPin();
    await app.tap('Front photo');
    await page.clock.fastForward(30_000);
    await expect(app.button('Reveal')).toBeVisible();
    expect(await app.everything()).not.toContain('data:image');
  });
});
