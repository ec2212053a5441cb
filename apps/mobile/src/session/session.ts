import { createPatternCache, type PatternCache } from '@tuckbox/core/barcodes/encode';
import { type Day, dayOf } from '@tuckbox/core/dates';
import { type Result, settle } from '@tuckbox/core/faults';
import type { Summary } from '@tuckbox/core/items/summary';
import { keepOrSeal, unseal } from '@tuckbox/core/lock/sealedDrafts';
import type { Permission } from '@tuckbox/core/ports';
import { type Draft, listDrafts } from '@tuckbox/core/storage/drafts';
import { listItems } from '@tuckbox/core/storage/items';
import { loadSettings, type Settings } from '@tuckbox/core/storage/settings';
import type { Access, Vault } from '@tuckbox/core/storage/vault';
import { createStore, type StoreApi } from 'zustand';

import type { Device } from '../ports';

/**
 * Where the owner is. Routes take no parameters, so that no address or history entry
 * holds anything of a vault.
 */
export interface Place {
  readonly path: string;
  /** The item that Item detail, Barcode display and the Editor show. */
  readonly itemId: string | null;
  readonly settingDecoyPin: boolean;
  /** The card that was revealed as the lock came, and may be revealed once without a prompt. */
  readonly revealPassFor: string | null;
}

export const HOME: Place = { path: '/', itemId: null, settingDecoyPin: false, revealPassFor: null };

/** All that outlives a lock. */
export interface Remains {
  readonly place: Place;
  readonly sealedDrafts: readonly string[];
}

export interface SessionState extends Place {
  readonly entries: readonly Summary[];
  readonly settings: Settings;
  /** The items that have a draft in the vault. */
  readonly draftIds: readonly string[];
  /** Drafts that are only in memory, until the next lock stores them. */
  readonly held: readonly Draft[];
  readonly today: Day;
  readonly notifications: Permission | null;
  readonly remindersFailed: boolean;
  /** The edit in progress: the Editor's changes, or what a scan or photos will start it with. */
  readonly unsaved: Draft | null;
  /** The Editor's save, while it runs. */
  readonly saving: Promise<Result<unknown>> | null;
  readonly revealedId: string | null;
}

/** Every item with an unfinished edit waiting, the latest first. */
export function draftIdsOf({ held, draftIds }: SessionState): string[] {
  return [...held.map(({ itemId }) => itemId), ...draftIds];
}

/** One stretch of one vault being open. All that is known of the vault lives and ends with it. */
export interface Session {
  readonly device: Device;
  readonly access: Access;
  readonly vault: Vault;
  readonly store: StoreApi<SessionState>;
  readonly patterns: PatternCache;
  readonly isOpen: () => boolean;
  /** Gives `cancelled` if the session ended meanwhile, so that nothing follows into the next one. */
  readonly within: <T>(pending: Promise<Result<T>>) => Promise<Result<T>>;
  /** Settles a task within the session. */
  readonly run: <T>(task: () => Promise<T>) => Promise<Result<T>>;
  /** Lets a save finish, keeps an unfinished edit, and closes the vault. */
  readonly end: () => Promise<Remains>;
}

export async function startSession(
  device: Device,
  access: Access,
  vault: Vault,
  { place, sealedDrafts }: Remains,
): Promise<Session> {
  const [entries, settings, draftIds, held] = await Promise.all([
    listItems(vault),
    loadSettings(vault),
    listDrafts(vault),
    unseal(access, sealedDrafts),
  ]);
  const store = createStore<SessionState>(() => ({
    ...place,
    entries,
    settings,
    draftIds,
    today: dayOf(device.clock.now()),
    notifications: null,
    remindersFailed: false,
    held,
    unsaved: null,
    saving: null,
    revealedId: null,
  }));
  let open = true;

  async function within<T>(pending: Promise<Result<T>>): Promise<Result<T>> {
    const result = await pending;
    return open ? result : { ok: false, fault: 'cancelled' };
  }

  async function end(): Promise<Remains> {
    open = false;
    // Read before the first await, as screens clear some of this when they unmount.
    const { path, itemId, settingDecoyPin, revealedId, unsaved, saving, held } = store.getState();
    const saved = (await saving)?.ok === true;
    const others = held.filter((draft) => draft.itemId !== unsaved?.itemId);
    const drafts = unsaved && !saved ? [...others, unsaved] : others;
    const sealedDrafts = await keepOrSeal(device.crypto, access, vault, drafts);
    await settle(() => vault.close());
    const place = saved
      ? { ...HOME, path: '/item', itemId }
      : { path, itemId, settingDecoyPin, revealPassFor: revealedId };
    return { place, sealedDrafts };
  }

  const patterns = createPatternCache();
  return {
    device,
    access,
    vault,
    store,
    patterns,
    isOpen: () => open,
    within,
    run: (task) => within(settle(task)),
    end,
  };
}
