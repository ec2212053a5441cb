import type { Changes } from '@tuckbox/core/editor/form';
import { randomId } from '@tuckbox/core/random';
import { type Href, router } from 'expo-router';

import type { SessionState } from './session';
import { useSession } from './useSession';

export interface Go {
  readonly to: (path: Href, state?: Partial<SessionState>) => void;
  readonly instead: (path: Href) => void;
  readonly back: () => void;
  readonly toTab: (path: '/' | '/reminders') => void;
  readonly toNewItem: (prefill: Changes, how?: 'navigate' | 'replace') => void;
}

/** Navigation that ends with its session. The router would hold a late call for the next vault. */
export function useGo(): Go {
  const { store, device, isOpen } = useSession();

  function go(move: () => void, state: Partial<SessionState> = {}): void {
    if (!isOpen()) return;
    store.setState({ revealPassFor: null, ...state });
    move();
  }

  return {
    to: (path, state) => go(() => router.navigate(path), state),
    instead: (path) => go(() => router.replace(path)),
    back: () => go(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    toTab: (path) =>
      go(() => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path))),
    toNewItem(changes, how = 'navigate') {
      const itemId = randomId(device.crypto);
      go(() => router[how]('/editor'), { itemId, unsaved: { itemId, changes } });
    },
  };
}
