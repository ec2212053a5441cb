/**
 * Freeing a full disk means leaving the app, which locks it, just when no draft can be stored.
 * Such drafts wait in memory, encrypted under their vault's key.
 */
import { strFromU8, strToU8 } from 'fflate';

import { settle } from '../faults';
import { unwrap, wrap } from '../keys/wrapping';
import type { Crypto } from '../ports';
import type { Connection } from '../storage/connection';
import { type Draft, keepDraft } from '../storage/drafts';
import type { Access } from '../storage/vault';

/** Stores the drafts, and returns those that the vault would not take. */
export async function keepOrSeal(
  crypto: Crypto,
  { key }: Access,
  vault: Connection,
  drafts: readonly Draft[],
): Promise<string[]> {
  const sealed: string[] = [];
  for (const draft of drafts) {
    const kept = await settle(() => keepDraft(vault, draft));
    if (!kept.ok) sealed.push(wrap(crypto, key, strToU8(JSON.stringify(draft))));
  }
  return sealed;
}

/** Nothing, if the vault has been given a new key since. */
export async function unseal({ key }: Access, sealed: readonly string[]): Promise<Draft[]> {
  const opened = await settle(() =>
    sealed.map((text) => JSON.parse(strFromU8(unwrap(key, text))) as Draft),
  );
  return opened.ok ? opened.value : [];
}
