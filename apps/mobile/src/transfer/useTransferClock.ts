import { TRANSFER_SECONDS } from '@tuckbox/core/transfer/frames';
import { useState } from 'react';

import { useCountdown } from '../lock/useCountdown';
import { useStayOpen } from '../lock/useStayOpen';
import { useWallet } from '../lock/useWallet';

/** The seconds left of a transfer that began when this mounted. Until then the app stays open. */
export function useTransferClock(): number {
  const { clock } = useWallet().device;
  const [until] = useState(() => clock.monotonic() + TRANSFER_SECONDS * 1000);
  const seconds = useCountdown(until);
  useStayOpen(seconds > 0);
  return seconds;
}
