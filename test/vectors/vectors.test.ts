import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { dayOf } from '@tuckbox/core/dates';
import { cardNumberProblem } from '@tuckbox/core/editor/problems';
import { readDigits } from '@tuckbox/core/items/digits';
import { networkOf, passesLuhn } from '@tuckbox/core/items/payment';
import { parseLicence } from '@tuckbox/core/licence/parse';
import { fireTime, reminderDay, standingOf } from '@tuckbox/core/reminders/timing';
import { expect, test } from 'vitest';

import { drawAndRead, STAGE } from '../support/drawing';

const folder = process.env.VECTORS_DIR ?? import.meta.dirname;

function eachCase(name, check) {
  const file = resolve(folder, `${name}.json`);
  if (!existsSync(file)) return;
  for (const vector of JSON.parse(readFileSync(file, 'utf8')).cases) {
    test(`${name}: ${vector.id}`, () => check(vector));
  }
}

eachCase('barcodes', async ({ format, value, gs1 = false, expect: outcome, reads }) => {
  const stage = { ...STAGE, pixelRatio: 3 };
  const { refusal, text } = await drawAndRead({ format, value, gs1 }, stage);
  const failsCheck = refusal === 'check-digit' || refusal === 'digit-count';
  const refused = failsCheck ? 'bad-check-digit' : 'cannot-draw';
  expect(refusal ? refused : 'draws').toBe(outcome);
  if (outcome === 'draws') expect(text).toBe(reads ?? value);
});

eachCase('payment-cards', ({ typed, expect: expected }) => {
  const digits = readDigits(typed);
  const lengthOk = !['card-length', 'required'].includes(cardNumberProblem(typed));
  expect(
    digits === null
      ? null
      : { digits, lengthOk, luhn: passesLuhn(digits), network: networkOf(digits) },
  ).toEqual(expected);
});

eachCase('reminders', ({ zone, now, expiresOn, leadDays, fireAt, daysLeft }) => {
  process.env.TZ = zone;
  const instant = new Date(now).getTime();
  const at = fireTime(reminderDay({ expiresOn, leadDays }), instant);
  expect(at && new Date(at).toISOString()).toBe(fireAt);
  expect(standingOf({ expiresOn, leadDays }, dayOf(instant)).daysLeft).toBe(daysLeft);
});

eachCase('licences', ({ payload, expect: expected, alsoAccept }) => {
  const accepted = alsoAccept ? [expected, { ...expected, ...alsoAccept }] : [expected];
  expect(accepted).toContainEqual(parseLicence(payload));
});
