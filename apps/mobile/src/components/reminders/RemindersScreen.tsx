import { agendaOf, type Expiring, type Period, SOON_DAYS } from '@tuckbox/core/reminders/agenda';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showDay } from '../../i18n/format';
import { useWallet } from '../../lock/useWallet';
import { requestNotifications, syncReminders } from '../../reminders/actions';
import { useReminderLine } from '../../reminders/useReminderLine';
import { useGo } from '../../session/useGo';
import { useSession, useSessionState } from '../../session/useSession';
import { ExpiryBadge, ItemRow } from '../item/ItemRow';
import { Button } from '../kit/Button';
import { List } from '../kit/List';
import { Message } from '../kit/Message';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Scroller } from '../kit/Scroller';
import { Txt } from '../kit/Txt';

function Banner({ hasDates }: { readonly hasDates: boolean }): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet();
  const session = useSession();
  const permission = useSessionState((state) => state.notifications);
  const failed = useSessionState((state) => state.remindersFailed);
  const off = permission === 'denied' || (permission === 'askable' && hasDates);
  if (!off && !failed) return null;

  const ask = {
    label: t('reminders.turnOn'),
    onPress: () => requestNotifications(wallet, session),
  };
  const settings = {
    label: t('actions.openSettings'),
    onPress: () => wallet.device.system.openSettings(),
  };
  const retry = { label: t('actions.retry'), onPress: () => syncReminders(session) };
  return (
    <View className="px-4 pb-1">
      {off ? (
        <Notice
          icon="bellOff"
          text={t('reminders.off')}
          actions={permission === 'askable' ? [ask, settings] : [settings]}
        />
      ) : (
        <Notice text={t('reminders.failed')} actions={[retry]} />
      )}
    </View>
  );
}

function AgendaRow({ row }: { readonly row: Period | Expiring }): ReactNode {
  const { t } = useTranslation();
  const reminderLine = useReminderLine();
  if (typeof row === 'string') {
    return (
      <Txt role="heading" type="label" tone="soft" className="px-4 pt-5">
        {t(`reminders.${row}`, { days: SOON_DAYS })}
      </Txt>
    );
  }
  return (
    <ItemRow
      entry={row}
      subtitle={showDay(row.expiry.expiresOn)}
      badge={<ExpiryBadge expiry={row.expiry} always />}
      footnote={reminderLine(row.expiry)}
    />
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const entries = useSessionState((state) => state.entries);
  const today = useSessionState((state) => state.today);
  const rows = agendaOf(entries, today);
  return (
    <Screen tab fixed title={t('tabs.reminders')}>
      <Banner hasDates={rows.length > 0} />
      {rows.length > 0 ? (
        <List
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) => <AgendaRow row={item} />}
        />
      ) : (
        <Scroller className="p-4 pt-0">
          <Message title={t('reminders.empty')} body={t('reminders.emptyBody')}>
            <Button look="bordered" label={t('reminders.toCards')} onPress={() => go.toTab('/')} />
          </Message>
        </Scroller>
      )}
    </Screen>
  );
}
