import { isLongEnough, MIN_PASSPHRASE_LENGTH } from '@tuckbox/core/backup/envelope';
import type { FaultCode } from '@tuckbox/core/faults';
import type { OutgoingFile } from '@tuckbox/core/ports';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { writeBackup } from '../../backup/actions';
import { useJob } from '../../backup/useJob';
import { reported } from '../../feedback/notify';
import { useWallet } from '../../lock/useWallet';
import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { changeSettings } from '../../settings/actions';
import { Button } from '../kit/Button';
import { Field } from '../kit/Field';
import { Message } from '../kit/Message';
import { FaultNotice } from '../kit/Notice';
import { Screen } from '../kit/Screen';
import { Txt } from '../kit/Txt';
import { useReauthenticate } from '../lock/Reauthenticate';
import { JobScreen } from './JobScreen';

const LENGTH = { length: MIN_PASSPHRASE_LENGTH };

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { excused } = useWallet();
  const session = useSession();
  const go = useGo();
  const job = useJob();
  const reauthenticate = useReauthenticate();
  const repeatField = useRef<TextInput>(null);
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const [fault, setFault] = useState<FaultCode>();
  const [file, setFile] = useState<OutgoingFile>();
  const tooShort = !isLongEnough(passphrase);
  const mismatch = repeated.trim() !== passphrase.trim();

  async function share(written: OutgoingFile): Promise<void> {
    reported(await session.run(() => excused(() => written.share())));
  }

  async function submit(): Promise<void> {
    setSubmitted(true);
    if (tooShort || mismatch || !(await reauthenticate(t('backup.export')))) return;
    const result = await job.start((pace) => writeBackup(session, passphrase, pace));
    if (!result.ok) {
      setFault(result.fault);
      return;
    }
    setFile(result.value);
    await changeSettings(session, { lastExportOn: session.store.getState().today });
    if (session.isOpen()) await share(result.value);
  }

  if (job.progress !== null) return <JobScreen title={t('backup.exporting')} job={job} />;
  if (file) {
    // The share sheet never says whether the file went anywhere, so neither does this.
    return (
      <Screen footer={<Button label={t('actions.done')} onPress={go.back} />}>
        <Message icon="file" title={t('backup.exported')} body={t('backup.exportedBody')}>
          <Button
            look="bordered"
            icon="export"
            label={t('backup.shareAgain')}
            onPress={() => share(file)}
          />
        </Message>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('backup.export')}
      onBack={go.back}
      footer={<Button label={t('backup.exportAction')} onPress={submit} />}>
      <FaultNotice fault={fault} />
      <Txt tone="soft">{t('backup.exportBody')}</Txt>
      <Field
        secureTextEntry
        autoCapitalize="none"
        label={t('backup.passphrase')}
        hint={t('backup.passphraseHint', LENGTH)}
        error={submitted && tooShort ? t('backup.tooShort', LENGTH) : undefined}
        value={passphrase}
        onChangeText={setPassphrase}
        enterKeyHint="next"
        onSubmitEditing={() => repeatField.current?.focus()}
      />
      <Field
        secureTextEntry
        autoCapitalize="none"
        ref={repeatField}
        label={t('backup.repeat')}
        error={submitted && mismatch ? t('backup.mismatch') : undefined}
        value={repeated}
        onChangeText={setRepeated}
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
