import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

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
  const [restarts, setRestarts] = useState(0);
  const inFront = useRef(false);
  const hide = useCallback(() => store.setState({ revealedId: null }), [store]);
  const prolong = (): void => setRestarts((count) => count + 1);

  useFocusEffect(
    useCallback(() => {
      inFront.current = true;
      return () => {
        inFront.current = false;
        hide();
      };
    }, [hide]),
  );
  useEffect(() => {
    if (restarts === 0) return undefined;
    const timer = setTimeout(hide, REVEAL_MS);
    return () => clearTimeout(timer);
  }, [restarts, hide]);

  async function reveal(): Promise<boolean> {
    // Read now: the caller may have waited on a sheet while the card masked itself.
    const { revealedId, revealPassFor } = store.getState();
    const allowed = revealedId === itemId || revealPassFor === itemId || (await reauthenticate());
    if (!allowed || !inFront.current) return false;
    store.setState({ revealedId: itemId, revealPassFor: null });
    prolong();
    return true;
  }

  return { revealed, reveal, hide, prolong };
}
