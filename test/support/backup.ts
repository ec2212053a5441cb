import { newEnvelope, openBackup } from '@tuckbox/core/backup/envelope';
import { exportBackup } from '@tuckbox/core/backup/export';
import { importBackup } from '@tuckbox/core/backup/import';
import { settle } from '@tuckbox/core/faults';

import { PASSPHRASE } from '../../dev/secrets';
import { cheapCrypto } from './phone';

export const noPause = async () => undefined;

export const sourceOf = (bytes) => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

export async function exported(vault, { passphrase = PASSPHRASE, crypto = cheapCrypto } = {}) {
  const parts = [];
  const envelope = await newEnvelope(crypto, passphrase);
  await exportBackup(vault, envelope, { write: (bytes) => parts.push(bytes) }, noPause);
  return Buffer.concat(parts);
}

export function imported(vault, bytes, options = {}) {
  const { mode = 'merge', passphrase = PASSPHRASE, crypto = cheapCrypto, pace = noPause } = options;
  const source = bytes instanceof Uint8Array ? sourceOf(bytes) : bytes;
  return settle(async () =>
    importBackup(vault, await openBackup(crypto, source, passphrase), mode, pace),
  );
}
