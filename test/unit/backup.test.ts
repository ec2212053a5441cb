import { deflateRawSync } from 'node:zlib';

import { chunkWriter, newEnvelope } from '@tuckbox/core/backup/envelope';
import { Fault } from '@tuckbox/core/faults';
import { saveItem } from '@tuckbox/core/storage/items';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PASSPHRASE, WRONG_PASSPHRASE } from '../../dev/secrets';
import { exported, imported, noPause, sourceOf } from '../support/backup';
import { addItem, anyContents, itemWith, noise } from '../support/items';
import { cheapCrypto, contentsOf, must, namesIn, openPhone } from '../support/phone';

async function vaultWith(contents = []) {
  const { vault } = await openPhone();
  for (const { item, photos = [] } of contents) await saveItem(vault, item, photos);
  return vault;
}

test('any vault survives export and import with every field and photo byte', async () => {
  await fc.assert(
    fc.asyncProperty(anyContents, anyContents, async (sent, present) => {
      const [from, to] = [await vaultWith(sent), await vaultWith(present)];
      const counts = must(await imported(to, await exported(from), { mode: 'replace' }));
      expect(counts).toEqual({ added: sent.length, updated: 0, kept: 0 });
      const restored = await contentsOf(to);
      expect(restored).toEqual(await contentsOf(from));
      for (const { item } of sent) expect(restored.map((entry) => entry.item)).toContainEqual(item);
    }),
    { numRuns: 40 },
  );
});

test('merging keeps the newer copy of each item, and merging twice equals merging once', async () => {
  await fc.assert(
    fc.asyncProperty(anyContents, anyContents, async (sent, present) => {
      const [from, to] = [await vaultWith(sent), await vaultWith(present)];
      const winners = new Map();
      for (const entry of [...(await contentsOf(to)), ...(await contentsOf(from))]) {
        const rival = winners.get(entry.item.id)?.item.updatedAt ?? '';
        if (entry.item.updatedAt > rival) winners.set(entry.item.id, entry);
      }
      const file = await exported(from);
      expect(must(await imported(to, file)).added).toBe(winners.size - present.length);
      const once = await contentsOf(to);
      expect(new Map(once.map((entry) => [entry.item.id, entry]))).toEqual(winners);
      expect(must(await imported(to, file))).toEqual({ added: 0, updated: 0, kept: sent.length });
      expect(await contentsOf(to)).toEqual(once);
    }),
    { numRuns: 40 },
  );
});

test.each([100, 201])('%i items cross record boundaries whole', async (length) => {
  const from = await vaultWith(Array.from({ length }, () => ({ item: itemWith() })));
  expect(must(await imported(await vaultWith(), await exported(from))).added).toBe(length);
});

test('a passphrase opens the file however it was typed or pasted', async () => {
  const file = await exported(await vaultWith(), { passphrase: 'crème brûlée'.normalize('NFC') });
  const passphrase = ' crème brûlée\n'.normalize('NFD');
  expect(await imported(await vaultWith(), file, { passphrase })).toMatchObject({ ok: true });
});

