import { photoFields } from '@tuckbox/core/editor/form';
import { type Side, SIDES } from '@tuckbox/core/items/item';
import { loadPhotos } from '@tuckbox/core/storage/items';
import type { Vault } from '@tuckbox/core/storage/vault';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLoaded } from '../../session/useLoaded';
import { FaultNotice } from '../kit/Notice';
import { Txt } from '../kit/Txt';
import { Thumbnail, usePhotoViewer } from './PhotoViews';

async function loadJpegs(vault: Vault, itemId: string): Promise<Partial<Record<Side, string>>> {
  return photoFields(await loadPhotos(vault, itemId));
}

/** An item's photos. They are read only once this is mounted. */
export function StoredPhotos({ itemId }: { readonly itemId: string }): ReactNode {
  const { t } = useTranslation();
  const view = usePhotoViewer();
  const loaded = useLoaded(loadJpegs, { ofItem: itemId });
  if (loaded.state === 'error') return <FaultNotice fault={loaded.fault} />;
  if (loaded.state !== 'ready' || Object.keys(loaded.value).length === 0) return null;
  return (
    <View className="gap-2">
      <Txt type="tag" tone="soft">
        {t('photos.title')}
      </Txt>
      <View className="flex-row gap-3">
        {SIDES.map((side) => {
          const jpeg = loaded.value[side];
          if (jpeg === undefined) return null;
          return (
            <Thumbnail key={side} side={side} jpeg={jpeg} onPress={() => view({ side, jpeg })} />
          );
        })}
      </View>
    </View>
  );
}
