import { TRANSFER_SECONDS } from '@tuckbox/core/transfer/frames';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showDuration } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';

/** Starting over opens the route anew, so a sender is asked for the PIN again. */
export function TimedOut({ role }: { readonly role: 'send' | 'receive' }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const body = t('transfer.expiredBody', { limit: showDuration(t, TRANSFER_SECONDS) });
  return (
    <Screen title={t(`transfer.${role}`)} onBack={go.back}>
      <Message icon="timer" title={t('transfer.expired')} body={body}>
        <Button label={t('transfer.restart')} onPress={() => go.instead(`/${role}`)} />
      </Message>
    </Screen>
  );
}
