import { createPatternCache, type PatternCache } from '@tuckbox/core/barcodes/encode';
import { type Day, dayOf } from '@tuckbox/core/dates';
import type { ItemForm } from '@tuckbox/core/editor/form';
import { type Result, settle } from '@tuckbox/core/faults';
import type { Summary } from '@tuckbox/core/items/summary';
import type { Permission } from '@tuckbox/core/ports';
import { type Draft, keepDraft, listDrafts } from '@tuckbox/core/storage/drafts';
import { listItems } from '@tuckbox/core/storage/items';
import { loadSettings, type Settings } from '@tuckbox/core/storage/settings';
import type { Access, Vault } from '@tuckbox/core/storage/vault';
import { createStore, type StoreApi } from 'zustand';

import type { Device } from '../ports';

/**
 * Where the owner is. Routes take no parameters, so that no address or history entry
 * holds anything of a vault. This is all that outlives a lock.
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

export interface SessionState extends Place {
  readonly entries: readonly Summary[];
  readonly settings: Settings;
  readonly draftIds: readonly string[];
  readonly today: Day;
  readonly notifications: Permission | null;
  readonly remindersFailed: boolean;
  /** What a scan or photos give the next new item. */
  readonly prefill: Partial<ItemForm>;
  /** The Editor's changes, while it has any. */
  readonly unsaved: Draft | null;
  /** The Editor's save, while it runs. */
  readonly saving: Promise<Result<unknown>> | null;
  readonly revealedId: string | null;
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
  readonly end: () => Promise<Place>;
}

export async function startSession(
  device: Device,
  access: Access,
  vault: Vault,
  place: Place,
): Promise<Session> {
  const [entries, settings, draftIds] = await Promise.all([
    listItems(vault),
    loadSettings(vault),
    listDrafts(vault),
  ]);
  const store = createStore<SessionState>(() => ({
    ...place,
    entries,
    settings,
    draftIds,
    today: dayOf(device.clock.now()),
    notifications: null,
    remindersFailed: false,
    prefill: {},
    unsaved: null,
    saving: null,
    revealedId: null,
  }));
  let open = true;

  async function within<T>(pending: Promise<Result<T>>): Promise<Result<T>> {
    const result = await pending;
    return open ? result : { ok: false, fault: 'cancelled' };
  }

  async function end(): Promise<Place> {
    open = false;
    // Read before the first await, as screens clear some of this when they unmount.
    const { path, itemId, settingDecoyPin, revealedId, unsaved, saving } = store.getState();
    const saved = (await saving)?.ok === true;
    if (unsaved && !saved) await settle(() => keepDraft(vault, unsaved));
    await settle(() => vault.close());
    return saved
      ? { ...HOME, path: '/item', itemId }
      : { path, itemId, settingDecoyPin, revealPassFor: revealedId };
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
