import { settle } from '@tuckbox/core/faults';
import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

import { useWallet } from '../lock/useWallet';

/** Asks once, and looks again on each return to the app. Undefined until the first answer. */
export function useCameraAccess(): boolean | undefined {
  const { device, excused } = useWallet();
  const [allowed, setAllowed] = useState<boolean>();

  useEffect(() => {
    const { scanner, presence } = device;
    const inTurn = pLimit(1);
    function look(ask: boolean): void {
      void inTurn(async () => {
        const answer = await settle(async () => {
          const now = await scanner.permission();
          return ask && now === 'askable' ? excused(() => scanner.requestPermission()) : now;
        });
        setAllowed(answer.ok && answer.value === 'granted');
      });
    }
    look(true);
    return presence.onChange(() => look(false));
  }, [device, excused]);

  return allowed;
}
