import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWallet } from '../../lock/useWallet';
import type { CameraProps } from '../../ports';
import { useCameraAccess } from '../../scanner/useCameraAccess';
import { PALETTES, WHITE } from '../../theme/tokens';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';
import { Spoken } from '../kit/Spoken';
import { NO_SIZE, Stage } from '../kit/Stage';
import { Window } from '../kit/Window';

interface Props extends Omit<CameraProps, 'onFail'> {
  readonly title: string;
  readonly onBack: () => void;
  /** The window's width over its height. */
  readonly aspect: number;
  /** A hint or progress, under the preview. */
  readonly status: ReactNode;
  /** Ways on that need no scan. They show even when the camera is refused. */
  readonly alternatives: ReactNode;
}

export function CameraScreen({
  title,
  onBack,
  aspect,
  status,
  alternatives,
  ...camera
}: Props): ReactNode {
  const { t } = useTranslation();
  const { scanner, system } = useWallet().device;
  const allowed = useCameraAccess();
  const [stage, setStage] = useState(NO_SIZE);
  const [failed, setFailed] = useState(false);

  if (allowed === false) {
    return (
      <Screen title={title} onBack={onBack}>
        <Message icon="cameraOff" title={t('scanner.denied')} body={t('scanner.deniedBody')}>
          <Button label={t('actions.openSettings')} onPress={() => system.openSettings()} />
          {alternatives}
        </Message>
      </Screen>
    );
  }
  const footer = (
    <>
      <View className="gap-2 pb-1">{status}</View>
      {alternatives}
    </>
  );
  return (
    <Screen fixed title={title} onBack={onBack} footer={footer}>
      <Stage className="flex-1" onSize={setStage}>
        <View className="flex-1" style={{ backgroundColor: PALETTES.light.ink }}>
          {allowed && <scanner.Camera {...camera} onFail={() => setFailed(true)} />}
        </View>
        <Window stage={stage} aspect={aspect} />
        {failed && (
          <View className="absolute inset-0 items-center justify-center px-10">
            <Spoken color={WHITE}>{t('scanner.failed')}</Spoken>
          </View>
        )}
      </Stage>
    </Screen>
  );
}
