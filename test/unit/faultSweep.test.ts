/** Fails each storage and keychain step of an operation in turn, relaunches, and looks at what is left. */
import { settle } from '@tuckbox/core/faults';
import { createKeyring } from '@tuckbox/core/keys/keyring';
import { deleteItem, saveItem } from '@tuckbox/core/storage/items';
import { describe, expect, test } from 'vitest';

import { DECOY_PIN, MAIN_PIN, NEW_PIN } from '../../dev/secrets';
import { exported, imported } from '../support/backup';
import { itemWith, noise } from '../support/items';
import { contentsOf, must, newPhone, openPhone } from '../support/phone';

const photo = (seed) => [{ side: 'front', bytes: noise(9000, seed) }];
const [first, second, harmless] = ['First', 'Second', 'Harmless'].map((name) => itemWith({ name }));
const edited = { ...first, name: 'Edited', updatedAt: '2027-02-01T00:00:00.000Z' };

const template = await openPhone();
await saveItem(template.vault, first, photo(1));
must(await template.keyring.setDecoyPin(template.access, DECOY_PIN));
await saveItem((await template.unlock(DECOY_PIN)).vault, harmless, []);

const donor = await openPhone();
await saveItem(donor.vault, edited, photo(2));
await saveItem(donor.vault, second, photo(3));
const backup = await exported(donor.vault);

async function usedPhone() {
  const phone = await newPhone();
  phone.handset.setState(template.handset.getState());
  for (const file of await template.ports.databases.list()) {
    phone.ports.databases.writeFile(file, template.ports.databases.readFile(file));
  }
  return phone;
}

/** `error`: one step fails. `late error`: it takes effect, then fails. `crash`: no later step runs. */
function sabotage({ keystore, biometrics, databases, ...rest }, mode) {
  const plan = { steps: 0, failAt: Infinity, opened: new Set() };
  const faulty = (port) =>
    new Proxy(port, {
      get: (target, name) =>
        target[name] &&
        (async (...args) => {
          const step = plan.steps++;
          const fails = mode === 'crash' ? step >= plan.failAt : step === plan.failAt;
          const result = fails && mode !== 'late error' ? null : await target[name](...args);
          if (fails) throw new Error('Injected fault');
          return result;
        }),
    });
  async function open(name) {
    const database = await databases.open(name);
    plan.opened.add(database);
    return faulty({ ...database, close: () => plan.opened.delete(database) && database.close() });
  }
  const ports = {
    ...rest,
    keystore: faulty(keystore),
    biometrics: faulty(biometrics),
    databases: faulty({ ...databases, open }),
  };
  return { plan, keyring: createKeyring(ports) };
}

/** What each PIN opens after a relaunch, and what the decoy would hold if it were given a PIN. */
async function observe(phone) {
  const installation = must(await phone.keyring.launch());
  const state = {
    installation,
    files: (await phone.ports.databases.list()).length,
    entries: Object.keys(phone.handset.getState().keychain).sort(),
  };
  let owner;
  for (const pin of installation === 'ready' ? [MAIN_PIN, DECOY_PIN, NEW_PIN] : []) {
    phone.wait(3_600_000);
    const { ok, value: access } = await phone.keyring.tryPin(pin);
    if (!ok) continue;
    if (access.vaultId === 'real') owner = access;
    state[pin] = [access.vaultId, await contentsOf(must(await phone.keyring.openVault(access)))];
  }
  if (!owner) return state;
  must(await phone.keyring.setDecoyPin(owner, DECOY_PIN));
  return { ...state, decoy: await contentsOf((await phone.unlock(DECOY_PIN)).vault) };
}

async function run([pin, operation], mode, failAt) {
  const phone = await (pin ? usedPhone() : newPhone());
  const { plan, keyring } = sabotage(phone.ports, mode);
  const access = pin && must(await keyring.tryPin(pin));
  const vault = pin && must(await keyring.openVault(access));
  Object.assign(plan, { steps: 0, failAt });
  const { ok } = await operation({ keyring, access, vault });
  for (const database of plan.opened) await database.close();
  return { ok, steps: plan.steps, state: await observe(phone) };
}

const OPERATIONS = {
  'first run': [null, ({ keyring }) => keyring.setUp(MAIN_PIN)],
  'saving a new item': [MAIN_PIN, ({ vault }) => settle(() => saveItem(vault, second, photo(4)))],
  'saving an edit': [MAIN_PIN, ({ vault }) => settle(() => saveItem(vault, edited, photo(5)))],
  deleting: [MAIN_PIN, ({ vault }) => settle(() => deleteItem(vault, first.id))],
  'changing the PIN': [MAIN_PIN, ({ keyring, access }) => keyring.changePin(access, NEW_PIN)],
  'changing it in the decoy': [DECOY_PIN, (app) => app.keyring.changePin(app.access, NEW_PIN)],
  'setting the decoy': [MAIN_PIN, ({ keyring, access }) => keyring.setDecoyPin(access, NEW_PIN)],
  'clearing the decoy': [MAIN_PIN, ({ keyring, access }) => keyring.clearDecoy(access)],
  'deleting all in the decoy': [DECOY_PIN, ({ keyring, access }) => keyring.startAfresh(access)],
  'deleting all data': [
    MAIN_PIN,
    async ({ keyring, access }) => {
      const begun = await keyring.beginErasing(access);
      return begun.ok ? keyring.launch() : begun;
    },
  ],
  'merging a backup': [MAIN_PIN, ({ vault }) => imported(vault, backup)],
  'replacing by a backup': [MAIN_PIN, ({ vault }) => imported(vault, backup, { mode: 'replace' })],
};

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  test.each(['error', 'late error', 'crash'])('is all or nothing after any %s', async (mode) => {
    const before = await run([operation[0], () => ({})], mode, Infinity);
    const after = await run(operation, mode, Infinity);
    expect(after.ok).toBe(true);
    expect(after.state).not.toEqual(before.state);
    for (let step = 0; step < after.steps; step += 1) {
      const { ok, state } = await run(operation, mode, step);
      expect(ok ? [after.state] : [before.state, after.state], `step ${step}`).toContainEqual(
        state,
      );
    }
  });
});
