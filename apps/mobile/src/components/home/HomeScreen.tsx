import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { reported } from '../../feedback/notify';
import { discardDraft } from '../../items/actions';
import { useWallet } from '../../lock/useWallet';
import { draftIdsOf } from '../../session/session';
import { useGo } from '../../session/useGo';
import { useSession, useSessionState } from '../../session/useSession';
import { useAskToDiscard } from '../editor/useAskToDiscard';
import { Button, IconButton } from '../kit/Button';
import { Message } from '../kit/Message';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Scroller } from '../kit/Scroller';
import { CardList } from './CardList';
import { useAddSheet } from './useAddSheet';

function DraftNotice(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const go = useGo();
  const askToDiscard = useAskToDiscard();
  const itemId = useSessionState((state) => draftIdsOf(state)[0]);
  if (itemId === undefined) return null;

  const discard = async (): Promise<void> => {
    if (await askToDiscard()) reported(await discardDraft(session, itemId));
  };
  const actions = [
    { label: t('home.resume'), onPress: () => go.to('/editor', { itemId }) },
    { label: t('actions.discard'), onPress: discard },
  ];
  return (
    <View className="px-4 pb-3">
      <Notice icon="edit" tone="accent" text={t('home.draft')} actions={actions} />
    </View>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { lock } = useWallet();
  const go = useGo();
  const add = useAddSheet();
  const empty = useSessionState((state) => state.entries.length === 0);

  const actions = (
    <>
      <IconButton icon="lock" label={t('lock.now')} onPress={lock} />
      <IconButton icon="add" label={t('home.add')} onPress={add} prominent />
    </>
  );
  return (
    <Screen tab fixed title={t('appName')} actions={actions}>
      <DraftNotice />
      {empty ? (
        <Scroller className="p-4 pt-0">
          <Message title={t('home.empty')} body={t('home.emptyBody')}>
            <Button icon="add" label={t('home.addFirst')} onPress={add} />
            <View>
              <Button look="bare" label={t('home.restore')} onPress={() => go.to('/import')} />
              <Button look="bare" label={t('transfer.receive')} onPress={() => go.to('/receive')} />
            </View>
          </Message>
        </Scroller>
      ) : (
        <CardList />
      )}
    </Screen>
  );
}
