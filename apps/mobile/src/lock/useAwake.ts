import { useEffect } from 'react';

import { useWallet } from './useWallet';

/** Keeps the screen from sleeping. */
export function useAwake(active: boolean): void {
  const { screen } = useWallet().device;
  useEffect(() => (active ? screen.keepAwake() : undefined), [active, screen]);
}
