import type { System } from '@tuckbox/core/ports';
import type * as Linking from 'expo-linking';
import type JailMonkey from 'jail-monkey';
import type { BackHandler } from 'react-native';

export function phoneSystem(
  detector: typeof JailMonkey,
  linking: typeof Linking,
  back: typeof BackHandler,
): System {
  return {
    isRooted() {
      // jail-monkey throws when it is not linked, and a warning must never block the app.
      try {
        return detector.isJailBroken();
      } catch {
        return false;
      }
    },
    openSettings: () => linking.openSettings(),
    onBack(listener) {
      const subscription = back.addEventListener('hardwareBackPress', () => {
        listener();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
