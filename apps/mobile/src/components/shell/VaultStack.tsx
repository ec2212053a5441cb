import { Stack, usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useWallet, useWalletState } from '../../lock/useWallet';
import { useReminderUpkeep } from '../../reminders/useReminderUpkeep';
import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { usePalette } from '../../theme/Theme';
import { useAsk } from '../kit/Dialog';

/** The work that goes on behind every vault screen. */
function Upkeep(): null {
  const { t } = useTranslation();
  const wallet = useWallet();
  const { store } = useSession();
  const go = useGo();
  const ask = useAsk();

  const path = usePathname();
  useEffect(() => store.setState({ path }), [store, path]);

  const remindersWanted = useWalletState((state) => state.remindersWanted);
  useEffect(() => {
    if (!remindersWanted) return;
    wallet.store.setState({ remindersWanted: false });
    if (path !== '/reminders') go.toTab('/reminders');
  }, [remindersWanted, wallet, path, go]);

  useReminderUpkeep(() =>
    ask({
      title: t('reminders.askTitle'),
      body: t('reminders.askBody'),
      yes: t('reminders.turnOn'),
      no: t('reminders.notNow'),
      harmless: true,
    }),
  );
  return null;
}

export function VaultStack(): ReactNode {
  const { paper } = usePalette();
  return (
    <>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: paper } }} />
      <Upkeep />
    </>
  );
}
