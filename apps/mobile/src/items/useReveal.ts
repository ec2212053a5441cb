import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useSession, useSessionState } from '../session/useSession';

const REVEAL_MS = 30_000;

export interface Reveal {
  readonly revealed: boolean;
  /** Resolves to whether the card is now revealed. */
  readonly reveal: () => Promise<boolean>;
  readonly hide: () => void;
  /** Starts the 30 seconds again, while the owner types in a revealed field. */
  readonly prolong: () => void;
}

/** For a form that holds only what its owner has just typed. */
export const NOTHING_TO_HIDE: Reveal = {
  revealed: true,
  reveal: () => Promise.resolve(true),
  hide: () => undefined,
  prolong: () => undefined,
};

/** Whether a payment card's number, CVV and photos show. They hide on leaving and after 30 s. */
export function useReveal(itemId: string, reauthenticate: () => Promise<boolean>): Reveal {
  const { store } = useSession();
  const revealed = useSessionState((state) => state.revealedId === itemId);
  const [prolonged, setProlonged] = useState(0);
  const hide = useCallback(() => store.setState({ revealedId: null }), [store]);

  useFocusEffect(useCallback(() => hide, [hide]));
  useEffect(() => {
    if (!revealed) return undefined;
    const timer = setTimeout(hide, REVEAL_MS);
    return () => clearTimeout(timer);
  }, [revealed, prolonged, hide]);

  async function reveal(): Promise<boolean> {
    const allowed =
      revealed || store.getState().revealPassFor === itemId || (await reauthenticate());
    if (allowed) store.setState({ revealedId: itemId, revealPassFor: null });
    return allowed;
  }

  return { revealed, reveal, hide, prolong: () => setProlonged((count) => count + 1) };
}
