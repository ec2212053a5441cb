import { useEffect } from 'react';

import { useWallet } from './useWallet';

/** Keeps the screen awake and holds the idle timer. Leaving the app still locks it. */
export function useStayOpen(active: boolean): void {
  const { autoLock, device } = useWallet();
  useEffect(() => (active ? autoLock.hold() : undefined), [active, autoLock]);
  useEffect(() => (active ? device.screen.keepAwake() : undefined), [active, device]);
}
