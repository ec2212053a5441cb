import { shiftDay } from '@tuckbox/core/dates';
import { summarise } from '@tuckbox/core/items/summary';
import { agendaOf } from '@tuckbox/core/reminders/agenda';
import { reconcile } from '@tuckbox/core/reminders/reconcile';
import { standingOf } from '@tuckbox/core/reminders/timing';
import { amendItem, deleteItem } from '@tuckbox/core/storage/items';
import { beforeEach, expect, test, vi } from 'vitest';

import { DECOY_PIN } from '../../dev/secrets';
import { addItem, CARD, itemWith } from '../support/items';
import { must, openPhone } from '../support/phone';

const TODAY = '2027-01-07';
const DAY = 86_400_000;
const TEXT = 'One fixed sentence.';

let phone;
beforeEach(async () => {
  process.env.TZ = 'Europe/London';
  phone = await openPhone();
});

const sync = (vault = phone.vault) => reconcile(phone.ports, vault, TEXT);
const pending = () => phone.handset.getState().pending;
const times = () =>
  pending()
    .map(({ at }) => new Date(at).toISOString().slice(0, 16))
    .sort();
const remindIn = (days, vault = phone.vault) =>
  addItem(vault, { expiresOn: shiftDay(TODAY, days + 30) });
const setLead = ({ id }, leadDays) =>
  amendItem(phone.vault, id, (item) => ({ ...item, expiry: { ...item.expiry, leadDays } }));

test('a reminder follows its item through edit and delete', async () => {
  const item = await remindIn(30);
  await sync();
  expect(times()).toEqual(['2027-02-06T09:00']);
  await setLead(item, 7);
  await sync();
  expect(times()).toEqual(['2027-03-01T09:00']);
  await deleteItem(phone.vault, item.id);
  await sync();
  expect(times()).toEqual([]);
});

test('repeating changes nothing, and an emptied queue is refilled', async () => {
  await Promise.all([remindIn(3), remindIn(-3), remindIn(0)]);
  await sync();
  const before = pending();
  await sync();
  expect(pending()).toBe(before);
  phone.handset.setState({ pending: [] });
  await sync();
  expect(times()).toEqual(['2027-01-10T09:00']);
});

test('a new time zone moves the reminder to 09:00 there', async () => {
  await remindIn(3);
  await sync();
  process.env.TZ = 'Asia/Tokyo';
  await sync();
  expect(times()).toEqual(['2027-01-10T00:00']);
});

test('70 expiries schedule the soonest 48, and top up later', async () => {
  for (let days = 70; days > 0; days -= 1) await remindIn(days);
  const span = (from) => Array.from({ length: 48 }, (_, n) => `${shiftDay(TODAY, from + n)}T09:00`);
  await sync();
  expect(times()).toEqual(span(1));
  phone.wait(10 * DAY);
  phone.handset.setState({ pending: pending().filter(({ at }) => at > phone.time.wall) });
  await sync();
  expect(times()).toEqual(span(11));
});

test("today's undelivered reminder stays, unless its item goes or its date changes", async () => {
  const [, deleted, moved] = [await remindIn(1), await remindIn(1), await remindIn(1)];
  await sync();
  phone.wait(DAY);
  await sync();
  expect(pending()).toHaveLength(3);
  await deleteItem(phone.vault, deleted.id);
  await setLead(moved, 29);
  await sync();
  expect(times()).toEqual(['2027-01-08T09:00', '2027-01-09T09:00']);
});

test("the decoy has its own 16, and never touches the real vault's", async () => {
  await remindIn(5);
  await sync();
  const real = pending();
  must(await phone.keyring.setDecoyPin(phone.access, DECOY_PIN));
  const { vault } = await phone.unlock(DECOY_PIN);
  await sync(vault);
  expect(pending()).toEqual(real);
  for (let days = 1; days <= 20; days += 1) await remindIn(days, vault);
  await sync(vault);
  await sync();
  expect(pending()).toHaveLength(17);
  must(await phone.keyring.clearDecoy(phone.access));
  expect(pending()).toEqual(real);
});

test('a payment card takes part, and its notification holds nothing of it', async () => {
  await addItem(phone.vault, CARD);
  await sync();
  const id = expect.stringMatching(/^[0-9a-f]{16}\.[0-9a-f]{16}\.\w+$/);
  expect(pending()).toEqual([{ id, text: TEXT, at: Date.parse('2029-03-01T09:00Z') }]);
});

test('nothing is scheduled without permission, and one failure does not stop the rest', async () => {
  await Promise.all([remindIn(1), remindIn(2)]);
  phone.handset.setState({ notifications: 'denied' });
  await sync();
  expect(pending()).toEqual([]);
  phone.handset.setState({ notifications: 'granted' });
  vi.spyOn(phone.ports.notifier, 'schedule').mockRejectedValueOnce(new Error('Alarm refused'));
  expect([await sync(), pending().length]).toEqual([false, 1]);
  expect([await sync(), pending().length]).toEqual([true, 2]);
});

test('an item is due inside its lead window, and expired only after its last day', () => {
  const stateIn = (days) => standingOf({ expiresOn: shiftDay(TODAY, days), leadDays: 10 }, TODAY);
  const states = [11, 10, 0, -1].map((days) => stateIn(days).state);
  expect(states).toEqual(['valid', 'due', 'due', 'expired']);
});

test('the agenda groups by date', () => {
  const items = [31, -1, 30, 0].map((n) =>
    itemWith({ name: `${n}`, expiresOn: shiftDay(TODAY, n) }),
  );
  const rows = agendaOf([...items, itemWith()].map(summarise), TODAY);
  expect(rows.map((row) => row.name ?? row).join(' ')).toBe('expired -1 soon 0 30 later 31');
});
