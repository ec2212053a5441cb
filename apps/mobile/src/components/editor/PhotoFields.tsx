import { type Side, SIDES } from '@tuckbox/core/items/item';
import { CARD_ASPECT } from '@tuckbox/core/photos/crop';
import type { PhotoSource } from '@tuckbox/core/ports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useField } from '../../editor/useField';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Row';
import { useSheet } from '../kit/Sheet';
import { Tap } from '../kit/Tap';
import { Txt } from '../kit/Txt';
import { Thumbnail, usePhotoViewer } from '../photos/PhotoViews';
import { usePhotoFlow } from '../photos/usePhotoFlow';

function PhotoField({ side }: { readonly side: Side }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const view = usePhotoViewer();
  const { takeSide } = usePhotoFlow();
  const { value, set } = useField(side);

  async function choose(): Promise<void> {
    const action = await openSheet<PhotoSource | 'view' | 'remove'>(t(`photos.${side}`), (pick) => (
      <>
        {value !== null && (
          <Row icon="reveal" title={t('photos.view')} onPress={() => pick('view')} />
        )}
        <Row icon="camera" title={t('photos.camera')} onPress={() => pick('camera')} />
        <Row icon="gallery" title={t('photos.gallery')} onPress={() => pick('gallery')} />
        {value !== null && (
          <Row danger icon="trash" title={t('photos.remove')} onPress={() => pick('remove')} />
        )}
      </>
    ));
    if (action === 'remove') set(null);
    else if (action === 'view') await view({ side, jpeg: value ?? '' });
    else if (action) set((await takeSide(action, side))?.[side] ?? value);
  }

  if (value !== null) return <Thumbnail side={side} jpeg={value} onPress={choose} />;
  return (
    <Tap grow onPress={choose}>
      <View
        className="items-center justify-center gap-1 rounded-row border border-dashed border-accent"
        style={{ aspectRatio: CARD_ASPECT }}>
        <Icon name="camera" tone="accent" />
        <Txt type="label" tone="accent" className="text-center">
          {t(`photos.add.${side}`)}
        </Txt>
      </View>
    </Tap>
  );
}

export function PhotoFields(): ReactNode {
  return (
    <View className="flex-row gap-3">
      {SIDES.map((side) => (
        <PhotoField key={side} side={side} />
      ))}
    </View>
  );
}
