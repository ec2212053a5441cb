import { expect } from '@playwright/test';

import { test } from './support/app';

// Ten to midnight on 7 January, in the tests' time zone.
test.use({ now: new Date('2027-01-08T07:50:00Z') });

test('acceptance 5: a reminder is scheduled for 09:00, and deleting removes it', async ({
  app,
}) => {
  await app.openWith([]);
  await app.newItem('Passport');
  await app.fill({ Name: 'Passport', 'Full name': 'A Traveller', 'Document number': 'P1234567' });
  await app.setDate('Expiry date', '2027-03-08');
  await app.fill({ 'Remind me, days before': '90' });
  await app.sees('Reminder passed on 8 Dec 2026');
  await app.fill({ 'Remind me, days before': '30' });
  await app.sees('Reminder on 6 Feb 2027, 09:00');
  await app.tap('Save', 'Turn on notifications');
  await expect(app.pending()).toHaveText([
    '2027-02-06 09:00 Something in your wallet is about to expire.',
  ]);

  await app.openItem('Passport');
  await app.tap('Edit');
  await app.fill({ 'Remind me, days before': '0' });
  await app.tap('Save');
  await expect(app.pending()).toHaveText([/^2027-03-08 09:00/]);
  await app.tap('Delete', 'Delete');
  await app.sees('No cards yet');
  await expect(app.pending()).toHaveCount(0);
});

test('the banner shows while permission is refused, and goes when it comes', async ({ app }) => {
  await app.setPhone('Permission', 'denied');
  await app.openWith([{ name: 'Pass', expiresOn: '2027-06-01' }]);
  await app.tab('Reminders');
  await expect(app.button('Open settings')).toBeVisible();
  await app.setPhone('Permission', 'granted');
  await expect(app.text('Notifications are off')).toBeHidden();
  await expect(app.pending()).toHaveCount(1);
});

test('a tapped notification leads to Reminders, through Lock when locked', async ({ app }) => {
  await app.setPhone('Permission', 'granted');
  await app.openWith(
    ['2027-06-01', '2027-07-01'].map((expiresOn) => ({ name: expiresOn, expiresOn })),
  );
  await app.openItem('2027-06');
  await app.control('Fire');
  await expect(app.role('heading', 'Later')).toBeVisible();
  await app.openItem('2027-07');
  await app.switchAway();
  await app.control('Fire');
  await app.unlock();
  await expect(app.role('heading', 'Later')).toBeVisible();
});

test('badges change at midnight', async ({ app, page }) => {
  await app.setPhone('Permission', 'granted');
  await app.openWith([
    { name: 'A', expiresOn: '2027-01-07' },
    { name: 'B', expiresOn: '2027-01-09' },
  ]);
  await app.tab('Settings');
  await app.choose('Auto-lock', '15 minutes');
  await app.sees('15 minutes');
  await app.tab('Home');
  await app.sees('Expires today', 'Expires in 2 days');
  await page.clock.fastForward('10:00');
  await app.sees('Expired', /Expires in 1 day$/);
});
