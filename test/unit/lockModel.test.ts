/** Random lives of one phone, held against a reference model that knows nothing of keys or files. */
import { createKeyring } from '@tuckbox/core/keys/keyring';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DECOY_PIN, MAIN_PIN, NEW_PIN, WRONG_PIN } from '../../dev/secrets';
import { addItem } from '../support/items';
import { cheapCrypto, must, namesIn, newPhone, recordOf } from '../support/phone';

const HOUR = 3_600_000;
const seen = new Set();

const newModel = () => ({
  pins: { real: MAIN_PIN, decoy: null },
  items: { real: [], decoy: [] },
  biometrics: false,
  failures: 0,
  wait: 0,
  open: null,
});

function countFailure(model) {
  model.failures += 1;
  if (model.failures >= 5) model.wait = Math.min(30_000 * 2 ** (model.failures - 5), HOUR);
}

async function lock(model, app) {
  await app.vault?.close();
  model.open = app.access = app.vault = null;
}

async function enter(model, app, access) {
  await lock(model, app);
  Object.assign(app, { access, vault: must(await app.keyring.openVault(access)) });
  model.open = access.vaultId;
  expect(await namesIn(app.vault)).toEqual(model.items[model.open]);
}

/** During a lockout the call must be refused with no PIN derived. Returns whether it was. */
async function refused(model, app, call) {
  if (model.wait === 0) return false;
  const { derivations } = app;
  expect(await call()).toMatchObject({ fault: 'locked-out' });
  expect(app.derivations).toBe(derivations);
  seen.add('refusal');
  return true;
}

/** On Lock this unlocks; inside a vault it re-authenticates. */
async function typePin(model, app, pin) {
  const call = () => app.keyring.tryPin(pin, model.open ?? undefined);
  if (await refused(model, app, call)) return;
  const owner = (model.open ? [model.open] : ['real', 'decoy']).find(
    (id) => model.pins[id] === pin,
  );
  const result = await call();
  expect(result.value?.vaultId ?? result.fault).toBe(owner ?? 'wrong-pin');
  if (!owner) return countFailure(model);
  if (owner === 'real') model.failures = 0;
  await enter(model, app, result.value);
}

const unlockAs = (id) => async (model, app) => {
  await lock(model, app);
  await typePin(model, app, model.pins[id] ?? DECOY_PIN);
};

async function assign(model, id, pin, call) {
  const taken = model.pins[id === 'real' ? 'decoy' : 'real'] === pin;
  expect((await call()).fault).toBe(taken ? 'pin-taken' : undefined);
  if (!taken) model.pins[id] = pin;
}

