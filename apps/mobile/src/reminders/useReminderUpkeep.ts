import { useEffect, useEffectEvent } from 'react';

import { useWallet } from '../lock/useWallet';
import { useSession, useSessionState } from '../session/useSession';
import { changeSettings } from '../settings/actions';
import { requestNotifications, syncReminders } from './actions';

/** Where a question interrupts nothing, such as a barcode or the result of an import. */
const QUIET_PATHS = ['/', '/item', '/settings'];

/**
 * Reconciles on unlock, on every change to the items, past midnight and on return to the app.
 * When the first expiry arrives, by whatever way, it explains and asks for permission.
 */
export function useReminderUpkeep(explain: () => Promise<boolean>): void {
  const wallet = useWallet();
  const session = useSession();

  useEffect(() => {
    const sync = (): void => void syncReminders(session);
    // The first one waits, so that the list is drawn before any of this work.
    const first = setTimeout(sync, 100);
    const stopChanges = session.store.subscribe((now, before) => {
      if (now.entries !== before.entries || now.today !== before.today) sync();
    });
    const stopReturns = session.device.presence.onChange((present) => {
      if (present) sync();
    });
    return () => {
      clearTimeout(first);
      stopChanges();
      stopReturns();
    };
  }, [session]);

  const offer = useEffectEvent(async () => {
    if (await explain()) await requestNotifications(wallet, session);
    if (session.isOpen()) await changeSettings(session, { remindersOffered: true });
  });
  const due = useSessionState(
    ({ notifications, settings, entries, path }) =>
      QUIET_PATHS.includes(path) &&
      notifications === 'askable' &&
      !settings.remindersOffered &&
      entries.some(({ expiry }) => expiry !== null),
  );
  useEffect(() => {
    if (due) void offer();
  }, [due]);
}
