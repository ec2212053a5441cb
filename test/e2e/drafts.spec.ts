import { expect } from '@playwright/test';

import { test } from './support/app';
import { startWithTwoCards } from './support/twoCards';

startWithTwoCards();

test('an unfinished edit comes back after a lock, and is offered after a restart', async ({
  app,
  page,
}) => {
  await app.unlock();
  await app.newItem('Debit card');
  await app.fill({ Name: 'Half', 'Card number': '5555 5555 55' });
  await app.switchAway();
  await app.unlock();
  await app.tap(/^Card number: ••••/);
  await expect(app.field('Card number')).toHaveValue('5555 5555 55');

  await page.reload();
  await app.unlock();
  await app.tap('Continue editing');
  await expect(app.field('Name')).toHaveValue('Half');
  await app.tap(/^Card number: ••••/);
  await app.confirmPin();
  await app.tap('Back', 'Discard');
  await app.sees('Grocer');
  await expect(app.text('unfinished edit')).toBeHidden();
});

test('locking in the middle of a save loses nothing', async ({ app, page }) => {
  await app.unlock();
  await app.newItem();
  await app.fill({ Name: 'Just in time' });
  // Holds the browser's next write to disk until the app has locked.
  await page.evaluate(() => {
    const { close } = FileSystemWritableFileStream.prototype;
    FileSystemWritableFileStream.prototype.close = async function () {
      FileSystemWritableFileStream.prototype.close = close;
      await new Promise((resume) => (window.resumeDisk = resume));
      return close.call(this);
    };
  });
  await app.tap('Save');
  await page.waitForFunction(() => 'resumeDisk' in window);
  await app.switchAway();
  await app.isLocked();
  await page.evaluate(() => window.resumeDisk());
  await app.unlock();
  await expect(app.role('heading', 'Just in time')).toBeVisible();
  await page.reload();
  await app.unlock();
  await app.sees('Just in time');
  await expect(app.text('unfinished edit')).toBeHidden();
});

test('a draft does not undo what changed in its item since', async ({ app, page }) => {
  await app.unlock();
  await app.openItem('Grocer');
  await app.tap('Edit');
  await app.fill({ Notes: 'Later' });
  await page.goBack();
  await app.tap('Add to favourites', 'Edit');
  await expect(app.field('Notes')).toHaveValue('Later');
  await expect(app.role('switch', 'Favourite')).toBeChecked();
});
