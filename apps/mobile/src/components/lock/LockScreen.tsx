import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOverlay } from '../../feedback/overlays';
import { useWallet, useWalletState } from '../../lock/useWallet';
import { BoxArt } from '../kit/BoxArt';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Screen } from '../kit/Screen';
import { PinChallenge } from './PinChallenge';
import { PinHeading } from './PinPad';
import { RootWarning } from './RootWarning';

export function LockScreen(): ReactNode {
  const { t } = useTranslation();
  const { unlock } = useWallet();
  const biometricsOn = useWalletState((state) => state.biometricsOn);
  const rootWarning = useWalletState((state) => state.rootWarning);
  const open = useOverlay();

  const explain = (): Promise<unknown> =>
    open((close) => (
      <Dialog
        title={t('lock.forgot')}
        body={t(biometricsOn ? 'lock.forgotWithBiometrics' : 'lock.forgotWithout')}>
        <Button label={t('actions.close')} onPress={close} />
      </Dialog>
    ));

  const heading = (
    <>
      {!rootWarning && <BoxArt size={104} />}
      <PinHeading title={t('lock.title')} />
    </>
  );

  return (
    <Screen roomy>
      <RootWarning />
      <View className="grow gap-3">
        <PinChallenge heading={heading} onAttempt={unlock} />
        <Button look="bare" label={t('lock.forgot')} onPress={explain} />
      </View>
    </Screen>
  );
}
