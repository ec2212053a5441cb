import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { settle } from '@tuckbox/core/faults';
import { connect } from '@tuckbox/core/storage/connection';
import { keepDraft, listDrafts, loadDraft } from '@tuckbox/core/storage/drafts';
import {
  amendItem,
  deleteItem,
  listItems,
  loadItem,
  loadPhotos,
  saveItem,
} from '@tuckbox/core/storage/items';
import { MIGRATIONS } from '@tuckbox/core/storage/migrations';
import { describe, expect, test } from 'vitest';

import { DECOY_PIN, MAIN_PIN } from '../../dev/secrets';
import { webCrypto } from '../../dev/standins/crypto';
import { addItem, CARD, itemWith, noise } from '../support/items';
import { must, namesIn, newPhone, openPhone, recordOf } from '../support/phone';

const targetOf = (phone) => ({ file: recordOf(phone).real.file, key: phone.access.key });
const failure = (fault) => ({ ok: false, fault });

test('no stored byte holds item content, a PIN or a bare key', async () => {
  const phone = await openPhone(webCrypto);
  const photo = { side: 'front', bytes: Buffer.from('JFIF-planted-photo'.repeat(500)) };
  await addItem(phone.vault, { ...CARD, name: 'Zanzibar Quokka' }, [photo]);
  await keepDraft(phone.vault, { itemId: 'a', changes: { notes: 'half-typed secret' } });
  must(await phone.keyring.setDecoyPin(phone.access, DECOY_PIN));
  const decoy = await phone.unlock(DECOY_PIN);
  await addItem(decoy.vault, { name: 'Xylophone Club', memberNumber: '99887766554433' });

  const { databases } = phone.ports;
  const stored = Buffer.concat([
    ...(await databases.list()).map(databases.readFile),
    Buffer.from(JSON.stringify(phone.handset.getState())),
  ]);
  const keys = [phone.access.key, decoy.access.key].map((key) => Buffer.from(key));
  const secrets = [
    ...['Zanzibar', 'zanzibar', '4111111111111111', 'planted-photo', 'half-typed', 'Xylophone'],
    ...['99887766554433', 'SQLite format', MAIN_PIN, DECOY_PIN],
    ...keys.flatMap((key) => [key, key.toString('hex'), key.toString('base64')]),
  ];
  expect(secrets.filter((secret) => stored.includes(secret))).toEqual([]);
});

test('the PBKDF2 port gives the same bytes as noble', async () => {
  const [secret, salt] = [noise(6), noise(16, 1)];
  expect(await webCrypto.pbkdf2(secret, salt, 100_000)).toEqual(
    pbkdf2(sha256, secret, salt, { c: 100_000, dkLen: 32 }),
  );
});

describe('opening', () => {
  test.each([
    ['a wrong key', 'vault-damaged', (bytes) => bytes, noise(32)],
    ['an empty file', 'vault-damaged', () => new Uint8Array()],
    ['a cut file', 'vault-damaged', (bytes) => bytes.slice(0, 1000)],
    ['an overwritten file', 'vault-damaged', (bytes) => noise(bytes.length)],
  ])('%s is refused and left as it was', async (_, fault, damage, key) => {
    const phone = await openPhone();
    await phone.vault.close();
    const { databases } = phone.ports;
    const target = { ...targetOf(phone), ...(key && { key }) };
    const bytes = damage(databases.readFile(target.file));
    databases.writeFile(target.file, bytes);
    expect(await settle(() => connect(databases, target))).toEqual(failure(fault));
    expect(Buffer.compare(databases.readFile(target.file), bytes)).toBe(0);
  });

  test('damage further into the file is reported, never read as fewer items', async () => {
    const phone = await openPhone();
    await addItem(phone.vault);
    await phone.vault.close();
    const { databases } = phone.ports;
    const { file } = targetOf(phone);
    const flip = (byte, at) => (at > 4096 && at % 4096 === 99 ? byte ^ 1 : byte);
    databases.writeFile(file, databases.readFile(file).map(flip));
    const listing = settle(async () => listItems(await connect(databases, targetOf(phone))));
    expect(await listing).toEqual(failure('vault-damaged'));
  });

  test('a build without SQLCipher is refused before anything is written', async () => {
    const phone = await newPhone();
    const { open } = phone.ports.databases;
    phone.ports.databases.open = async (name) => ({ ...(await open(name)), query: async () => [] });
    expect(await phone.keyring.setUp(MAIN_PIN)).toEqual(failure('no-cipher'));
    const [file] = await phone.ports.databases.list();
    expect(phone.ports.databases.readFile(file)).toHaveLength(0);
  });
});

