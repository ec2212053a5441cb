import type { Expiry } from '@tuckbox/core/items/item';
import { fireTime, REMINDER_TIME, reminderDay } from '@tuckbox/core/reminders/timing';
import { useTranslation } from 'react-i18next';

import { showDay } from '../i18n/format';
import { useSession, useSessionState } from '../session/useSession';

/** Says when an item's reminder comes, or that its time has passed. */
export function useReminderLine(): (expiry: Expiry) => string {
  const { t } = useTranslation();
  const { clock } = useSession().device;
  const today = useSessionState((state) => state.today);
  return (expiry) => {
    const day = reminderDay(expiry);
    const passed = day < today || fireTime(day, clock.now()) === null;
    return t(passed ? 'reminders.passed' : 'reminders.on', {
      day: showDay(day),
      time: REMINDER_TIME,
    });
  };
}
