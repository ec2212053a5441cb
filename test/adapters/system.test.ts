import { EventEmitter } from 'node:events';

import { phoneFiles } from '@tuckbox/mobile/src/device/files';
import { phoneNotifier } from '@tuckbox/mobile/src/device/notifier';
import { phonePresence } from '@tuckbox/mobile/src/device/presence';
import { phoneScreen } from '@tuckbox/mobile/src/device/screen';
import { phoneSystem } from '@tuckbox/mobile/src/device/system';
import { describe, expect, test, vi } from 'vitest';

import { storageDouble } from './doubles';

describe.each(['ios', 'android'])('%s', (os) => {
  const only = (platform, action) => async () => {
    if (os !== platform) throw new Error(`Not available on ${os}`);
    action();
  };

  test('brightness returns to where it was, however quickly the screen comes and goes', async () => {
    const resting = os === 'android' ? 'follows the system' : 0.4;
    let level = resting;
    const brightness = {
      getBrightnessAsync: async () => (level === resting ? 0.4 : level),
      setBrightnessAsync: async (next) => (level = next),
      restoreSystemBrightnessAsync: only('android', () => (level = resting)),
    };
    const screen = phoneScreen(brightness, {}, {}, os);
    await Promise.all([
      screen.brighten(),
      screen.restoreBrightness(),
      screen.brighten(),
      screen.brighten(),
    ]);
    expect(level).toBe(1);
    await Promise.all([screen.restoreBrightness(), screen.restoreBrightness()]);
    expect(level).toBe(resting);
  });

  test('the screen stays awake until the last holder lets go', async () => {
    const tags = new Set();
    const wake = {
      activateKeepAwakeAsync: async (tag) => tags.add(tag),
      deactivateKeepAwake: async (tag) => tags.delete(tag),
    };
    const screen = phoneScreen({}, wake, {}, os);
    for (const [index, release] of [screen.keepAwake(), screen.keepAwake()].entries()) {
      release();
      await expect.poll(() => tags.size).toBe(1 - index);
    }
  });

  test('capture is blocked once on iOS, and again on each return on Android', async () => {
    const keys = new Set();
    const blur = vi.fn();
    const capture = {
      preventScreenCaptureAsync: async (key) => keys.add(key),
      enableAppSwitcherProtectionAsync: only('ios', blur),
    };
    const screen = phoneScreen({}, {}, capture, os);
    for (let resume = 0; resume < 3; resume += 1) await screen.blockCapture();
    expect([keys.size, blur.mock.calls.length]).toEqual(os === 'ios' ? [1, 1] : [3, 0]);
  });

  test('the app switcher counts as leaving', () => {
    const events = new EventEmitter();
    const addEventListener = (name, listener) => {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    };
    const seen = [];
    const stop = phonePresence({ addEventListener }, os).onChange((present) => seen.push(present));
    const switcher =
      os === 'ios'
        ? [
            ['change', 'inactive'],
            ['change', 'active'],
          ]
        : [['blur'], ['focus']];
    for (const event of [...switcher, ['change', 'background']]) events.emit(...event);
    stop();
    expect([seen, events.eventNames()]).toEqual([[false, true, false], []]);
  });

  function notificationsDouble() {
    const phone = { channel: false, granted: false, queue: new Map(), response: null };
    const answer = () => ({
      status: phone.granted ? 'granted' : os === 'android' ? 'denied' : 'undetermined',
      canAskAgain: true,
    });
    const system = {
      AndroidImportance: {},
      SchedulableTriggerInputTypes: { DATE: 'date' },
      setNotificationHandler: (handler) => (phone.handler = handler),
      setNotificationChannelAsync: only('android', () => (phone.channel = true)),
      getPermissionsAsync: async () => answer(),
      async requestPermissionsAsync() {
        phone.granted = os === 'ios' || phone.channel;
        return answer();
      },
      scheduleNotificationAsync: async (request) => phone.queue.set(request.identifier, request),
      cancelScheduledNotificationAsync: async (id) => phone.queue.delete(id),
      getAllScheduledNotificationsAsync: async () => [...phone.queue.values()],
      getLastNotificationResponse: () => phone.response,
      clearLastNotificationResponse: () => (phone.response = null),
      addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
    };
    return { phone, notifier: phoneNotifier(system, os) };
  }

  test('notifications can be asked for, are scheduled under our id, and show in the app', async () => {
    const { phone, notifier } = notificationsDouble();
    expect([await notifier.permission(), await notifier.requestPermission()]).toEqual([
      'askable',
      'granted',
    ]);
    await notifier.schedule({ id: 'a', at: 2e12, text: 'Soon' });
    await notifier.schedule({ id: 'b', at: 3e12, text: 'Soon' });
    await notifier.cancel('b');
    expect(await notifier.pendingIds()).toEqual(['a']);
    expect(phone.queue.get('a').trigger).toMatchObject({ type: 'date', date: 2e12 });
    expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  test('the tap that launched the app is reported once', () => {
    const { phone, notifier } = notificationsDouble();
    phone.response = {};
    const listener = vi.fn();
    notifier.onTap(listener)();
    notifier.onTap(listener);
    expect(listener).toHaveBeenCalledOnce();
  });
});

test('a shared file reads back whole, and sweeping takes only the copies', async () => {
  const { files, fileSystem } = await storageDouble();
  const picked = 'cache/DocumentPicker/1.vaultbak';
  const port = phoneFiles(
    fileSystem,
    { getDocumentAsync: async () => ({ assets: [{ uri: picked, name: 'mine.vaultbak' }] }) },
    { shareAsync: async (uri) => files.set(picked, files.get(uri)) },
  );
  port.create('mine.vaultbak').write(Uint8Array.of(9));
  const outgoing = port.create('mine.vaultbak');
  outgoing.write(Uint8Array.of(1, 2));
  outgoing.write(Uint8Array.of(3, 4));
  await outgoing.share();
  const incoming = await port.pick();
  expect([incoming.size, await incoming.read(1, 2)]).toEqual([4, Uint8Array.of(2, 3)]);

  for (const path of [
    'Camera/a.jpg',
    'ImagePicker/b.png',
    'ImageManipulator/c.jpg',
    'd.HEIC',
    'font.ttf',
  ]) {
    files.set(`cache/${path}`, null);
  }
  port.sweepCopies();
  expect([...files.keys()]).toEqual(['cache/Backups/mine.vaultbak', 'cache/font.ttf']);
  port.sweepShared();
  expect([...files.keys()]).toEqual(['cache/font.ttf']);
});

test('a root check that throws blocks nothing', () => {
  const isJailBroken = vi
    .fn()
    .mockReturnValueOnce(true)
    .mockImplementation(() => {
      throw new Error('Not linked');
    });
  const system = phoneSystem({ isJailBroken });
  expect([system.isRooted(), system.isRooted()]).toEqual([true, false]);
});
