import { openBackup } from '@tuckbox/core/backup/envelope';
import type { ImportCounts } from '@tuckbox/core/backup/import';
import { readScan } from '@tuckbox/core/barcodes/scan';
import { passphraseOf, slipIn } from '@tuckbox/core/transfer/code';
import { collect, type Incoming, isComplete, payloadOf } from '@tuckbox/core/transfer/receive';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { restore } from '../../backup/actions';
import { useJob } from '../../backup/useJob';
import { buzz } from '../../feedback/buzz';
import { showFault } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { useTransferClock } from '../../transfer/useTransferClock';
import { Imported } from '../backup/Imported';
import { JobScreen } from '../backup/JobScreen';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { ProgressBar } from '../kit/Progress';
import { Screen } from '../kit/Screen';
import { Txt } from '../kit/Txt';
import { CameraScreen } from '../scanner/CameraScreen';
import { TimedOut } from './TimedOut';

const QR_ONLY = ['qr'] as const;

interface Props {
  readonly onImported: (counts: ImportCounts) => void;
}

function CodeEntry({ incoming, onImported }: Props & { readonly incoming: Incoming }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const go = useGo();
  const job = useJob();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  useEffect(() => buzz('success'), []);

  async function submit(): Promise<void> {
    const result = await job.start(async (pace) => {
      const backup = await openBackup(
        session.device.crypto,
        payloadOf(incoming),
        passphraseOf(code),
      );
      return restore(session, backup, 'merge', pace);
    });
    if (result.ok) {
      onImported(result.value);
      return;
    }
    const slip = slipIn(code);
    const wrongCode = result.fault === 'backup-unreadable';
    setError(
      wrongCode ? t(`transfer.slips.${slip.kind}`, { ...slip }) : showFault(t, result.fault),
    );
  }

  if (job.progress !== null) return <JobScreen title={t('backup.importing')} job={job} />;
  return (
    <Screen
      title={t('transfer.receive')}
      onBack={go.back}
      footer={<Button label={t('transfer.import')} onPress={submit} />}>
      <Txt tone="soft">{t('transfer.codeBody')}</Txt>
      <Field
        mono
        multiline
        autoCapitalize="none"
        label={t('transfer.code')}
        error={error}
        value={code}
        onChangeText={setCode}
      />
    </Screen>
  );
}

function Receiving({ onImported }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const secondsLeft = useTransferClock();
  const [incoming, setIncoming] = useState<Incoming | null>(null);

  if (secondsLeft === 0) return <TimedOut role="receive" />;
  if (incoming && isComplete(incoming)) {
    return <CodeEntry incoming={incoming} onImported={onImported} />;
  }

  const status = (
    <>
      {incoming && (
        <ProgressBar
          label={t('transfer.receive')}
          done={incoming.received / incoming.parts.length}
        />
      )}
      <Txt tone="soft" className="text-center">
        {incoming
          ? t('transfer.progress', { received: incoming.received, total: incoming.parts.length })
          : t('transfer.receiveHint')}
      </Txt>
    </>
  );
  return (
    <CameraScreen
      title={t('transfer.receive')}
      formats={QR_ONLY}
      aspect={1}
      onScan={(scan) => setIncoming((state) => collect(state, readScan(scan)?.value ?? ''))}
      onBack={go.back}
      status={status}
      alternatives={
        incoming ? (
          <Button
            look="bordered"
            label={t('transfer.restart')}
            onPress={() => go.instead('/receive')}
          />
        ) : (
          <Button
            look="bordered"
            label={t('transfer.tryBackup')}
            onPress={() => go.instead('/import')}
          />
        )
      }
    />
  );
}

export function ReceiveScreen(): ReactNode {
  const [counts, setCounts] = useState<ImportCounts>();
  return counts ? <Imported counts={counts} /> : <Receiving onImported={setCounts} />;
}
