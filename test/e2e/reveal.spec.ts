import { expect } from '@playwright/test';

import { test } from './support/app';
import { startWithTwoCards } from './support/twoCards';

startWithTwoCards();

test('acceptance 4: a card number is masked, and revealing it takes the PIN', async ({
  app,
  page,
}) => {
  await app.unlock();
  await app.openItem('Visa');
  await app.sees('•••• 1111');
  await app.tap('Reveal');
  await app.failPin(1);
  await app.sees('Wrong PIN');
  expect(await app.everything()).not.toMatch(/4111|\b9753\b/);
  await app.confirmPin();
  await app.sees('4111 1111 1111 1111', '9753');

  await page.clock.fastForward(30_000);
  await app.tap('Reveal');
  expect(await app.everything()).not.toMatch(/4111|\b9753\b/);
  await app.confirmPin();
  await app.tap('Edit');
  await app.sees('Edit item');
  expect(await app.everything()).not.toMatch(/4111|\b9753\b/);
});

test('a card that was revealed as the lock came reveals once more without a prompt', async ({
  app,
}) => {
  await app.unlock();
  await app.openItem('Visa');
  await app.tap('Reveal');
  await app.confirmPin();
  await app.switchAway();
  await app.unlock();
  await app.tap('Reveal');
  await app.sees('4111 1111 1111 1111');
  await app.tap('Hide', 'Reveal');
  await app.sees('Confirm it’s you');
});

test('a reveal does not outlast its 30 seconds behind an open sheet', async ({ app, page }) => {
  await app.unlock();
  await app.openItem('Visa');
  await app.tap('Edit', 'Reveal to edit');
  await app.confirmPin();
  await app.tap(/^Category/);
  await page.clock.fastForward(31_000);
  await app.role('radio', 'Gift card').click();
  await app.sees('Confirm it’s you');
});
