import type { Presence } from '@tuckbox/core/ports';
import type { AppState } from 'react-native';

import type { PhoneOs } from './platform';

export function phonePresence(appState: typeof AppState, os: PhoneOs): Presence {
  return {
    onChange(listener) {
      const subscriptions = [
        appState.addEventListener('change', (state) => listener(state === 'active')),
      ];
      // Some launchers' Recents only take the focus. iOS has no such events, and says `inactive`.
      if (os === 'android') {
        subscriptions.push(
          appState.addEventListener('blur', () => listener(false)),
          appState.addEventListener('focus', () => listener(true)),
        );
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
