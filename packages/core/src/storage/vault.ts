import type { Connection } from './connection';

export const VAULT_IDS = ['real', 'decoy'] as const;
export type VaultId = (typeof VAULT_IDS)[number];

/** What a right PIN or biometrics release. */
export interface Access {
  readonly vaultId: VaultId;
  readonly key: Uint8Array;
}

export interface Vault extends Connection {
  readonly id: VaultId;
  /** Starts the id of each of its notifications. */
  readonly tag: string;
}

/** A vault's tag is the random part of its file name, which its journal shares. */
export function tagOf(fileOrNoticeId: string): string {
  return fileOrNoticeId.replace(/\..*/, '');
}
