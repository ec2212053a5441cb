import { settle } from '@tuckbox/core/faults';
import { passphraseOf, slipIn } from '@tuckbox/core/transfer/code';
import { collect, isComplete, payloadOf } from '@tuckbox/core/transfer/receive';
import { estimateSeconds, prepareTransfer } from '@tuckbox/core/transfer/send';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { imported, noPause } from '../support/backup';
import { addItem, noise } from '../support/items';
import { cheapCrypto, contentsOf, must, openPhone } from '../support/phone';

const sender = await openPhone();
await addItem(sender.vault, {}, [{ side: 'back', bytes: noise(7000) }]);
const outgoing = await prepareTransfer(cheapCrypto, sender.vault, noPause);
const other = await prepareTransfer(cheapCrypto, sender.vault, noPause);
const frames = Array.from({ length: outgoing.frameCount }, (_, index) => outgoing.frame(index));

async function receive(scans, typed) {
  const incoming = scans.reduce(collect, null);
  expect(isComplete(incoming)).toBe(true);
  const { vault } = await openPhone();
  const result = await imported(vault, payloadOf(incoming), { passphrase: passphraseOf(typed) });
  return { result, contents: await contentsOf(vault) };
}

test('frames arrive in any order, among repeats, junk and another session', async () => {
  const all = [...frames, ...frames, other.frame(0), other.frame(3), 'https://a.example', '{}'];
  const orders = fc.shuffledSubarray(all, { minLength: all.length });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...frames), orders, async (first, rest) => {
      const { contents } = await receive([first, ...rest], outgoing.code.join(' '));
      expect(contents).toEqual(await contentsOf(sender.vault));
    }),
    { numRuns: 15 },
  );
});

test.each([' ', '-', ',  ', '\n', ''])('the code may be typed in capitals with %j', async (gap) => {
  const { result } = await receive(frames, ` ${outgoing.code.join(gap).toUpperCase()} `);
  expect(must(result).added).toBe(1);
});

test('a wrong code imports nothing', async () => {
  const { result, contents } = await receive(frames, other.code.join(' '));
  expect([result.fault, contents]).toEqual(['backup-unreadable', []]);
});

test('a slip in the code is named', () => {
  expect(slipIn('apple river stone')).toEqual({ kind: 'count', count: 3 });
  expect(slipIn('apple rivver stone zoo zoo zoo')).toEqual({ kind: 'spelling', place: 2 });
  expect(slipIn('apple river stone zoo zoo zoo')).toEqual({ kind: 'other' });
});

test('random and mutated frames never break the receiver', () => {
  const frame = JSON.parse(frames[1]);
  const mutated = fc
    .tuple(fc.constantFrom(...Object.keys(frame)), fc.oneof(fc.jsonValue(), fc.integer()))
    .map(([field, value]) => JSON.stringify({ ...frame, [field]: value }));
  const cut = fc.nat(frames[1].length - 1).map((length) => frames[1].slice(0, length));
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.string(), fc.json(), mutated, cut)), (scans) => {
      const { parts = [], received = 0 } = scans.reduce(collect, null) ?? {};
      expect(parts.length).toBeLessThanOrEqual(3000);
      expect(parts.filter(Boolean)).toHaveLength(received);
    }),
    { numRuns: 500 },
  );
});

test('more than 3 MB is refused', async () => {
  const { vault } = await openPhone();
  await addItem(vault, {}, [{ side: 'front', bytes: noise(3_000_000) }]);
  const prepared = await settle(() => prepareTransfer(cheapCrypto, vault, noPause));
  expect(prepared).toMatchObject({ fault: 'limit-transfer' });
});

test('the estimate is three passes, at no more than ten frames a second', () => {
  expect([estimateSeconds(100, 230), estimateSeconds(100, 5)]).toEqual([69, 30]);
});
