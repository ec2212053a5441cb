import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWallet, useWalletState } from '../../lock/useWallet';
import { BoxArt } from '../kit/BoxArt';
import { Button } from '../kit/Button';
import { Icon } from '../kit/Icon';
import { Point } from '../kit/Point';
import { Screen } from '../kit/Screen';
import { Txt } from '../kit/Txt';
import { BiometricsRow } from '../settings/BiometricsRow';
import { NewPin } from './NewPin';
import { RootWarning } from './RootWarning';

interface StepProps {
  readonly step: number;
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

function Step({ step, footer, children }: StepProps): ReactNode {
  const { t } = useTranslation();
  const steps = useWalletState(({ sensor }) => (sensor === 'none' ? 2 : 3));
  return (
    <Screen roomy footer={footer}>
      <View
        accessible
        role="img"
        aria-label={t('firstRun.step', { step, steps })}
        className="flex-row justify-center gap-2 pt-3">
        {Array.from({ length: steps }, (_, index) => (
          <View
            key={index}
            className={`h-2 rounded-full ${index + 1 === step ? 'w-6' : 'w-2'} ${index < step ? 'bg-accent' : 'bg-rule'}`}
          />
        ))}
      </View>
      {children}
    </Screen>
  );
}

export function FirstRun(): ReactNode {
  const { t } = useTranslation();
  const { setUp, device } = useWallet();
  const [started, setStarted] = useState(false);
  useEffect(
    () => (started ? device.system.onBack(() => setStarted(false)) : undefined),
    [started, device],
  );

  if (started) {
    // It stands where the button was, so that a double tap on that types no digit.
    const caution = (
      <Txt tone="soft" className="py-3 text-center">
        {t('firstRun.noReset')}
      </Txt>
    );
    return (
      <Step step={2} footer={caution}>
        <NewPin title={t('firstRun.choose')} hint={t('firstRun.chooseHint')} onChosen={setUp} />
      </Step>
    );
  }
  return (
    <Step step={1} footer={<Button label={t('firstRun.start')} onPress={() => setStarted(true)} />}>
      <RootWarning />
      <View className="grow justify-center gap-4">
        <View className="grow items-center justify-center">
          <BoxArt size={220} />
        </View>
        <Txt role="heading" type="display">
          {t('firstRun.title')}
        </Txt>
        <Point icon="offline" text={t('firstRun.offline')} />
        <Point icon="lock" text={t('firstRun.encrypted')} />
        <Point icon="export" text={t('firstRun.backup')} />
      </View>
    </Step>
  );
}

/** The last step. The vault is open by now, so auto-lock already applies. */
export function BiometricsOffer(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWallet();
  const face = useWalletState(({ sensor }) => sensor === 'face');
  const finish = (): void => store.setState({ offeringBiometrics: false });
  return (
    <Step step={3} footer={<Button label={t('firstRun.finish')} onPress={finish} />}>
      <View className="grow items-center justify-center">
        <View className="rounded-full bg-well p-9">
          <Icon name={face ? 'face' : 'fingerprint'} size={64} tone="accent" />
        </View>
      </View>
      <View className="gap-2">
        <Txt role="heading" type="display">
          {t('firstRun.biometricsTitle')}
        </Txt>
        <Txt type="lead" tone="soft">
          {t('firstRun.biometricsHint')}
        </Txt>
      </View>
      <BiometricsRow />
    </Step>
  );
}
