/** Changes to the open vault that also keep the session's list true. */
import { type Result, settle } from '@tuckbox/core/faults';
import type { Item, Photo } from '@tuckbox/core/items/item';
import { withSummary } from '@tuckbox/core/items/summary';
import { dropDraft, keepDraft } from '@tuckbox/core/storage/drafts';
import { amendItem, deleteItem, saveItem } from '@tuckbox/core/storage/items';

import type { Session, SessionState } from '../session/session';

const withoutDraft = ({ draftIds }: SessionState, itemId: string): Partial<SessionState> => ({
  draftIds: draftIds.filter((id) => id !== itemId),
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
export async function shelveEdit({ vault, store, run }: Session): Promise<void> {
  const { unsaved } = store.getState();
  store.setState({ unsaved: null });
  if (unsaved && (await run(() => keepDraft(vault, unsaved))).ok) {
    store.setState(({ draftIds }) => ({ draftIds: [...new Set([unsaved.itemId, ...draftIds])] }));
  }
}

export function discardDraft({ vault, store, run }: Session, itemId: string): Promise<Result> {
  return run(async () => {
    if (store.getState().draftIds.includes(itemId)) await dropDraft(vault, itemId);
    store.setState((state) => withoutDraft(state, itemId));
  });
}
