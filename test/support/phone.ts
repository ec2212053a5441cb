import { createKeyring } from '@tuckbox/core/keys/keyring';
import { listItems, loadItem, loadPhotos } from '@tuckbox/core/storage/items';
import { createStore } from 'zustand/vanilla';

import { MAIN_PIN } from '../../dev/secrets';
import { standInBiometrics } from '../../dev/standins/biometrics';
import { webCrypto } from '../../dev/standins/crypto';
import { NEW_HANDSET } from '../../dev/standins/handset';
import { standInKeystore } from '../../dev/standins/keystore';
import { standInNotifier } from '../../dev/standins/notifier';
import { createFolder } from '../../dev/standins/sqlcipher';

export const cheapCrypto = {
  ...webCrypto,
  pbkdf2: (secret, salt) => webCrypto.pbkdf2(secret, salt, 1),
};

/** The value of a result that must be a success. */
export function must(result) {
  if (!result.ok) throw new Error(`Expected success, got ${result.fault}`);
  return result.value;
}

/** A phone with real SQLCipher, clocks that a test moves, and by default a cheap derivation. */
export async function newPhone(crypto = cheapCrypto) {
  const handset = createStore(() => ({ ...NEW_HANDSET, notifications: 'granted' }));
  const time = { wall: new Date(2027, 0, 7, 12).getTime(), uptime: 500_000 };
  const prompt = async () => undefined;
  const ports = {
    keystore: standInKeystore(handset),
    biometrics: standInBiometrics(handset, prompt),
    notifier: standInNotifier(handset, prompt),
    databases: await createFolder(),
    crypto: { ...crypto },
    clock: { now: () => time.wall, monotonic: () => time.uptime, uptime: async () => time.uptime },
  };
  const keyring = createKeyring(ports);
  return {
    ports,
    handset,
    time,
    keyring,
    wait(milliseconds) {
      time.wall += milliseconds;
      time.uptime += milliseconds;
    },
    async unlock(pin = MAIN_PIN) {
      const access = must(await keyring.tryPin(pin));
      return { access, vault: must(await keyring.openVault(access)) };
    },
  };
}

/** A phone after first run, with its real vault open. */
export async function openPhone(crypto = cheapCrypto) {
  const phone = await newPhone(crypto);
  const access = must(await phone.keyring.setUp(MAIN_PIN));
  return { ...phone, access, vault: must(await phone.keyring.openVault(access)) };
}

export function recordOf(phone) {
  return JSON.parse(phone.handset.getState().keychain['tuckbox.keys']);
}

export async function namesIn(vault) {
  return (await listItems(vault)).map(({ name }) => name);
}

/** Every field and photo byte in the vault. */
export async function contentsOf(vault) {
  const contents = [];
  for (const { id } of await listItems(vault)) {
    const photos = (await loadPhotos(vault, id)).map(({ side, bytes }) => ({
      side,
      bytes: Buffer.from(bytes).toString('base64'),
    }));
    contents.push({ item: await loadItem(vault, id), photos });
  }
  return contents;
}
