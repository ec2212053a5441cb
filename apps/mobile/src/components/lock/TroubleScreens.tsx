/** What shows when a launch or an unlock finds something wrong. None of them changes anything unasked. */
import type { FaultCode } from '@tuckbox/core/faults';
import type { Access } from '@tuckbox/core/storage/vault';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { reported } from '../../feedback/notify';
import { showFault } from '../../i18n/format';
import { useWallet } from '../../lock/useWallet';
import { Button } from '../kit/Button';
import { useAsk } from '../kit/Dialog';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';

interface EraseProps {
  readonly label: string;
  readonly onErase: () => Promise<void>;
}

function EraseButton({ label, onErase }: EraseProps): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  async function confirm(): Promise<void> {
    const question = { title: t('trouble.eraseTitle'), body: t('trouble.eraseBody') };
    if (await ask({ ...question, yes: t('trouble.eraseAction') })) await onErase();
  }
  return <Button look="danger" label={label} onPress={confirm} />;
}

export function Unavailable({ fault }: { readonly fault: FaultCode }): ReactNode {
  const { t } = useTranslation();
  const { launch } = useWallet();
  return (
    <Screen>
      <Message icon="lock" title={t('trouble.unavailable')} body={showFault(t, fault)}>
        <Button label={t('actions.retry')} onPress={launch} />
      </Message>
    </Screen>
  );
}

export function KeysLost(): ReactNode {
  const { t } = useTranslation();
  const { launch, keyring } = useWallet();
  async function erase(): Promise<void> {
    if (reported(await keyring.eraseUnopenable())) await launch();
  }
  return (
    <Screen>
      <Message
        icon="key"
        tone="danger"
        title={t('trouble.keysLost')}
        body={t('trouble.keysLostBody')}>
        <Button label={t('actions.retry')} onPress={launch} />
        <EraseButton label={t('trouble.erase')} onErase={erase} />
      </Message>
    </Screen>
  );
}

interface BrokenProps {
  readonly fault: FaultCode;
  readonly access: Access;
}

export function BrokenVault({ fault, access }: BrokenProps): ReactNode {
  const { t } = useTranslation();
  const { lock, startAfresh } = useWallet();
  const body = t('trouble.brokenBody', { cause: showFault(t, fault) });
  return (
    <Screen>
      <Message icon="warning" tone="danger" title={t('trouble.broken')} body={body}>
        <Button label={t('actions.retry')} onPress={lock} />
        <EraseButton label={t('trouble.startFresh')} onErase={() => startAfresh(access)} />
      </Message>
    </Screen>
  );
}
