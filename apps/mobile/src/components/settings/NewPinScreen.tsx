import type { Result } from '@tuckbox/core/faults';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { notify, reported } from '../../feedback/notify';
import { useWallet, useWalletState } from '../../lock/useWallet';
import { useGo } from '../../session/useGo';
import { useSession, useSessionState } from '../../session/useSession';
import { setBiometrics } from '../../settings/actions';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { NewPin } from '../lock/NewPin';
import { Guarded } from '../lock/Reauthenticate';

function ChangePin(): ReactNode {
  const { t } = useTranslation();
  const { keyring } = useWallet();
  const { access, within } = useSession();
  const go = useGo();

  async function change(pin: string): Promise<Result> {
    const result = await within(keyring.changePin(access, pin));
    if (result.ok) {
      notify(t('settings.pinChanged'));
      go.back();
    }
    return result;
  }

  return (
    <Screen roomy title={t('settings.changePin')} onBack={go.back}>
      <NewPin title={t('settings.newPin')} hint={t('firstRun.chooseHint')} onChosen={change} />
    </Screen>
  );
}

function DecoyReady(): ReactNode {
  const { t } = useTranslation();
  const wallet = useWallet();
  const session = useSession();
  const go = useGo();
  const biometricsOn = useWalletState((state) => state.biometricsOn);
  const turnOff = async (): Promise<boolean> =>
    reported(await setBiometrics(wallet, session, false));
  return (
    <Screen footer={<Button label={t('actions.done')} onPress={go.back} />}>
      <Message icon="decoy" title={t('decoy.ready')} body={t('decoy.fill')}>
        {biometricsOn ? (
          <Notice
            text={t('decoy.biometricsOn')}
            actions={[{ label: t('decoy.turnOff'), onPress: turnOff }]}
          />
        ) : (
          <Notice icon="info" tone="accent" text={t('decoy.biometricsOff')} />
        )}
      </Message>
    </Screen>
  );
}

function SetDecoyPin(): ReactNode {
  const { t } = useTranslation();
  const { keyring } = useWallet();
  const { access } = useSession();
  const go = useGo();
  const [done, setDone] = useState(false);

  async function set(pin: string): Promise<Result> {
    const result = await keyring.setDecoyPin(access, pin);
    setDone(result.ok);
    return result;
  }

  if (done) return <DecoyReady />;
  return (
    <Screen roomy title={t('decoy.set')} onBack={go.back}>
      <NewPin title={t('decoy.choose')} hint={t('decoy.chooseHint')} onChosen={set} />
    </Screen>
  );
}

/** One route serves both, so that no address tells of the decoy. */
export function NewPinScreen(): ReactNode {
  const { t } = useTranslation();
  const decoy = useSessionState((state) => state.settingDecoyPin);
  return (
    <Guarded title={t(decoy ? 'decoy.set' : 'settings.changePin')}>
      {decoy ? <SetDecoyPin /> : <ChangePin />}
    </Guarded>
  );
}
