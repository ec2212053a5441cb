import type { Result } from '@tuckbox/core/faults';
import { saveSettings, type Settings } from '@tuckbox/core/storage/settings';
import { getI18n } from 'react-i18next';

import type { Wallet } from '../lock/wallet';
import type { Session } from '../session/session';

export function changeSettings(
  { vault, store, run }: Session,
  change: Partial<Settings>,
): Promise<Result> {
  return run(async () => store.setState({ settings: await saveSettings(vault, change) }));
}

export async function setBiometrics(
  { keyring, store, excused }: Wallet,
  { access, within }: Session,
  on: boolean,
): Promise<Result> {
  const change = on
    ? excused(() => keyring.turnOnBiometrics(access, getI18n().t('pin.biometricPrompt')))
    : keyring.turnOffBiometrics(access);
  if ((await change).ok) store.setState({ biometricsOn: on });
  return within(change);
}

/** In the decoy this empties the decoy alone. In the real vault it erases everything. */
export async function deleteAllData(wallet: Wallet, { access }: Session): Promise<Result> {
  if (access.vaultId === 'decoy') {
    await wallet.startAfresh(access);
    return { ok: true, value: undefined };
  }
  const result = await wallet.keyring.beginErasing(access);
  if (result.ok) await wallet.launch();
  return result;
}
