/** The two ways to a vault's key. Both pass through the one attempt counter. */
import { hex } from '@scure/base';

import { failingAs, Fault } from '../faults';
import type { Access, VaultId } from '../storage/vault';
import { requireNoLockout, spendAttempt, storeAttempts } from './attempts';
import { NO_FAILURES } from './lockout';
import { type KeyPorts, loadRecord, storeRecord } from './record';
import { derive, ownerOf, unwrap } from './wrapping';

export function requireReal({ vaultId }: Access): void {
  if (vaultId !== 'real') throw new Fault('unexpected');
}

/** With `only`, as when re-authenticating, the other vault's PIN is as wrong as any other. */
export async function tryPin(ports: KeyPorts, pin: string, only?: VaultId): Promise<Access> {
  const record = await loadRecord(ports);
  const before = await spendAttempt(ports);
  const secrets = await derive(ports.crypto, record, pin);
  const vaultId = ownerOf(record, secrets);
  if (!vaultId || vaultId !== (only ?? vaultId)) throw new Fault('wrong-pin');
  // The decoy PIN refunds only its own attempt, or it would buy fresh guesses at the main PIN.
  await storeAttempts(ports, vaultId === 'real' ? NO_FAILURES : before);
  return { vaultId, key: unwrap(secrets.wrappingKey, record[vaultId].wrappedKey) };
}

export async function biometricsOn(ports: KeyPorts): Promise<boolean> {
  return (await loadRecord(ports)).biometrics;
}

async function forgetBiometrics(ports: KeyPorts): Promise<void> {
  await failingAs('keychain', () => ports.biometrics.remove());
  await storeRecord(ports, { ...(await loadRecord(ports)), biometrics: false });
}

export async function tryBiometrics(ports: KeyPorts, prompt: string): Promise<Access> {
  if (!(await biometricsOn(ports))) throw new Fault('biometrics-failed');
  const { failedAttempts } = await requireNoLockout(ports);
  const secret = await failingAs('biometrics-failed', () => ports.biometrics.read(prompt));
  if (secret === null) {
    await forgetBiometrics(ports);
    throw new Fault('biometrics-changed');
  }
  if (failedAttempts > 0) await storeAttempts(ports, NO_FAILURES);
  return { vaultId: 'real', key: hex.decode(secret) };
}

export async function turnOnBiometrics(
  ports: KeyPorts,
  access: Access,
  prompt: string,
): Promise<void> {
  requireReal(access);
  await failingAs('biometrics-failed', () =>
    ports.biometrics.store(hex.encode(access.key), prompt),
  );
  await storeRecord(ports, { ...(await loadRecord(ports)), biometrics: true });
}

export async function turnOffBiometrics(ports: KeyPorts, access: Access): Promise<void> {
  requireReal(access);
  await forgetBiometrics(ports);
}
