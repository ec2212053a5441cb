import { expect, test } from 'vitest';

import { DECOY_PIN, MAIN_PIN, NEW_PIN } from '../../dev/secrets';
import { addItem } from '../support/items';
import { must, namesIn, newPhone, openPhone, recordOf } from '../support/phone';

async function usedPhone() {
  const phone = await openPhone();
  await addItem(phone.vault, { name: 'Real' });
  must(await phone.keyring.turnOnBiometrics(phone.access, ''));
  must(await phone.keyring.setDecoyPin(phone.access, DECOY_PIN));
  await phone.ports.notifier.schedule({ id: `${phone.vault.tag}.1`, at: 1, text: '' });
  const decoy = await phone.unlock(DECOY_PIN);
  await addItem(decoy.vault, { name: 'Harmless' });
  await Promise.all([phone.vault.close(), decoy.vault.close()]);
  return phone;
}

const writeRecord = (phone, change) =>
  phone.ports.keystore.write('tuckbox.keys', JSON.stringify({ ...recordOf(phone), ...change }));

async function expectFresh(phone) {
  expect(must(await phone.keyring.launch())).toBe('fresh');
  const { keychain, biometricSecret, pending } = phone.handset.getState();
  const files = await phone.ports.databases.list();
  expect([keychain, biometricSecret, pending, files]).toEqual([{}, null, [], []]);
}

test('no record and no files is a first run', async () => {
  await expectFresh(await newPhone());
});

test.each(['creating', 'erasing'])(
  'a record that is %s is cleared with all else',
  async (state) => {
    const phone = await usedPhone();
    await writeRecord(phone, { state });
    await expectFresh(phone);
  },
);

test('a keychain that outlived the app is cleared', async () => {
  const phone = await usedPhone();
  for (const file of await phone.ports.databases.list()) await phone.ports.databases.remove(file);
  await expectFresh(phone);
});

test('a missing vault can start afresh alone, and the other keeps its items', async () => {
  const phone = await usedPhone();
  await phone.ports.databases.remove(recordOf(phone).real.file);
  expect(must(await phone.keyring.launch())).toBe('ready');
  expect(await phone.keyring.openVault(phone.access)).toMatchObject({ fault: 'vault-missing' });
  expect(await phone.ports.databases.list()).toHaveLength(1);

  must(await phone.keyring.startAfresh(phone.access));
  expect(await namesIn((await phone.unlock(MAIN_PIN)).vault)).toEqual([]);
  must(await phone.keyring.setDecoyPin(phone.access, NEW_PIN));
  expect(await namesIn((await phone.unlock(NEW_PIN)).vault)).toEqual(['Harmless']);
});

test.each([{}, { 'tuckbox.keys': '{"version":1,"sta' }])(
  'files without a usable record stay until the owner erases them',
  async (keychain) => {
    const phone = await usedPhone();
    phone.handset.setState({ keychain });
    expect(must(await phone.keyring.launch())).toBe('keys-lost');
    expect(await phone.keyring.setUp(NEW_PIN)).toMatchObject({ ok: false });
    expect(await phone.ports.databases.list()).toHaveLength(2);
    must(await phone.keyring.eraseUnopenable());
    await expectFresh(phone);
  },
);

test('neither first run nor that erase can touch a working vault', async () => {
  const phone = await usedPhone();
  expect(await phone.keyring.setUp(NEW_PIN)).toMatchObject({ ok: false });
  await phone.keyring.eraseUnopenable();
  expect(await namesIn((await phone.unlock()).vault)).toEqual(['Real']);
});

test('a keychain or folder that cannot be read changes nothing, and a retry works', async () => {
  const phone = await usedPhone();
  phone.handset.setState({ keychainDown: true });
  expect(await phone.keyring.launch()).toMatchObject({ fault: 'keychain' });
  phone.handset.setState({ keychainDown: false });

  const { list } = phone.ports.databases;
  phone.ports.databases.list = () => Promise.reject(new Error('EACCES'));
  expect(await phone.keyring.launch()).toMatchObject({ fault: 'storage' });
  phone.ports.databases.list = list;

  expect(must(await phone.keyring.launch())).toBe('ready');
  expect(await namesIn((await phone.unlock()).vault)).toEqual(['Real']);
});

test('a record from a newer version is left alone', async () => {
  const phone = await usedPhone();
  await writeRecord(phone, { version: 2 });
  expect(await phone.keyring.launch()).toMatchObject({ fault: 'newer-version' });
  await phone.keyring.eraseUnopenable();
  expect(await phone.ports.databases.list()).toHaveLength(2);
});