describe('bad input leaves the vault unchanged', async () => {
  const donor = await vaultWith();
  await addItem(donor, {}, [{ side: 'front', bytes: noise(200_000) }]);
  const good = await exported(donor);
  const vault = await vaultWith([{ item: itemWith({ name: 'Mine' }) }]);

  async function faultOf(file, options = {}) {
    const { fault } = await imported(vault, file, { mode: 'replace', ...options });
    expect(await namesIn(vault)).toEqual(['Mine']);
    return fault;
  }

  const chunk = (index) => good.subarray(30 + index * 65_552, 30 + (index + 1) * 65_552);
  const withChunks = (...order) => Buffer.concat([good.subarray(0, 30), ...order.map(chunk)]);
  const patched = (at, ...bytes) => good.map((byte, index) => bytes[index - at] ?? byte);

  /** A rightly encrypted file around any plaintext. */
  async function sealed(...records) {
    const parts = [];
    const envelope = await newEnvelope(cheapCrypto, PASSPHRASE);
    const writer = chunkWriter(envelope, { write: (bytes) => parts.push(bytes) }, noPause);
    await writer.write(Buffer.concat(records));
    await writer.end();
    return Buffer.concat(parts);
  }
  function record(type, body, length = body.length) {
    const head = Buffer.alloc(5, type);
    head.writeUInt32BE(length, 1);
    return Buffer.concat([head, body]);
  }
  const items = (...list) => record(0, deflateRawSync(JSON.stringify(list)));
  const item = itemWith();

  test.each([
    ['an empty file', 'not-a-backup', () => new Uint8Array()],
    ['a PDF', 'not-a-backup', () => Buffer.from('%PDF-1.7 '.repeat(20))],
    ['a newer version', 'backup-newer', () => patched(9, 2)],
    ['a header alone', 'backup-unreadable', () => withChunks()],
    ['a cut inside a chunk', 'backup-unreadable', () => good.subarray(0, -1)],
    ['a cut between chunks', 'backup-unreadable', () => withChunks(0, 1, 2)],
    ['reordered chunks', 'backup-unreadable', () => withChunks(0, 2, 1, 3)],
    ['added bytes', 'backup-unreadable', () => Buffer.concat([good, Buffer.from('\r\n')])],
    ['an altered header', 'backup-unreadable', () => patched(13, 1)],
    ['endless iterations', 'limit-iterations', () => patched(10, 255)],
    ['a huge file', 'limit-file', () => ({ ...sourceOf(good), size: 5e9 })],
    ['a deflate bomb', 'limit-text', () => sealed(record(0, deflateRawSync(Buffer.alloc(5e7))))],
    ['a huge photo', 'limit-photo', () => sealed(items(item), record(1, noise(50), 9e6))],
    ['an invalid item', 'backup-unreadable', () => sealed(items({ ...item, name: '' }))],
    ['a repeated item', 'backup-unreadable', () => sealed(items(item), items(item))],
    ["nobody's photo", 'backup-unreadable', () => sealed(items(item), record(1, noise(50)))],
  ])('%s: %s', async (_, fault, make) => {
    expect(await faultOf(await make())).toBe(fault);
  });

  test('a wrong passphrase', async () => {
    expect(await faultOf(good, { passphrase: WRONG_PASSPHRASE })).toBe('backup-unreadable');
  });

  test('a cancel, even at the last moment', async () => {
    const pace = (done) => (done === 1 ? Promise.reject(new Fault('cancelled')) : noPause());
    expect(await faultOf(good, { pace })).toBe('cancelled');
  });

  test('a merge that would pass 50,000 items', async () => {
    const crowded = await vaultWith();
    await crowded.write((sql) =>
      sql.exec(`WITH n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 50000)
                INSERT INTO items SELECT i, '', '' FROM n`),
    );
    expect(await imported(crowded, good)).toMatchObject({ fault: 'limit-items' });
    expect(await namesIn(crowded)).toEqual([]);
  });

  test('any changed byte', async () => {
    const places = fc.oneof(fc.nat(40), fc.nat(good.length - 1));
    await fc.assert(
      fc.asyncProperty(places, fc.integer({ min: 1, max: 255 }), async (at, flip) => {
        expect(await faultOf(patched(at, good[at] ^ flip))).toMatch(/backup|limit/);
      }),
    );
  });

  test('any junk inside the encryption', async () => {
    const valid = items(item);
    const junk = fc.oneof(
      fc.uint8Array(),
      fc.tuple(fc.nat(3), fc.uint8Array({ size: 'medium' })).map((parts) => record(...parts)),
      fc.nat(valid.length - 1).map((at) => valid.map((byte, n) => (n === at ? ~byte : byte))),
    );
    await fc.assert(
      fc.asyncProperty(junk, async (bytes) => {
        expect(await faultOf(await sealed(bytes, Buffer.of(9)))).toMatch(/unreadable|limit/);
      }),
      { numRuns: 300 },
    );
  });
});
