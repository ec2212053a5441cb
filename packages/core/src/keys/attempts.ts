/** The lockout's keychain entry, which has to be readable while both vaults are locked. */
import { failingAs, Fault, settle } from '../faults';
import { parseJson } from '../json';
import type { Ports } from '../ports';
import { advance, charge, type Lockout, lockoutSchema, NO_FAILURES } from './lockout';

type AttemptPorts = Pick<Ports, 'keystore' | 'clock'>;

export const ATTEMPTS_ENTRY = 'tuckbox.attempts';
/** The entry is padded, so that its size tells nothing. */
const ENTRY_LENGTH = 80;

export function storeAttempts({ keystore }: AttemptPorts, state: Lockout): Promise<void> {
  const text = JSON.stringify(state).padEnd(ENTRY_LENGTH);
  return failingAs('keychain', () => keystore.write(ATTEMPTS_ENTRY, text));
}

/** The lockout as of now. */
export async function currentLockout(ports: AttemptPorts): Promise<Lockout> {
  const text = await failingAs('keychain', () => ports.keystore.read(ATTEMPTS_ENTRY));
  const stored = parseJson(lockoutSchema, text ?? '') ?? NO_FAILURES;
  const state = advance(stored, Math.floor(await ports.clock.uptime()));
  // Progress is stored, so that a reboot does not take back the time already served.
  if (stored.wait > 0) await settle(() => storeAttempts(ports, state));
  return state;
}

export async function requireNoLockout(ports: AttemptPorts): Promise<Lockout> {
  const state = await currentLockout(ports);
  if (state.wait > 0) throw new Fault('locked-out');
  return state;
}

/**
 * Stores a failed attempt, before the PIN is looked at, so that killing the app gains nothing.
 * Returns the state before it, which a refund stores again.
 */
export async function spendAttempt(ports: AttemptPorts): Promise<Lockout> {
  const before = await requireNoLockout(ports);
  await storeAttempts(ports, charge(before));
  return before;
}