const STEPS = {
  lock,
  mainPin: unlockAs('real'),
  decoyPin: unlockAs('decoy'),
  anyPin: (model, app, { pin }) => typePin(model, app, pin),
  async wrongPins(model, app, { count }) {
    for (let n = 0; n < count; n += 1) await typePin(model, app, WRONG_PIN);
  },
  async killedWhileChecking(model, app, { pin }) {
    app.dying = true;
    await app.keyring.tryPin(pin);
    app.dying = false;
    if (model.wait === 0) countFailure(model);
    await STEPS.restart(model, app);
  },
  async biometrics(model, app) {
    const call = () => app.keyring.tryBiometrics('');
    if (!model.biometrics) return expect((await call()).ok).toBe(false);
    if (await refused(model, app, call)) return;
    model.failures = 0;
    await enter(model, app, must(await call()));
    expect(model.open).toBe('real');
    seen.add('biometric unlock');
  },
  async toggleBiometrics(model, { keyring, access }) {
    if (model.open !== 'real') return;
    model.biometrics = !model.biometrics;
    must(await keyring[model.biometrics ? 'turnOnBiometrics' : 'turnOffBiometrics'](access, ''));
  },
  async changePin(model, app, { pin }) {
    if (!model.open) return;
    const call = () => app.keyring.changePin(app.access, pin);
    if (model.open === 'decoy') {
      if (await refused(model, app, call)) return;
      countFailure(model);
    }
    await assign(model, model.open, pin, call);
  },
  async setDecoy(model, { keyring, access }, { pin }) {
    if (model.open !== 'real') return;
    await assign(model, 'decoy', pin, () => keyring.setDecoyPin(access, pin));
  },
  async clearDecoy(model, { keyring, access }) {
    if (model.open !== 'real') return;
    must(await keyring.clearDecoy(access));
    model.pins.decoy = null;
    model.items.decoy = [];
  },
  async edit(model, app) {
    if (!model.open) return;
    const name = `${model.open} ${model.items[model.open].length}`;
    await addItem(app.vault, { name });
    model.items[model.open].push(name);
  },
  async deleteAll(model, app) {
    const { access } = app;
    await lock(model, app);
    if (access?.vaultId === 'decoy') {
      must(await app.keyring.startAfresh(access));
      model.items.decoy = [];
      await enter(model, app, access);
    } else if (access) {
      must(await app.keyring.beginErasing(access));
      expect(must(await app.keyring.launch())).toBe('fresh');
      await enter(Object.assign(model, newModel()), app, must(await app.keyring.setUp(MAIN_PIN)));
    }
  },
  async restart(model, app) {
    await lock(model, app);
    app.keyring = createKeyring(app.ports);
    expect(must(await app.keyring.launch())).toBe('ready');
  },
  async reboot(model, app) {
    app.time.uptime = 0;
    await STEPS.restart(model, app);
  },
  pause(model, app, { span }) {
    app.wait(span);
    model.wait = Math.max(0, model.wait - span);
  },
  clockJump(model, app, { count }) {
    app.time.wall += (count - 3.5) * 1000 * HOUR;
  },
};

const likelier = ['decoyPin', 'decoyPin', 'setDecoy', 'edit', 'changePin', 'pause', 'pause'];
const anyStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), ...likelier),
  pin: fc.constantFrom(MAIN_PIN, DECOY_PIN, NEW_PIN),
  count: fc.integer({ min: 1, max: 6 }),
  span: fc.constantFrom(1000, 29_999, 30_000, 90_000, HOUR),
});

function realVaultOf(app) {
  const { real, salt, biometrics } = recordOf(app);
  const bytes = Buffer.from(app.ports.databases.readFile(real.file)).toString('latin1');
  return [real, salt, biometrics, app.handset.getState().biometricSecret, bytes];
}

async function live(steps) {
  const model = newModel();
  const app = { ...(await newPhone()), derivations: 0 };
  app.ports.crypto.pbkdf2 = (...args) => {
    app.derivations += 1;
    return app.dying ? Promise.reject(new Error('Killed')) : cheapCrypto.pbkdf2(...args);
  };
  await enter(model, app, must(await app.keyring.setUp(MAIN_PIN)));

  for (const step of steps) {
    seen.add(`${step.name} in ${model.open}`);
    const untouched = model.open === 'decoy' && realVaultOf(app);
    await STEPS[step.name](model, app, step);
    if (untouched) expect(realVaultOf(app)).toEqual(untouched);
    expect(must(await app.keyring.currentLockout())).toMatchObject({
      failedAttempts: model.failures,
      wait: model.wait,
    });
  }

  for (const id of ['decoy', 'real'].filter((vault) => model.pins[vault])) {
    STEPS.pause(model, app, { span: model.wait });
    await unlockAs(id)(model, app);
    expect(model.open).toBe(id);
  }
  await lock(model, app);
}

test('500 random sequences agree with the reference model', async () => {
  const sequences = fc.array(anyStep, { minLength: 15, maxLength: 45, size: 'max' });
  await fc.assert(fc.asyncProperty(sequences, live), { numRuns: 500 });
  const rare = ['refusal', 'biometric unlock', 'changePin in decoy', 'deleteAll in decoy'];
  expect([...seen]).toEqual(expect.arrayContaining(rare));
});
