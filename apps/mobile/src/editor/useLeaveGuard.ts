import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { discardDraft } from '../items/actions';
import { useSession, useSessionState } from '../session/useSession';

/** Asks before any way out of the Editor, be it a button, Back or a swipe, would lose changes. */
export function useLeaveGuard(confirmDiscard: () => Promise<boolean>): void {
  const session = useSession();
  const navigation = useNavigation();
  const changed = useSessionState((state) => state.unsaved !== null);

  async function mayLeave(): Promise<boolean> {
    const { unsaved, saving } = session.store.getState();
    if (!unsaved) return true;
    if (saving || !(await confirmDiscard())) return false;
    await discardDraft(session, unsaved.itemId);
    return session.isOpen();
  }

  usePreventRemove(changed, ({ data }) => {
    void mayLeave().then((leave) => leave && navigation.dispatch(data.action));
  });
}
