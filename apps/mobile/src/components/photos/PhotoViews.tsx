/** Photos are shown from memory with React Native's Image, which writes no data URI to disk. */
import type { Side } from '@tuckbox/core/items/item';
import { CARD_ASPECT } from '@tuckbox/core/photos/crop';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageURISource, View } from 'react-native';

import { useOverlay } from '../../feedback/overlays';
import { IconButton } from '../kit/Button';
import { Screen } from '../kit/Screen';
import { NO_SIZE, Stage } from '../kit/Stage';
import { type Press, Tap } from '../kit/Tap';

interface Shown {
  readonly side: Side;
  /** Base64. */
  readonly jpeg: string;
}

const sourceOf = (jpeg: string): ImageURISource => ({ uri: `data:image/jpeg;base64,${jpeg}` });

export function Thumbnail({ side, jpeg, onPress }: Shown & { readonly onPress: Press }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tap grow aria-label={t(`photos.${side}`)} onPress={onPress}>
      <View
        className="overflow-hidden rounded-row border border-rule bg-well"
        style={{ aspectRatio: CARD_ASPECT }}>
        <Image source={sourceOf(jpeg)} className="flex-1" accessibilityIgnoresInvertColors />
      </View>
    </Tap>
  );
}

function Viewer({ side, jpeg, onClose }: Shown & { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [{ width, height }, setStage] = useState(NO_SIZE);
  const [turned, setTurned] = useState(false);
  const turn = (
    <IconButton icon="turn" label={t('barcode.turn')} onPress={() => setTurned(!turned)} />
  );
  const sideways = {
    width: height,
    height: width,
    left: (width - height) / 2,
    top: (height - width) / 2,
    transform: [{ rotate: '90deg' }],
  };
  return (
    <Screen fixed title={t(`photos.${side}`)} onBack={onClose} actions={turn}>
      <Stage className="flex-1" onSize={setStage}>
        <Image
          source={sourceOf(jpeg)}
          aria-label={t(`photos.${side}`)}
          resizeMode="contain"
          accessibilityIgnoresInvertColors
          style={turned ? sideways : { width, height }}
        />
      </Stage>
    </Screen>
  );
}

/** Shows a photo full-screen. It closes when its caller unmounts, as when a card masks itself. */
export function usePhotoViewer(): (photo: Shown) => Promise<unknown> {
  const open = useOverlay();
  const [gone] = useState(() => new AbortController());
  useEffect(() => () => gone.abort(), [gone]);
  return async (photo) =>
    gone.signal.aborted ||
    open((close) => {
      gone.signal.addEventListener('abort', () => close());
      return <Viewer {...photo} onClose={close} />;
    });
}
