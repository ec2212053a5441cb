import type { Notice, Notifier } from '@tuckbox/core/ports';

import { createChannel } from './channel';
import type { Handset, SystemPrompt } from './handset';

export interface StandInNotifier extends Notifier {
  /** Delivers a pending notification, and taps it. */
  fire(id: string): void;
}

export function standInNotifier(handset: Handset, prompt: SystemPrompt): StandInNotifier {
  const taps = createChannel();
  const without = (id: string): Notice[] =>
    handset.getState().pending.filter((notice) => notice.id !== id);
  return {
    permission: async () => handset.getState().notifications,
    async requestPermission() {
      if (handset.getState().notifications === 'askable') {
        await prompt();
        handset.setState({ notifications: 'granted' });
      }
      return handset.getState().notifications;
    },
    pendingIds: async () => handset.getState().pending.map(({ id }) => id),
    schedule: async (notice) => handset.setState({ pending: [...without(notice.id), notice] }),
    cancel: async (id) => handset.setState({ pending: without(id) }),
    onTap: taps.listen,
    fire(id) {
      handset.setState({ pending: without(id) });
      taps.send();
    },
  };
}
