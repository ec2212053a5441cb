import type { Side } from '@tuckbox/core/items/item';
import {
  CARD_ASPECT,
  centred,
  framedArea,
  type Gesture as Move,
  reframe,
} from '@tuckbox/core/photos/crop';
import type { PickedPhoto, Rect } from '@tuckbox/core/ports';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Close } from '../../feedback/overlays';
import { BLACK } from '../../theme/tokens';
import { Button, IconButton } from '../kit/Button';
import { Screen } from '../kit/Screen';
import { NO_SIZE, Stage } from '../kit/Stage';
import { Txt } from '../kit/Txt';
import { openingIn, Window } from '../kit/Window';

const ZOOM_STEP = 1.2;

interface Props {
  readonly photo: PickedPhoto;
  readonly side: Side;
  readonly onClose: Close<Rect>;
}

export function Cropper({ photo, side, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [stage, setStage] = useState(NO_SIZE);
  const [framing, setFraming] = useState(centred(photo));
  const move = (by: Move): void => setFraming((from) => reframe(photo, from, by));

  const opening = openingIn(stage, CARD_ASPECT);
  const area = framedArea(photo, framing);
  const scale = opening.width / area.width;
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        move({ dx: changeX / opening.width, dy: changeY / opening.width }),
      ),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ scale: scaleChange })),
  );

  const zoom = (
    <>
      <IconButton
        icon="zoomOut"
        label={t('photos.zoomOut')}
        onPress={() => move({ scale: 1 / ZOOM_STEP })}
      />
      <IconButton
        icon="zoomIn"
        label={t('photos.zoomIn')}
        onPress={() => move({ scale: ZOOM_STEP })}
      />
    </>
  );
  const whole = { x: 0, y: 0, width: photo.width, height: photo.height };
  const footer = (
    <>
      <Txt tone="soft" className="pb-1 text-center">
        {t('photos.cropHint')}
      </Txt>
      <View className="flex-row gap-2">
        <Button grow look="bordered" label={t('photos.keepWhole')} onPress={() => onClose(whole)} />
        <Button grow label={t('photos.crop')} onPress={() => onClose(area)} />
      </View>
    </>
  );
  return (
    <Screen fixed title={t(`photos.${side}`)} onBack={onClose} actions={zoom} footer={footer}>
      <Stage className="flex-1" onSize={setStage}>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={{ flex: 1, backgroundColor: BLACK }}>
            <Image
              source={{ uri: photo.uri }}
              resizeMethod="scale"
              accessibilityIgnoresInvertColors
              style={{
                position: 'absolute',
                left: opening.x - area.x * scale,
                top: opening.y - area.y * scale,
                width: photo.width * scale,
                height: photo.height * scale,
              }}
            />
          </View>
        </GestureDetector>
        <Window stage={stage} aspect={CARD_ASPECT} />
      </Stage>
    </Screen>
  );
}
