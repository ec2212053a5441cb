import { useCallback, useEffect, useState } from 'react';

import { useAwake } from './useAwake';
import { useCountdown } from './useCountdown';
import { useWallet, useWalletState } from './useWallet';

/** Each look at the real lockout also stores the time served, against a reboot. */
const SECONDS_BETWEEN_LOOKS = 10;

interface LockoutView {
  readonly seconds: number;
  readonly refresh: () => Promise<void>;
}

/** The wait to show. Only core enforces it. */
export function useLockout(): LockoutView {
  const { keyring, device } = useWallet();
  const present = useWalletState((state) => state.present);
  const [until, setUntil] = useState(0);
  const seconds = useCountdown(until);

  const refresh = useCallback(
    () =>
      keyring.currentLockout().then((lockout) => {
        if (lockout.ok) setUntil(device.clock.monotonic() + lockout.value.wait);
      }),
    [keyring, device],
  );

  const look = Math.ceil(seconds / SECONDS_BETWEEN_LOOKS);
  useEffect(() => void refresh(), [refresh, look, present]);

  // Uptime stands still while the phone sleeps.
  useAwake(seconds > 0);

  return { seconds, refresh };
}
