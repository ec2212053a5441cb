import { settle } from '@tuckbox/core/faults';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { hideToast } from '../feedback/notify';
import { useAwake } from '../lock/useAwake';
import { useWallet, useWalletState } from '../lock/useWallet';

/** Full brightness, no sleep and nothing over the code, for as long as the screen is the one in front. */
export function useTillLight(): void {
  const { screen } = useWallet().device;
  const focused = useIsFocused();
  const present = useWalletState((state) => state.present);
  const inFront = focused && present;
  useAwake(inFront);
  useEffect(() => {
    if (!inFront) return undefined;
    hideToast();
    void settle(() => screen.brighten());
    return () => void settle(() => screen.restoreBrightness());
  }, [screen, inFront]);
}
