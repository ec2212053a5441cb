import { blankForm, formOf, type ItemForm, sameForm } from '@tuckbox/core/editor/form';
import { problemsOf } from '@tuckbox/core/editor/problems';
import { readItem, readPhotos } from '@tuckbox/core/editor/read';
import type { Result } from '@tuckbox/core/faults';
import { kindOf } from '@tuckbox/core/items/categories';
import type { Item } from '@tuckbox/core/items/item';
import { loadDraft } from '@tuckbox/core/storage/drafts';
import { loadItem, loadPhotos } from '@tuckbox/core/storage/items';
import type { Vault } from '@tuckbox/core/storage/vault';
import { useEffect, useState } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { saveEdit, shelveEdit } from '../items/actions';
import type { Session } from '../session/session';
import { useSession } from '../session/useSession';
import { nextCardColor } from '../theme/cardColors';

/** What the vault holds under the id that the Editor opened on. For a new item, nothing. */
export interface Subject {
  readonly itemId: string;
  readonly stored: Item | null;
  readonly storedForm: ItemForm | null;
  readonly draft: ItemForm | null;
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

export function useEditor(subject: Subject): Editor {
  const session = useSession();
  const { store, device } = session;
  const [{ itemId, stored, draft, baseline }] = useState(() => ({
    ...subject,
    baseline: subject.storedForm ?? blankForm(nextCardColor(store.getState().entries.length)),
  }));
  const guarded = holdsSecrets(baseline) || (draft !== null && holdsSecrets(draft));
  const form = useForm<ItemForm>({
    defaultValues: draft ?? { ...baseline, ...store.getState().prefill },
    resolver: resolverFor(session),
  });

  // The session always holds the latest changes, so that a lock can keep them.
  const { subscribe, getValues } = form;
  useEffect(() => {
    function share(): void {
      const values = getValues();
      const changed = draft !== null || !sameForm(values, baseline);
      store.setState({ unsaved: changed ? { itemId, form: values } : null });
      if (!guarded && holdsSecrets(values)) store.setState({ revealedId: itemId });
    }
    share();
    const unsubscribe = subscribe({ formState: { values: true }, callback: share });
    return () => {
      unsubscribe();
      void shelveEdit(session);
    };
  }, [subscribe, getValues, session, store, itemId, draft, baseline, guarded]);

  const save = (values: ItemForm): Promise<Result> =>
    saveEdit(session, readItem(values, itemId, stored, device.clock.now()), readPhotos(values));

  return { form, stored, guarded, save };
}
