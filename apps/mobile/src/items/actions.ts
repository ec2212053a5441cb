/** Changes to the open vault that also keep the session's list true. */
import { type Result, settle } from '@tuckbox/core/faults';
import type { Item, Photo } from '@tuckbox/core/items/item';
import { withSummary } from '@tuckbox/core/items/summary';
import { dropDraft, keepDraft } from '@tuckbox/core/storage/drafts';
import { amendItem, deleteItem, saveItem } from '@tuckbox/core/storage/items';

import type { Session, SessionState } from '../session/session';

const withoutDraft = (
  { draftIds, held }: SessionState,
  itemId: string,
): Pick<SessionState, 'draftIds' | 'held' | 'unsaved'> => ({
  draftIds: draftIds.filter((id) => id !== itemId),
  held: held.filter((draft) => draft.itemId !== itemId),
  unsaved: null,
});

export function saveEdit(
  { vault, store, within }: Session,
  item: Item,
  photos: readonly Photo[],
): Promise<Result> {
  const saving = settle(async () => {
    const summary = await saveItem(vault, item, photos);
    store.setState((state) => ({
      ...withoutDraft(state, item.id),
      entries: withSummary(state.entries, summary),
    }));
  });
  store.setState({ saving });
  return within(saving.finally(() => store.setState({ saving: null })));
}

export function amend(
  { vault, store, run }: Session,
  itemId: string,
  change: (item: Item) => Item,
): Promise<Result> {
  return run(async () => {
    const summary = await amendItem(vault, itemId, change);
    if (summary) store.setState(({ entries }) => ({ entries: withSummary(entries, summary) }));
  });
}

export function remove({ vault, store, run }: Session, itemId: string): Promise<Result> {
  return run(async () => {
    await deleteItem(vault, itemId);
    store.setState((state) => ({
      ...withoutDraft(state, itemId),
      entries: state.entries.filter(({ id }) => id !== itemId),
    }));
  });
}

/** Keeps the Editor's changes as a draft, when it closes with neither a save nor a discard. */
export async function shelveEdit({ vault, store, run, isOpen }: Session): Promise<void> {
  const { unsaved, saving } = store.getState();
  // At a lock, the session has taken care of them.
  if (!unsaved || !isOpen()) return;
  store.setState({ unsaved: null });
  if ((await saving)?.ok) return;
  const { ok } = await run(() => keepDraft(vault, unsaved));
  const { draftIds, held } = withoutDraft(store.getState(), unsaved.itemId);
  store.setState(
    ok ? { draftIds: [unsaved.itemId, ...draftIds], held } : { held: [unsaved, ...held] },
  );
}

export function discardDraft({ vault, store, run }: Session, itemId: string): Promise<Result> {
  return run(async () => {
    if (store.getState().draftIds.includes(itemId)) await dropDraft(vault, itemId);
    store.setState((state) => withoutDraft(state, itemId));
  });
}
