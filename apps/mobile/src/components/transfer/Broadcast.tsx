import { TRANSFER_SECONDS } from '@tuckbox/core/transfer/frames';
import { estimateSeconds, type Outgoing } from '@tuckbox/core/transfer/send';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useTillLight } from '../../barcode/useTillLight';
import { showCountdown, showDuration, showSize } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import { BLACK, WHITE } from '../../theme/tokens';
import { useFrameLoop } from '../../transfer/useFrameLoop';
import { Fact } from '../kit/Fact';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { NO_SIZE, Stage } from '../kit/Stage';
import { Surface } from '../kit/Surface';
import { Txt } from '../kit/Txt';

/** Leaves a quiet zone of at least four modules around a full frame. */
const SHARE_OF_STAGE = 0.92;

function Frame({ text }: { readonly text: string }): ReactNode {
  const { t } = useTranslation();
  const [stage, setStage] = useState(NO_SIZE);
  const size = Math.floor(stage.width * SHARE_OF_STAGE);
  return (
    <Stage className="aspect-square w-full max-w-[420px] self-center" onSize={setStage}>
      <View
        accessible
        role="img"
        aria-label={t('transfer.frame')}
        accessibilityIgnoresInvertColors
        className="flex-1 items-center justify-center"
        style={{ backgroundColor: WHITE }}>
        {size > 0 && (
          <QRCode value={text} ecl="L" size={size} color={BLACK} backgroundColor={WHITE} />
        )}
      </View>
    </Stage>
  );
}

function Words({ code }: { readonly code: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Surface
      role="list"
      aria-label={t('transfer.code')}
      className="flex-row flex-wrap gap-y-1 px-4 py-3">
      {code.map((word, index) => (
        <View key={index} role="listitem" className="w-1/2 flex-row items-baseline">
          <Txt type="tag" tone="faint" className="min-w-5">
            {index + 1}
          </Txt>
          <Txt type="number" maxFontSizeMultiplier={1.3}>
            {word}
          </Txt>
        </View>
      ))}
    </Surface>
  );
}

interface Props {
  readonly outgoing: Outgoing;
  readonly secondsLeft: number;
}

/** The looping frames, with the code and the times. */
export function Broadcast({ outgoing, secondsLeft }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { shown, frameMs } = useFrameLoop();
  const estimate = estimateSeconds(outgoing.frameCount, frameMs);
  useTillLight();
  return (
    <Screen title={t('transfer.send')} onBack={go.back}>
      <View className="gap-3">
        <Frame text={outgoing.frame(shown % outgoing.frameCount)} />
        <Txt type="detail" tone="soft">
          {t('transfer.sendHint')}
        </Txt>
        <Words code={outgoing.code} />
      </View>
      <View className="flex-row flex-wrap justify-between gap-4 px-1">
        <Fact label={t('transfer.size')} value={showSize(t, outgoing.size)} />
        <Fact label={t('transfer.estimate')} value={showDuration(t, estimate)} />
        <Fact mono label={t('transfer.timeLeft')} value={showCountdown(secondsLeft)} />
      </View>
      {estimate > TRANSFER_SECONDS && (
        <Notice
          text={t('transfer.mayNotFinish')}
          actions={[{ label: t('backup.export'), onPress: () => go.instead('/export') }]}
        />
      )}
    </Screen>
  );
}
