import { dayOf } from '@tuckbox/core/dates';
import { settle } from '@tuckbox/core/faults';
import type { Unsubscribe } from '@tuckbox/core/ports';

import type { Wallet } from './wallet';

const TICK_MS = 500;

/** Passes time, app switches and notification taps on to the wallet. */
export function watchDevice({ device, store, autoLock }: Wallet): Unsubscribe {
  const { screen, biometrics, clock } = device;

  function tick(): void {
    autoLock.check();
    const { phase } = store.getState();
    if (phase.kind !== 'open') return;
    const today = dayOf(clock.now());
    if (phase.session.store.getState().today !== today) phase.session.store.setState({ today });
  }

  function onPresence(present: boolean): void {
    autoLock.setPresent(present);
    store.setState({ present });
    // iOS would keep the brightness after the app has gone, so this cannot wait for a render.
    void settle(() => (present ? screen.blockCapture() : screen.restoreBrightness()));
    if (present) void settle(async () => store.setState({ sensor: await biometrics.sensor() }));
  }

  void settle(() => screen.blockCapture());
  const timer = setInterval(tick, TICK_MS);
  const stopPresence = device.presence.onChange(onPresence);
  const stopTaps = device.notifier.onTap(() => store.setState({ remindersWanted: true }));
  return () => {
    clearInterval(timer);
    stopPresence();
    stopTaps();
  };
}
