/** What version 1 stored. The fixtures never change: later code has to open them as they are. */
import { createDecipheriv, createHash, pbkdf2Sync } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { inflateRawSync } from 'node:zlib';

import { summarise } from '@tuckbox/core/items/summary';
import { listDrafts, loadDraft } from '@tuckbox/core/storage/drafts';
import { listItems } from '@tuckbox/core/storage/items';
import { loadSettings } from '@tuckbox/core/storage/settings';
import { expect, test } from 'vitest';

import { DECOY_PIN, PASSPHRASE } from '../../dev/secrets';
import { webCrypto } from '../../dev/standins/crypto';
import expected from '../fixtures/v1/contents.json';
import keychain from '../fixtures/v1/keychain.json';
import { imported } from '../support/backup';
import { contentsOf, must, newPhone, openPhone } from '../support/phone';

const folder = join(import.meta.dirname, '../fixtures/v1');
const backup = readFileSync(join(folder, 'backup.vaultbak'));
const digest = (bytes) => createHash('sha256').update(bytes, 'base64').digest('hex');

async function digestsOf(vault) {
  return (await contentsOf(vault)).map(({ item, photos }) => ({
    item,
    photos: Object.fromEntries(photos.map(({ side, bytes }) => [side, digest(bytes)])),
  }));
}

test('a version 1 key record and both its vaults open whole', async () => {
  const phone = await newPhone(webCrypto);
  phone.handset.setState({ keychain });
  for (const file of readdirSync(folder).filter((name) => name.endsWith('.db'))) {
    phone.ports.databases.writeFile(file, readFileSync(join(folder, file)));
  }
  expect(must(await phone.keyring.launch())).toBe('ready');
  expect(must(await phone.keyring.currentLockout()).failedAttempts).toBe(1);

  const { vault } = await phone.unlock();
  expect(await digestsOf(vault)).toEqual(expected.real);
  expect(await listItems(vault)).toEqual(expected.real.map(({ item }) => summarise(item)));
  expect(await loadSettings(vault)).toMatchObject({
    autoLockSeconds: 300,
    lastExportOn: '2027-01-07',
  });
  expect(await loadDraft(vault, ...(await listDrafts(vault)))).toMatchObject({
    name: 'Unfinished',
  });
  expect(await digestsOf((await phone.unlock(DECOY_PIN)).vault)).toEqual(expected.decoy);
});

test('a version 1 backup imports whole', async () => {
  const { vault } = await openPhone();
  must(await imported(vault, backup, { crypto: webCrypto }));
  expect(await digestsOf(vault)).toEqual(expected.real);
});

test('that backup decrypts by docs/formats.md alone', () => {
  const header = backup.subarray(0, 30);
  const key = pbkdf2Sync(
    PASSPHRASE.normalize('NFKC'),
    header.subarray(14),
    header.readUInt32BE(10),
    32,
    'sha256',
  );
  const chunks = [];
  for (let at = 30; at < backup.length; at += 65_552) {
    const sealed = backup.subarray(at, at + 65_552);
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(chunks.length, 7);
    nonce[11] = Number(at + sealed.length === backup.length);
    const cipher = createDecipheriv('aes-256-gcm', key, nonce)
      .setAAD(header)
      .setAuthTag(sealed.subarray(-16));
    chunks.push(Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()]));
  }

  const contents = [];
  for (let rest = Buffer.concat(chunks); rest.length > 0;) {
    const body = rest.subarray(5, 5 + rest.readUInt32BE(1));
    if (rest[0] === 0) {
      contents.push(...JSON.parse(inflateRawSync(body)).map((item) => ({ item, photos: {} })));
    } else {
      const { photos } = contents.find(({ item }) => item.id === body.toString('ascii', 0, 36));
      photos[rest[0] === 1 ? 'front' : 'back'] = digest(body.subarray(36));
    }
    rest = rest.subarray(5 + body.length);
  }
  expect(chunks).toHaveLength(2);
  expect(new Set(contents)).toEqual(new Set(expected.real));
});
