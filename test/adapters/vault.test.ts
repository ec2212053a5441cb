/** Core's keyring over the real adapters, over doubles of their native modules. */
import { getRandomValues, pbkdf2 } from 'node:crypto';

import { pbkdf2 as noblePbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { createKeyring } from '@tuckbox/core/keys/keyring';
import { phoneBiometrics } from '@tuckbox/mobile/src/device/biometrics';
import { phoneClock } from '@tuckbox/mobile/src/device/clock';
import { phoneCrypto } from '@tuckbox/mobile/src/device/crypto';
import { phoneDatabases } from '@tuckbox/mobile/src/device/databases';
import { phoneKeystore } from '@tuckbox/mobile/src/device/keystore';
import { describe, expect, test } from 'vitest';

import { MAIN_PIN, WRONG_PIN } from '../../dev/secrets';
import { addItem, noise } from '../support/items';
import { must, namesIn } from '../support/phone';
import { secureStoreDouble, storageDouble } from './doubles';

const crypto = phoneCrypto({ getRandomValues }, pbkdf2);

async function setUpOn(os) {
  const { files, sqlite, fileSystem } = await storageDouble();
  const { phone, store, hardware } = secureStoreDouble(os, fileSystem.Paths);
  const ports = {
    keystore: phoneKeystore(store, fileSystem, os),
    biometrics: phoneBiometrics(store, hardware, os),
    databases: phoneDatabases(sqlite, fileSystem),
    clock: phoneClock({ getUptimeAsync: async () => 1234.5678 }),
    notifier: { pendingIds: async () => [] },
    crypto,
  };
  const keyring = createKeyring(ports);
  return {
    phone,
    files,
    fileSystem,
    ports,
    keyring,
    access: must(await keyring.setUp(MAIN_PIN)),
  };
}

test('native PBKDF2 gives the same bytes as noble', async () => {
  expect(await crypto.pbkdf2(noise(6), noise(16, 1), 1000)).toEqual(
    noblePbkdf2(sha256, noise(6), noise(16, 1), { c: 1000, dkLen: 32 }),
  );
});

test('Android never writes a key or an attempt that a full disk would lose', async () => {
  const { keyring, fileSystem, phone } = await setUpOn('android');
  fileSystem.Paths.availableDiskSpace = 0;
  expect(await keyring.tryPin(WRONG_PIN)).toMatchObject({ fault: 'disk-full' });
  expect([...phone.entries.values()].filter(({ lost }) => lost)).toEqual([]);
});

test('a listing that silently fails on Android does not pass for a reinstall', async () => {
  const { keyring, fileSystem } = await setUpOn('android');
  fileSystem.Directory.prototype.list = () => [];
  expect(await keyring.launch()).toMatchObject({ fault: 'storage' });
  expect(await keyring.tryPin(MAIN_PIN)).toMatchObject({ ok: true });
});

describe.each(['ios', 'android'])('%s', (os) => {
  test('a vault opens with its key, and with no other while it is open', async () => {
    const { keyring, access } = await setUpOn(os);
    await addItem(must(await keyring.openVault(access)), { name: 'Kept' });
    expect(await keyring.openVault({ ...access, key: noise(32) })).toMatchObject({ ok: false });
    const again = must(await keyring.openVault(must(await keyring.tryPin(MAIN_PIN))));
    expect(await namesIn(again)).toEqual(['Kept']);
  });

  test('a wrong PIN counts, whatever fraction the uptime has', async () => {
    const { keyring } = await setUpOn(os);
    await keyring.tryPin(WRONG_PIN);
    expect(must(await keyring.currentLockout()).failedAttempts).toBe(1);
  });

  test('all three entries stay on this device, and erasing takes them and any journal', async () => {
    const { keyring, access, phone, files, ports } = await setUpOn(os);
    must(await keyring.turnOnBiometrics(access, 'Unlock'));
    const classes = [...phone.entries.values()].map((entry) => entry.keychainAccessible);
    expect(classes).toEqual(Array(3).fill('this device only'));

    files.set(`documents/SQLite/${(await ports.databases.list())[0]}-journal`, null);
    must(await keyring.launch());
    expect(await ports.databases.list()).toHaveLength(3);
    must(await keyring.beginErasing(access));
    must(await keyring.launch());
    expect([phone.entries.size, await ports.databases.list()]).toEqual([0, []]);
  });

  test('turning biometrics on, again too, and unlocking each prompt exactly once', async () => {
    const { keyring, access, phone } = await setUpOn(os);
    must(await keyring.turnOnBiometrics(access, 'Unlock'));
    must(await keyring.turnOnBiometrics(access, 'Unlock'));
    expect(must(await keyring.tryBiometrics('Unlock'))).toEqual(access);
    expect(phone.prompts).toBe(3);
  });

  test.each([
    ['cancel', 'biometrics-cancelled'],
    ['fail', 'biometrics-failed'],
  ])('a %s is told apart', async (answer, fault) => {
    const { keyring, access, phone } = await setUpOn(os);
    must(await keyring.turnOnBiometrics(access, 'Unlock'));
    phone.answer = answer;
    expect(await keyring.tryBiometrics('Unlock')).toMatchObject({ fault });
    expect(await keyring.turnOnBiometrics(access, 'Unlock')).toMatchObject({ fault });
  });

  test('a new face or finger turns biometrics off, and a weak sensor is not offered', async () => {
    const { keyring, access, phone, ports } = await setUpOn(os);
    must(await keyring.turnOnBiometrics(access, 'Unlock'));
    phone.enrolment += 1;
    expect(await keyring.tryBiometrics('Unlock')).toMatchObject({ fault: 'biometrics-changed' });
    expect(must(await keyring.biometricsOn())).toBe(false);
    phone.level = 2;
    expect(await ports.biometrics.sensor()).toBe('not-enrolled');
  });
});
