import pLimit from 'p-limit';

import { type Result, settle } from '../faults';
import { currentLockout } from './attempts';
import { openVault, startAfresh } from './files';
import { beginErasing, eraseUnopenable, launch, setUp } from './install';
import { changePin, clearDecoy, setDecoyPin } from './pins';
import type { KeyPorts } from './record';
import { biometricsOn, tryBiometrics, tryPin, turnOffBiometrics, turnOnBiometrics } from './unlock';

const OPERATIONS = {
  launch,
  setUp,
  currentLockout,
  tryPin,
  tryBiometrics,
  openVault,
  biometricsOn,
  turnOnBiometrics,
  turnOffBiometrics,
  changePin,
  setDecoyPin,
  clearDecoy,
  startAfresh,
  beginErasing,
  eraseUnopenable,
};

type Operation<Args extends unknown[], Value> = (ports: KeyPorts, ...args: Args) => Promise<Value>;

export type Keyring = {
  readonly [Name in keyof typeof OPERATIONS]: (typeof OPERATIONS)[Name] extends Operation<
    infer Args,
    infer Value
  >
    ? (...args: Args) => Promise<Result<Value>>
    : never;
};

/** The only way to the keychain. Operations never overlap, and return their failures as values. */
export function createKeyring(ports: KeyPorts): Keyring {
  const inTurn = pLimit(1);
  const entries = Object.entries<Operation<never[], unknown>>(OPERATIONS).map(
    ([name, operation]) => [
      name,
      (...args: never[]): Promise<Result<unknown>> =>
        inTurn(() => settle(() => operation(ports, ...args))),
    ],
  );
  return Object.fromEntries(entries) as Keyring;
}
