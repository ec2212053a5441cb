import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';

import { dayOf } from '../dates';
import type { Notice, Ports } from '../ports';
import { type DueReminder, remindersFrom } from '../storage/items';
import { tagOf, type Vault, type VaultId } from '../storage/vault';
import { fireTime } from './timing';

/** iOS keeps 64 pending notifications for the whole app. */
const QUOTA: Record<VaultId, number> = { real: 48, decoy: 16 };

/** Names one item's reminder on one day. The instant follows it, so a new time zone gives a new id. */
function stemOf(vault: Vault, { itemId, day }: DueReminder): string {
  return `${vault.tag}.${hex.encode(sha256(utf8ToBytes(itemId + day)).subarray(0, 8))}.`;
}

/**
 * Makes the system's queue match the vault, touching only that vault's notifications.
 * It keeps no state, so it is safe to repeat and mends whatever went wrong before.
 * Returns whether every change went through.
 */
export async function reconcile(
  { notifier, clock }: Pick<Ports, 'notifier' | 'clock'>,
  vault: Vault,
  text: string,
): Promise<boolean> {
  const now = clock.now();
  const due = await remindersFrom(vault, dayOf(now), QUOTA[vault.id]);
  const pending = (await notifier.pendingIds()).filter((id) => tagOf(id) === vault.tag);

  const late: string[] = [];
  const upcoming: Notice[] = [];
  for (const reminder of due) {
    const stem = stemOf(vault, reminder);
    const at = fireTime(reminder.day, now);
    // Android delivers late. Today's reminder is never scheduled again, nor taken away.
    if (at === null) late.push(...pending.filter((id) => id.startsWith(stem)));
    else upcoming.push({ id: stem + at.toString(36), at, text });
  }
  const wanted = upcoming.slice(0, Math.max(0, QUOTA[vault.id] - late.length));
  const kept = new Set([...late, ...wanted.map(({ id }) => id)]);

  const cancelled = await Promise.allSettled(
    pending.filter((id) => !kept.has(id)).map((id) => notifier.cancel(id)),
  );
  const missing = wanted.filter(({ id }) => !pending.includes(id));
  const allowed = missing.length > 0 && (await notifier.permission()) === 'granted';
  const scheduled = await Promise.allSettled(
    allowed ? missing.map((notice) => notifier.schedule(notice)) : [],
  );
  return [...cancelled, ...scheduled].every(({ status }) => status === 'fulfilled');
}
