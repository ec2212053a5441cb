import type { Notifier } from '@tuckbox/core/ports';
import type * as Notifications from 'expo-notifications';

import en from '../i18n/en.json';
import { permissionOf } from './permission';
import type { PhoneOs } from './platform';

const CHANNEL = 'reminders';

export function phoneNotifier(system: typeof Notifications, os: PhoneOs): Notifier {
  // Without a handler, a reminder that is due while the app is open would not show.
  system.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureChannel(): Promise<void> {
    if (os !== 'android') return;
    await system.setNotificationChannelAsync(CHANNEL, {
      name: en.tabs.reminders,
      importance: system.AndroidImportance.DEFAULT,
    });
  }

  return {
    permission: async () => permissionOf(await system.getPermissionsAsync()),
    async requestPermission() {
      // Android shows its prompt only once a channel exists.
      await ensureChannel();
      return permissionOf(await system.requestPermissionsAsync());
    },
    pendingIds: async () =>
      (await system.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, at, text }) {
      await ensureChannel();
      await system.scheduleNotificationAsync({
        identifier: id,
        content: { body: text, sound: true },
        // A calendar trigger would follow the time zone, but throws on Android.
        trigger: { type: system.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
      });
    },
    cancel: (id) => system.cancelScheduledNotificationAsync(id),
    onTap(listener) {
      function take(): void {
        system.clearLastNotificationResponse();
        listener();
      }
      if (system.getLastNotificationResponse()) take();
      const subscription = system.addNotificationResponseReceivedListener(take);
      return () => subscription.remove();
    },
  };
}
