import { settle } from '@tuckbox/core/faults';
import { reconcile } from '@tuckbox/core/reminders/reconcile';
import pLimit from 'p-limit';
import { getI18n } from 'react-i18next';

import type { Wallet } from '../lock/wallet';
import type { Session } from '../session/session';

/** The system has one queue of notifications, so reconciles take turns. */
const inTurn = pLimit(1);

/** Never throws, and nothing waits for it: a refusal or failure only shows on Reminders. */
export function syncReminders({ device, vault, store }: Session): Promise<void> {
  return inTurn(async () => {
    const done = await settle(() =>
      reconcile(device, vault, getI18n().t('reminders.notification')),
    );
    const permission = await settle(() => device.notifier.permission());
    store.setState({
      notifications: permission.ok ? permission.value : null,
      remindersFailed: !done.ok || !done.value,
    });
  });
}

export async function requestNotifications(wallet: Wallet, session: Session): Promise<void> {
  await settle(() => wallet.excused(() => wallet.device.notifier.requestPermission()));
  await syncReminders(session);
}