describe('migrations', () => {
  const step = 'ALTER TABLE items ADD COLUMN extra TEXT';

  test('an older vault is brought up to date, and then refused by the older app', async () => {
    const phone = await openPhone();
    await addItem(phone.vault, { name: 'Kept' });
    await phone.vault.close();
    const upgraded = await connect(phone.ports.databases, targetOf(phone), [...MIGRATIONS, step]);
    expect(await namesIn(upgraded)).toEqual(['Kept']);
    await upgraded.close();
    expect(await phone.keyring.openVault(phone.access)).toEqual(failure('newer-version'));
  });

  test('a step that fails undoes the steps before it', async () => {
    const phone = await openPhone();
    await phone.vault.close();
    const upgrade = (...steps) =>
      settle(() => connect(phone.ports.databases, targetOf(phone), [...MIGRATIONS, ...steps]));
    expect(await upgrade(step, 'NOT SQL')).toEqual(failure('storage'));
    expect(await upgrade(step)).toMatchObject({ ok: true });
  });
});

describe('saving', () => {
  test('a full disk is named, keeps the old item, and the save works once there is room', async () => {
    const { vault } = await openPhone();
    const item = await addItem(vault, { name: 'Old' });
    const save = () =>
      settle(() =>
        saveItem(vault, { ...item, name: 'New' }, [{ side: 'back', bytes: noise(200_000) }]),
      );
    await vault.read((sql) => sql.query('PRAGMA max_page_count = 20'));
    expect(await save()).toEqual(failure('disk-full'));
    expect(await namesIn(vault)).toEqual(['Old']);
    await vault.read((sql) => sql.query('PRAGMA max_page_count = 1000'));
    expect(await save()).toMatchObject({ ok: true });
  });

  test('overlapping saves all land, and closing waits for them', async () => {
    const phone = await openPhone();
    const saves = ['A', 'B', '', 'C'].map((name) => settle(() => addItem(phone.vault, { name })));
    await phone.vault.close();
    expect((await Promise.all(saves)).map(({ ok }) => ok)).toEqual([true, true, false, true]);
    expect(await settle(() => addItem(phone.vault))).toEqual(failure('cancelled'));
    expect(await namesIn((await phone.unlock()).vault)).toEqual(['A', 'B', 'C']);
  });

  test('text stays text', async () => {
    const { vault } = await openPhone();
    const name = `'); DROP TABLE items; --"},{`;
    const item = await addItem(vault, { name, barcodeValue: 'a\u0000b ', barcodeExact: true });
    expect(await namesIn(vault)).toEqual([name]);
    expect((await loadItem(vault, item.id)).barcode.value).toBe('a\u0000b ');
  });

  test('lists hold no card number or CVV', async () => {
    const { vault } = await openPhone();
    await saveItem(vault, { ...itemWith(CARD), id: '00000000-0000-4000-8000-000000000000' }, []);
    const [summary] = await listItems(vault);
    expect(summary.lastFour).toBe('1111');
    expect(JSON.stringify(summary)).not.toMatch(/11111|4111|737/);
  });

  test('a small change keeps photos and the draft; deleting takes both', async () => {
    const { vault } = await openPhone();
    const { id } = await addItem(vault, {}, [{ side: 'front', bytes: noise(10) }]);
    const changes = { notes: 'unfinished' };
    await keepDraft(vault, { itemId: id, changes });
    await amendItem(vault, id, (item) => ({ ...item, favorite: true }));
    expect(await loadPhotos(vault, id)).toHaveLength(1);
    expect(await loadDraft(vault, id)).toEqual(changes);
    await deleteItem(vault, id);
    const rest = [await listItems(vault), await loadPhotos(vault, id), await listDrafts(vault)];
    expect(rest).toEqual([[], [], []]);
  });
});
