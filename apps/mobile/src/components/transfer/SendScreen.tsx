import type { Result } from '@tuckbox/core/faults';
import { TRANSFER_SECONDS } from '@tuckbox/core/transfer/frames';
import {
  estimateSeconds,
  type Outgoing,
  prepareTransfer,
  TYPICAL_FRAME_MS,
} from '@tuckbox/core/transfer/send';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJob } from '../../backup/useJob';
import { showDuration, showFault, showSize } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { useTransferClock } from '../../transfer/useTransferClock';
import { JobScreen } from '../backup/JobScreen';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';
import { Guarded } from '../lock/Reauthenticate';
import { Broadcast } from './Broadcast';
import { TimedOut } from './TimedOut';

interface AdviceProps {
  readonly body: string;
  readonly children?: ReactNode;
}

function BackupAdvice({ body, children }: AdviceProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('transfer.send')} onBack={go.back}>
      <Message icon="file" title={t('transfer.tryBackup')} body={body}>
        <Button label={t('backup.export')} onPress={() => go.instead('/export')} />
        {children}
      </Message>
    </Screen>
  );
}

function Sending({ outgoing }: { readonly outgoing: Outgoing }): ReactNode {
  const secondsLeft = useTransferClock();
  return secondsLeft > 0 ? (
    <Broadcast outgoing={outgoing} secondsLeft={secondsLeft} />
  ) : (
    <TimedOut role="send" />
  );
}

function Send(): ReactNode {
  const { t } = useTranslation();
  const { device, vault } = useSession();
  const go = useGo();
  const job = useJob();
  const [prepared, setPrepared] = useState<Result<Outgoing>>();
  const [insists, setInsists] = useState(false);

  const prepare = useEffectEvent(() =>
    job.start((pace) => prepareTransfer(device.crypto, vault, pace)),
  );
  useEffect(() => void prepare().then(setPrepared), []);

  if (!prepared) {
    return <JobScreen title={t('transfer.preparing')} job={{ ...job, cancel: go.back }} />;
  }
  if (!prepared.ok) return <BackupAdvice body={showFault(t, prepared.fault)} />;

  const outgoing = prepared.value;
  const estimate = estimateSeconds(outgoing.frameCount, TYPICAL_FRAME_MS);
  if (estimate <= TRANSFER_SECONDS || insists) return <Sending outgoing={outgoing} />;
  const body = t('transfer.tooSlow', {
    size: showSize(t, outgoing.size),
    duration: showDuration(t, estimate),
    limit: showDuration(t, TRANSFER_SECONDS),
  });
  return (
    <BackupAdvice body={body}>
      <Button look="bordered" label={t('transfer.sendAnyway')} onPress={() => setInsists(true)} />
    </BackupAdvice>
  );
}

export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Guarded title={t('transfer.send')}>
      <Send />
    </Guarded>
  );
}
