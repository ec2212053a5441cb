import { useSyncExternalStore } from 'react';

import { useWallet } from './useWallet';

function everyTick(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

/** Whole seconds until a moment on the monotonic clock, and zero after it. */
export function useCountdown(until: number): number {
  const { clock } = useWallet().device;
  return useSyncExternalStore(everyTick, () =>
    Math.max(0, Math.ceil((until - clock.monotonic()) / 1000)),
  );
}
