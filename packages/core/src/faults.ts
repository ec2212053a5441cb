export type FaultCode =
  | 'cancelled'
  | 'unexpected'
  | 'keychain'
  | 'storage'
  | 'disk-full'
  | 'no-cipher'
  | 'newer-version'
  | 'vault-missing'
  | 'vault-damaged'
  | 'wrong-pin'
  | 'locked-out'
  | 'pin-taken'
  | 'biometrics-cancelled'
  | 'biometrics-failed'
  | 'biometrics-changed'
  | 'photo-denied'
  | 'photo-unreadable'
  | 'not-a-backup'
  | 'backup-newer'
  | 'backup-unreadable'
  | 'limit-file'
  | 'limit-text'
  | 'limit-items'
  | 'limit-photo'
  | 'limit-iterations'
  | 'limit-transfer';

/** An expected failure. It holds a code and nothing else, so it can never carry item content. */
export class Fault extends Error {
  readonly code: FaultCode;

  constructor(code: FaultCode) {
    super(code);
    this.code = code;
  }
}

export type Result<T = void> =
  { readonly ok: true; readonly value: T } | { readonly ok: false; readonly fault: FaultCode };

/** Runs a task and returns its failure as a value. */
export async function settle<T>(task: () => Promise<T> | T): Promise<Result<T>> {
  try {
    return { ok: true, value: await task() };
  } catch (error) {
    return { ok: false, fault: error instanceof Fault ? error.code : 'unexpected' };
  }
}

// Native libraries pass on SQLite's and the system's messages, not their codes.
const NATIVE_MESSAGES: readonly (readonly [RegExp, FaultCode])[] = [
  [/disk is full|no space left|enough space/i, 'disk-full'],
  [/not a database|disk image is malformed/i, 'vault-damaged'],
];

/** Runs a call to the device, and replaces whatever it throws with a Fault. */
export async function failingAs<T>(fallback: FaultCode, call: () => Promise<T> | T): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (error instanceof Fault) throw error;
    const known = NATIVE_MESSAGES.find(([pattern]) => pattern.test(String(error)));
    throw new Fault(known?.[1] ?? fallback);
  }
}
