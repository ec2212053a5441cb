import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWallet, useWalletState } from '../../lock/useWallet';
import { Notice } from '../kit/Notice';

/** Shows on the first screen of a launch, until it is dismissed or a vault opens. */
export function RootWarning(): ReactNode {
  const { t } = useTranslation();
  const { store } = useWallet();
  const showing = useWalletState((state) => state.rootWarning);
  if (!showing) return null;
  const dismiss = (): void => store.setState({ rootWarning: false });
  return (
    <Notice text={t('lock.rooted')} actions={[{ label: t('actions.dismiss'), onPress: dismiss }]} />
  );
}
