import type { ImportCounts } from '@tuckbox/core/backup/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Notice } from '../kit/Notice';
import { Screen } from '../kit/Screen';

/** The end of an import or a received transfer. */
export function Imported({ counts }: { readonly counts: ImportCounts }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const real = useSession().access.vaultId === 'real';
  return (
    <Screen footer={<Button label={t('actions.done')} onPress={() => go.toTab('/')} />}>
      <Message
        icon="done"
        tone="success"
        title={t('backup.imported')}
        body={t('backup.counts', counts)}>
        {real && <Notice icon="info" tone="accent" text={t('backup.notCarried')} />}
      </Message>
    </Screen>
  );
}
