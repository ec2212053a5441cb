import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reported } from '../../feedback/notify';
import { useWallet, useWalletState } from '../../lock/useWallet';
import { useSession } from '../../session/useSession';
import { setBiometrics } from '../../settings/actions';
import { Row, ToggleRow } from '../kit/Row';
import { useReauthenticate } from '../lock/Reauthenticate';

export function BiometricsRow(): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet();
  const session = useSession();
  const reauthenticate = useReauthenticate();
  const sensor = useWalletState((state) => state.sensor);
  const on = useWalletState((state) => state.biometricsOn);
  const pinJustChosen = useWalletState((state) => state.offeringBiometrics);
  if (sensor === 'none') return null;

  const title = t(`settings.biometrics.${sensor}`);
  const icon = sensor === 'face' ? 'face' : 'fingerprint';
  if (sensor === 'not-enrolled' && !on) {
    const openSettings = (): Promise<void> => wallet.device.system.openSettings();
    return (
      <Row icon={icon} title={title} detail={t('settings.notEnrolled')} onPress={openSettings} />
    );
  }

  async function toggle(): Promise<void> {
    const allowed = on || pinJustChosen || (await reauthenticate(title));
    if (allowed) reported(await setBiometrics(wallet, session, !on));
  }
  return <ToggleRow icon={icon} title={title} checked={on} onPress={toggle} />;
}
