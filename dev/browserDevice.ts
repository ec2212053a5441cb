import { Fault } from '@tuckbox/core/faults';
import type { PhotoPicker, Screen, System } from '@tuckbox/core/ports';
import { phoneClock } from '@tuckbox/mobile/src/device/clock';
import { phoneFlags } from '@tuckbox/mobile/src/device/flags';
import { phonePhotos } from '@tuckbox/mobile/src/device/photos';
import type { Device } from '@tuckbox/mobile/src/ports';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createMMKV } from 'react-native-mmkv';

import { standInBiometrics } from './standins/biometrics';
import { browserDatabases } from './standins/browserDatabases';
import { BrowserDatePicker } from './standins/BrowserDatePicker';
import { browserFiles } from './standins/browserFiles';
import { getUptimeAsync, handset, live, presence, systemPrompt } from './standins/browserPhone';
import { browserScanner } from './standins/browserScanner';
import { webCrypto } from './standins/crypto';
import { standInKeystore } from './standins/keystore';
import { type StandInNotifier, standInNotifier } from './standins/notifier';

export interface BrowserDevice extends Device {
  readonly notifier: StandInNotifier;
}

const addWakeLocks = (count: number): void =>
  live.setState(({ wakeLocks }) => ({ wakeLocks: wakeLocks + count }));

/** The panel shows what a phone's screen would do. A page cannot block captures. */
const screen: Screen = {
  brighten: async () => live.setState({ bright: true }),
  restoreBrightness: async () => live.setState({ bright: false }),
  keepAwake() {
    addWakeLocks(1);
    return () => addWakeLocks(-1);
  },
  blockCapture: async () => undefined,
};

/** The panel is this phone's settings, and Escape or the browser's Back is its Back button. */
const system: System = {
  isRooted: () => handset.getState().rooted,
  openSettings: async () => live.setState({ panelOpen: true }),
  onBack(listener) {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') listener();
    };
    const onNavigate = ({ userInitiated }: NavigateEvent): void => {
      if (userInitiated) listener();
    };
    const listening = new AbortController();
    addEventListener('keydown', onKey, { capture: true, signal: listening.signal });
    navigation.addEventListener('navigate', onNavigate, { signal: listening.signal });
    return () => listening.abort();
  },
};

function photos(): PhotoPicker {
  const real = phonePhotos(ImagePicker, ImageManipulator);
  return {
    ...real,
    pick: (source) =>
      handset.getState()[`${source}Denied`]
        ? Promise.reject(new Fault('photo-denied'))
        : real.pick(source),
  };
}

/** Each real adapter that works in a browser, and a stand-in for the rest. */
export async function browserDevice(): Promise<BrowserDevice> {
  return {
    keystore: standInKeystore(handset),
    biometrics: standInBiometrics(handset, systemPrompt),
    databases: await browserDatabases(),
    crypto: webCrypto,
    clock: phoneClock({ getUptimeAsync }),
    notifier: standInNotifier(handset, systemPrompt),
    presence: { onChange: presence.listen },
    screen,
    files: browserFiles,
    photos: photos(),
    flags: phoneFlags(createMMKV()),
    system,
    scanner: browserScanner,
    DatePicker: BrowserDatePicker,
  };
}
