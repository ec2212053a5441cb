import { type FaultCode, type Result, settle } from '@tuckbox/core/faults';
import { createKeyring, type Keyring } from '@tuckbox/core/keys/keyring';
import { type AutoLock, createAutoLock } from '@tuckbox/core/lock/autoLock';
import type { BiometricSensor } from '@tuckbox/core/ports';
import { DEFAULT_SETTINGS } from '@tuckbox/core/storage/settings';
import type { Access, VaultId } from '@tuckbox/core/storage/vault';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';

import type { Device } from '../ports';
import { HOME, type Place, type Session, startSession } from '../session/session';

export type Phase =
  | { readonly kind: 'starting' | 'fresh' | 'locked' | 'keys-lost' }
  | { readonly kind: 'unavailable'; readonly fault: FaultCode }
  /** The PIN was right, but its vault's file is missing or damaged. */
  | { readonly kind: 'broken'; readonly fault: FaultCode; readonly access: Access }
  | { readonly kind: 'open'; readonly session: Session };

export interface WalletState {
  readonly phase: Phase;
  /** Counts locks. Every view is keyed by it, so none outlives one. */
  readonly lockCount: number;
  readonly present: boolean;
  readonly sensor: BiometricSensor;
  readonly biometricsOn: boolean;
  /** First run's last step is showing. */
  readonly offeringBiometrics: boolean;
  readonly rootWarning: boolean;
  /** A notification was tapped, and Reminders has yet to open. */
  readonly remindersWanted: boolean;
}

/** Moves the app between its phases. */
export interface Wallet {
  readonly device: Device;
  readonly keyring: Keyring;
  readonly autoLock: AutoLock;
  readonly store: StoreApi<WalletState>;
  /** Closes any open vault, and starts from what is installed. */
  readonly launch: () => Promise<void>;
  readonly setUp: (pin: string) => Promise<Result>;
  /** Opens the vault that the attempt gives access to. */
  readonly unlock: (attempt: () => Promise<Result<Access>>) => Promise<Result>;
  /** Empties a vault, and opens it on Home. */
  readonly startAfresh: (access: Access) => Promise<void>;
  readonly lock: () => void;
  /** Runs a task that shows a system prompt, picker or share sheet. */
  readonly excused: <T>(task: () => Promise<T>) => Promise<T>;
}

const DONE: Result = { ok: true, value: undefined };

export function createWallet(device: Device): Wallet {
  const keyring = createKeyring(device);
  const store = createStore<WalletState>(() => ({
    phase: { kind: 'starting' },
    lockCount: 0,
    present: true,
    sensor: 'none',
    biometricsOn: false,
    offeringBiometrics: false,
    rootWarning: device.system.isRooted(),
    remindersWanted: false,
  }));
  const autoLock = createAutoLock(device.clock, { lock, period });
  const inTurn = pLimit(1);
  /** Settles once the last session has closed its vault. */
  let leftAt: Promise<Partial<Record<VaultId, Place>>> = Promise.resolve({});

  const sealedDrafts: Record<VaultId, readonly string[]> = { real: [], decoy: [] };

  /** Null while no key is in memory. */
  function period(): number | null {
    const { phase } = store.getState();
    if (phase.kind === 'open') {
      return phase.session.store.getState().settings.autoLockSeconds * 1000;
    }
    return phase.kind === 'broken' ? DEFAULT_SETTINGS.autoLockSeconds * 1000 : null;
  }

  function clearTraces(): void {
    void settle(() => device.flags.clear());
    void settle(() => device.files.sweepCopies());
  }

  function lock(): void {
    const { phase, lockCount } = store.getState();
    if (period() === null) return;
    if (phase.kind === 'open') {
      const { end, access } = phase.session;
      leftAt = end().then((remains) => {
        sealedDrafts[access.vaultId] = remains.sealedDrafts;
        return { [access.vaultId]: remains.place };
      });
    }
    store.setState({
      phase: { kind: 'locked' },
      lockCount: lockCount + 1,
      offeringBiometrics: false,
    });
    clearTraces();
  }

  /** Closes any open vault, without showing Lock, before its file is removed. */
  async function leave(): Promise<void> {
    if (period() !== null) {
      lock();
      store.setState({ phase: { kind: 'starting' } });
    }
    await (leftAt = leftAt.then(() => ({})));
  }

  async function launch(): Promise<void> {
    await leave();
    clearTraces();
    void settle(() => device.files.sweepShared());
    const [found, biometrics, sensor] = await Promise.all([
      keyring.launch(),
      keyring.biometricsOn(),
      settle(() => device.biometrics.sensor()),
    ]);
    store.setState({
      phase: found.ok
        ? { kind: found.value === 'ready' ? 'locked' : found.value }
        : { kind: 'unavailable', fault: found.fault },
      biometricsOn: biometrics.ok && biometrics.value,
      sensor: sensor.ok ? sensor.value : 'none',
    });
  }

  async function openSession(access: Access): Promise<Result<Session>> {
    const place = (await leftAt)[access.vaultId] ?? HOME;
    leftAt = Promise.resolve({});
    const opened = await keyring.openVault(access);
    if (!opened.ok) return opened;
    const start = {
      place: store.getState().remindersWanted ? { ...HOME, path: '/reminders' } : place,
      sealedDrafts: sealedDrafts[access.vaultId],
    };
    const started = await settle(() => startSession(device, access, opened.value, start));
    if (!started.ok) await settle(() => opened.value.close());
    return started;
  }

  const unlock: Wallet['unlock'] = (attempt) =>
    inTurn(async () => {
      if (store.getState().phase.kind === 'open') return DONE;
      const granted = await attempt();
      if (!granted.ok) return granted;
      const opened = await openSession(granted.value);
      if (opened.ok) {
        store.setState({ phase: { kind: 'open', session: opened.value }, rootWarning: false });
      } else if (opened.fault === 'vault-missing' || opened.fault === 'vault-damaged') {
        store.setState({ phase: { kind: 'broken', fault: opened.fault, access: granted.value } });
      } else {
        return opened;
      }
      autoLock.restart();
      return DONE;
    });

  async function setUp(pin: string): Promise<Result> {
    store.setState(({ sensor }) => ({ offeringBiometrics: sensor !== 'none' }));
    const result = await unlock(() => keyring.setUp(pin));
    // The vault may exist even so, and then Lock is the way on.
    if (!result.ok) await launch();
    return result;
  }

  async function startAfresh(access: Access): Promise<void> {
    await leave();
    sealedDrafts[access.vaultId] = [];
    const result = await unlock(async () => {
      const emptied = await keyring.startAfresh(access);
      return emptied.ok ? { ok: true, value: access } : emptied;
    });
    if (!result.ok) store.setState({ phase: { kind: 'unavailable', fault: result.fault } });
  }

  function excused<T>(task: () => Promise<T>): Promise<T> {
    const release = autoLock.excuse();
    return Promise.resolve().then(task).finally(release);
  }

  return { device, keyring, autoLock, store, launch, setUp, unlock, startAfresh, lock, excused };
}
