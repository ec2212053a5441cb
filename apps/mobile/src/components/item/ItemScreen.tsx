import { changeTime, type Item } from '@tuckbox/core/items/item';
import { loadItem } from '@tuckbox/core/storage/items';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { notify, reported } from '../../feedback/notify';
import { amend, remove } from '../../items/actions';
import { useReveal } from '../../items/useReveal';
import { useGo } from '../../session/useGo';
import { useLoaded } from '../../session/useLoaded';
import { useSession } from '../../session/useSession';
import { Button, IconButton } from '../kit/Button';
import { useAsk } from '../kit/Dialog';
import { Screen } from '../kit/Screen';
import { useReauthenticate } from '../lock/Reauthenticate';
import { StoredPhotos } from '../photos/StoredPhotos';
import { LoadedView } from '../shell/LoadedView';
import { HeroCard } from './HeroCard';
import { ItemFacts } from './ItemFacts';
import { RevealButton } from './RevealButton';

function ItemActions({ item }: { readonly item: Item }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const go = useGo();
  const ask = useAsk();

  async function toggleFavourite(): Promise<void> {
    const result = await amend(session, item.id, (stored) => ({
      ...stored,
      favorite: !stored.favorite,
      updatedAt: changeTime(stored, session.device.clock.now()),
    }));
    reported(result);
  }

  async function confirmDelete(): Promise<void> {
    const question = {
      title: t('item.deleteTitle'),
      body: t('item.deleteBody'),
      yes: t('item.delete'),
    };
    if ((await ask(question)) && reported(await remove(session, item.id))) {
      notify(t('item.deleted'));
      go.back();
    }
  }

  return (
    <>
      <IconButton
        icon="star"
        filled={item.favorite}
        tone={item.favorite ? 'accent' : 'ink'}
        label={t(item.favorite ? 'item.unfavour' : 'item.favour')}
        onPress={toggleFavourite}
      />
      <IconButton
        icon="edit"
        label={t('item.edit')}
        onPress={() => go.to('/editor', { itemId: item.id })}
      />
      <IconButton icon="trash" label={t('item.delete')} onPress={confirmDelete} />
    </>
  );
}

function ItemDetail({ item }: { readonly item: Item }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const reauthenticate = useReauthenticate();
  const { revealed, reveal, hide } = useReveal(item.id, () => reauthenticate(t('item.reveal')));
  const secret = item.details.kind === 'payment';
  const masked = secret && !revealed;

  const showBarcode = (
    <Button
      icon="barcode"
      label={t('item.showBarcode')}
      onPress={() => go.to('/barcode', { itemId: item.id })}
    />
  );
  return (
    <Screen
      onBack={go.back}
      actions={<ItemActions item={item} />}
      footer={item.barcode && showBarcode}
      ruled>
      <View className="gap-3">
        <HeroCard item={item} masked={masked} />
        {masked && <RevealButton label={t('item.reveal')} onPress={reveal} />}
        {secret && revealed && (
          <Button look="bordered" icon="hide" label={t('item.hide')} onPress={hide} />
        )}
      </View>
      <View className="gap-4 px-1">
        <ItemFacts item={item} masked={masked} />
        {!masked && <StoredPhotos itemId={item.id} />}
      </View>
    </Screen>
  );
}

export function ItemScreen(): ReactNode {
  return (
    <LoadedView loaded={useLoaded(loadItem)}>{(item) => <ItemDetail item={item} />}</LoadedView>
  );
}
