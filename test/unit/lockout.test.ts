import { expect, test, vi } from 'vitest';

import { DECOY_PIN, MAIN_PIN, NEW_PIN, WRONG_PIN } from '../../dev/secrets';
import { must, openPhone } from '../support/phone';

const waitOf = async (phone) => must(await phone.keyring.currentLockout()).wait;

test('five wrong PINs cost 30 s, and each further one doubles it, up to an hour', async () => {
  const phone = await openPhone();
  const seconds = [];
  for (let attempt = 0; attempt < 13; attempt += 1) {
    expect(await phone.keyring.tryPin(WRONG_PIN)).toMatchObject({ fault: 'wrong-pin' });
    seconds.push((await waitOf(phone)) / 1000);
    phone.wait(await waitOf(phone));
  }
  expect(seconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 960, 1920, 3600, 3600]);
});

test('tries made all at once are still counted one by one', async () => {
  const phone = await openPhone();
  const pins = [...Array(7).fill(WRONG_PIN), MAIN_PIN];
  const results = await Promise.all(pins.map((pin) => phone.keyring.tryPin(pin)));
  expect(results.map(({ fault }) => fault)).toEqual([
    ...Array(5).fill('wrong-pin'),
    ...Array(3).fill('locked-out'),
  ]);
});

test('no PIN is tried when the attempt cannot be stored', async () => {
  const phone = await openPhone();
  const derive = vi.spyOn(phone.ports.crypto, 'pbkdf2');
  phone.ports.keystore.write = () => Promise.reject(new Error('No space left on device'));
  expect(await phone.keyring.tryPin(MAIN_PIN)).toMatchObject({ fault: 'disk-full' });
  expect(derive).not.toHaveBeenCalled();
});

test('the decoy cannot reach what belongs to the real vault', async () => {
  const { keyring, access, handset } = await openPhone();
  must(await keyring.setDecoyPin(access, DECOY_PIN));
  const decoy = must(await keyring.tryPin(DECOY_PIN));
  const before = handset.getState();
  const results = await Promise.all([
    keyring.setDecoyPin(decoy, NEW_PIN),
    keyring.clearDecoy(decoy),
    keyring.turnOnBiometrics(decoy, ''),
    keyring.turnOffBiometrics(decoy),
    keyring.beginErasing(decoy),
  ]);
  expect(results.filter(({ ok }) => ok)).toEqual([]);
  expect(handset.getState()).toBe(before);
});

test('an install with a decoy stores and computes the same as one without', async () => {
  async function footprint(phone) {
    const derive = vi.spyOn(phone.ports.crypto, 'pbkdf2');
    const derivations = [];
    for (const pin of [MAIN_PIN, WRONG_PIN, DECOY_PIN]) {
      derive.mockClear();
      await phone.keyring.tryPin(pin);
      derivations.push(derive.mock.calls.map(([, , iterations]) => iterations));
    }
    const { databases } = phone.ports;
    const entries = Object.entries(phone.handset.getState().keychain);
    return {
      derivations,
      entries: entries.map(([name, value]) => [name, value.length]),
      files: (await databases.list()).map((name) => [name.length, databases.readFile(name).length]),
    };
  }
  const [plain, withDecoy] = [await openPhone(), await openPhone()];
  must(await withDecoy.keyring.setDecoyPin(withDecoy.access, DECOY_PIN));
  const expected = await footprint(plain);
  expect(expected.derivations).toEqual([[100_000], [100_000], [100_000]]);
  expect(await footprint(withDecoy)).toEqual(expected);
});
