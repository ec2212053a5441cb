import type { FaultCode, Result } from '@tuckbox/core/faults';
import type { Access, VaultId } from '@tuckbox/core/storage/vault';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buzz } from '../../feedback/buzz';
import { showCountdown, showFault } from '../../i18n/format';
import { useLockout } from '../../lock/useLockout';
import { useWallet, useWalletState } from '../../lock/useWallet';
import { Txt } from '../kit/Txt';
import { PinError, PinPad } from './PinPad';

type Attempt = () => Promise<Result<Access>>;

interface Props {
  readonly heading: ReactNode;
  /** The one vault whose PIN is accepted. Without it, either's is. */
  readonly only?: VaultId;
  /** Makes the attempt and acts on it. */
  readonly onAttempt: (attempt: Attempt) => Promise<Result<unknown>>;
}

/** Asks for an existing PIN or biometrics, under the lockout. */
export function PinChallenge({ heading, only, onAttempt }: Props): ReactNode {
  const { t } = useTranslation();
  const { keyring, store, excused } = useWallet();
  const biometricsOn = useWalletState((state) => state.biometricsOn) && only !== 'decoy';
  const sensor = useWalletState((state) => (state.sensor === 'face' ? 'face' : 'fingerprint'));
  const { seconds, refresh } = useLockout();
  const [fault, setFault] = useState<FaultCode>();
  const waiting = seconds > 0;

  async function submit(attempt: Attempt): Promise<void> {
    setFault(undefined);
    const result = await onAttempt(attempt);
    if (result.ok) return;
    if (result.fault === 'biometrics-changed') store.setState({ biometricsOn: false });
    buzz('error');
    await refresh();
    if (result.fault !== 'locked-out') setFault(result.fault);
  }

  const biometricKey = {
    icon: sensor,
    label: t(`pin.${sensor}`),
    onPress: () => submit(() => excused(() => keyring.tryBiometrics(t('pin.biometricPrompt')))),
  } as const;

  const countdown = (
    <>
      <PinError text={t('pin.lockedOut')} />
      <Txt role="timer" type="action">
        {t('pin.countdown', { time: showCountdown(seconds) })}
      </Txt>
    </>
  );

  return (
    <PinPad
      // Drops digits that were typed as the lockout began.
      key={String(waiting)}
      heading={heading}
      status={waiting ? countdown : <PinError text={fault && showFault(t, fault)} />}
      disabled={waiting}
      extraKey={biometricsOn ? biometricKey : undefined}
      onPin={(pin) => submit(() => keyring.tryPin(pin, only))}
    />
  );
}
