import {
  blankForm,
  type Changes,
  changesIn,
  formOf,
  type ItemForm,
} from '@tuckbox/core/editor/form';
import { problemsOf } from '@tuckbox/core/editor/problems';
import { readItem, readPhotos } from '@tuckbox/core/editor/read';
import type { Result } from '@tuckbox/core/faults';
import { kindOf } from '@tuckbox/core/items/categories';
import type { Item } from '@tuckbox/core/items/item';
import { loadDraft } from '@tuckbox/core/storage/drafts';
import { loadItem, loadPhotos } from '@tuckbox/core/storage/items';
import type { Vault } from '@tuckbox/core/storage/vault';
import { useEffect, useRef, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { saveEdit, shelveEdit } from '../items/actions';
import { draftIdsOf, type Session, type SessionState } from '../session/session';
import { useSession } from '../session/useSession';
import { nextCardColor } from '../theme/cardColors';

/** What the vault holds under the id that the Editor opened on. For a new item, nothing. */
export interface Subject {
  readonly itemId: string;
  readonly stored: Item | null;
  readonly storedForm: ItemForm | null;
  readonly draft: Changes | null;
}

export async function loadSubject(vault: Vault, itemId: string): Promise<Subject> {
  const [stored, photos, draft] = await Promise.all([
    loadItem(vault, itemId),
    loadPhotos(vault, itemId),
    loadDraft(vault, itemId),
  ]);
  return { itemId, stored, storedForm: stored && formOf(stored, photos), draft };
}

export interface Editor {
  readonly form: UseFormReturn<ItemForm>;
  /** The item as it was when the Editor opened. */
  readonly stored: Item | null;
  /** The form holds payment secrets that came from the vault, so they start masked. */
  readonly guarded: boolean;
  readonly save: (values: ItemForm) => Promise<Result>;
}

function holdsSecrets({ cardNumber, cvv, category, front, back }: ItemForm): boolean {
  return cardNumber + cvv !== '' || (kindOf(category) === 'payment' && (front ?? back) !== null);
}

function resolverFor({ store }: Session): Resolver<ItemForm> {
  return (values) => {
    const problems = Object.entries(problemsOf(values, store.getState().today));
    if (problems.length === 0) return { values, errors: {} };
    const errors = Object.fromEntries(problems.map(([field, type]) => [field, { type }]));
    return { values: {}, errors };
  };
}

interface Start extends Subject {
  readonly baseline: ItemForm;
  readonly initial: ItemForm;
}

function startOf(subject: Subject, { entries, held, unsaved }: SessionState): Start {
  const inMemory = [unsaved, ...held].find((edit) => edit?.itemId === subject.itemId);
  const baseline = subject.storedForm ?? blankForm(nextCardColor(entries.length));
  return {
    ...subject,
    baseline,
    initial: { ...baseline, ...(inMemory?.changes ?? subject.draft) },
  };
}

export function useEditor(subject: Subject): Editor {
  const session = useSession();
  const { store, device } = session;
  const [{ itemId, stored, baseline, initial }] = useState(() =>
    startOf(subject, store.getState()),
  );
  const guarded = holdsSecrets(baseline) || holdsSecrets(initial);
  const form = useForm<ItemForm>({ defaultValues: initial, resolver: resolverFor(session) });

  // A field that loses the focus as the Editor closes still tidies its text, which is no new edit.
  const saved = useRef(false);

  // The session always holds the latest changes, so that a lock can keep them.
  const { subscribe, getValues } = form;
  useEffect(() => {
    function share(): void {
      if (saved.current) return;
      const values = getValues();
      const changes = changesIn(values, baseline);
      // A resumed draft counts even when undone by hand, so that leaving clears it.
      const changed =
        Object.keys(changes).length > 0 || draftIdsOf(store.getState()).includes(itemId);
      store.setState({ unsaved: changed ? { itemId, changes } : null });
      if (!guarded && holdsSecrets(values)) store.setState({ revealedId: itemId });
    }
    share();
    const unsubscribe = subscribe({ formState: { values: true }, callback: share });
    return () => {
      unsubscribe();
      void shelveEdit(session);
    };
  }, [subscribe, getValues, session, store, itemId, initial, baseline, guarded]);

  async function save(values: ItemForm): Promise<Result> {
    const item = readItem(values, itemId, stored, device.clock.now());
    const result = await saveEdit(session, item, readPhotos(values));
    saved.current = result.ok;
    return result;
  }

  return { form, stored, guarded, save };
}
