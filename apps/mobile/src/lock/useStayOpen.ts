import { useEffect } from 'react';

import { useAwake } from './useAwake';
import { useWallet } from './useWallet';

/** Keeps the screen awake and holds the idle timer. Leaving the app still locks it. */
export function useStayOpen(active: boolean): void {
  const { autoLock } = useWallet();
  useEffect(() => (active ? autoLock.hold() : undefined), [active, autoLock]);
  useAwake(active);
}
