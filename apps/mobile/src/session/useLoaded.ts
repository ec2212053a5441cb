import type { FaultCode, Result } from '@tuckbox/core/faults';
import type { Vault } from '@tuckbox/core/storage/vault';
import { useEffect, useState } from 'react';

import { useSession, useSessionState } from './useSession';

export type Loaded<T> =
  | { readonly state: 'loading' }
  | { readonly state: 'missing' }
  | { readonly state: 'error'; readonly fault: FaultCode; readonly retry: () => void }
  | { readonly state: 'ready'; readonly value: T };

interface Options {
  /** By default, the item that was just opened. */
  readonly ofItem?: string;
  /** Does not read again when the item is saved. */
  readonly once?: boolean;
}

/** Reads something of an item, and again whenever it is saved. */
export function useLoaded<T>(
  read: (vault: Vault, itemId: string) => Promise<T | null>,
  { ofItem, once }: Options = {},
): Loaded<T> {
  const { vault, store, run } = useSession();
  const [itemId] = useState(() => ofItem ?? store.getState().itemId);
  const version = useSessionState(({ entries }) =>
    once ? null : entries.find(({ id }) => id === itemId),
  );
  const [result, setResult] = useState<Result<T | null>>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    if (itemId === null) return;
    // Reads share the vault's queue, so they answer in order. A deleted item stays for its way out.
    void run(() => read(vault, itemId)).then((next) =>
      setResult((shown) => (shown?.ok && next.ok && next.value === null ? shown : next)),
    );
  }, [read, run, vault, itemId, version, attempt]);

  if (itemId === null) return { state: 'missing' };
  if (!result) return { state: 'loading' };
  if (!result.ok) {
    return { state: 'error', fault: result.fault, retry: () => setAttempt(attempt + 1) };
  }
  return result.value === null ? { state: 'missing' } : { state: 'ready', value: result.value };
}
