import { settle } from '@tuckbox/core/faults';
import type { Screen } from '@tuckbox/core/ports';
import type * as Brightness from 'expo-brightness';
import type * as KeepAwake from 'expo-keep-awake';
import type * as ScreenCapture from 'expo-screen-capture';
import pLimit from 'p-limit';

import type { PhoneOs } from './platform';

export function phoneScreen(
  brightness: typeof Brightness,
  wake: typeof KeepAwake,
  capture: typeof ScreenCapture,
  os: PhoneOs,
): Screen {
  // In order, or a quick way in and out would save full brightness as the level to return to.
  const inTurn = pLimit(1);
  let levelBefore: number | null = null;
  let blurOn = false;
  let tags = 0;
  const newTag = (): string => `tuckbox-${(tags += 1)}`;

  return {
    brighten: () =>
      inTurn(async () => {
        // Android returns to the system's own level, and needs none saved.
        levelBefore ??= os === 'ios' ? await brightness.getBrightnessAsync() : 0;
        await brightness.setBrightnessAsync(1);
      }),
    restoreBrightness: () =>
      inTurn(async () => {
        if (levelBefore === null) return;
        await (os === 'android'
          ? brightness.restoreSystemBrightnessAsync()
          : brightness.setBrightnessAsync(levelBefore));
        levelBefore = null;
      }),
    keepAwake() {
      const tag = newTag();
      const active = settle(() => wake.activateKeepAwakeAsync(tag));
      return () => void active.then(() => settle(() => wake.deactivateKeepAwake(tag)));
    },
    async blockCapture() {
      // The library acts once for each key. Android's block ends with the activity, so it is renewed.
      await capture.preventScreenCaptureAsync(os === 'android' ? newTag() : 'tuckbox');
      if (os === 'android' || blurOn) return;
      await capture.enableAppSwitcherProtectionAsync(1);
      blurOn = true;
    },
  };
}
