import type { ImportMode } from '@tuckbox/core/backup/import';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useImport } from '../../backup/useImport';
import { showFault } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import { useSessionState } from '../../session/useSession';
import { Button } from '../kit/Button';
import { useAsk } from '../kit/Dialog';
import { Field, PickField } from '../kit/Field';
import { Message } from '../kit/Message';
import { FaultNotice } from '../kit/Notice';
import { Row } from '../kit/Row';
import { Screen } from '../kit/Screen';
import { Txt } from '../kit/Txt';
import { Imported } from './Imported';
import { JobScreen } from './JobScreen';

function ModeChoice({
  onChoose,
}: {
  readonly onChoose: (mode: ImportMode) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const count = useSessionState((state) => state.entries.length);

  async function replace(): Promise<void> {
    const question = { title: t('backup.replaceTitle'), body: t('backup.replaceBody', { count }) };
    if (await ask({ ...question, yes: t('backup.replace') })) await onChoose('replace');
  }

  return (
    <>
      <Txt tone="soft">{t('backup.modeBody')}</Txt>
      <View className="gap-2">
        <Row
          icon="merge"
          title={t('backup.merge')}
          detail={t('backup.mergeHint')}
          onPress={() => onChoose('merge')}
        />
        <Row
          danger
          icon="replace"
          title={t('backup.replace')}
          detail={t('backup.replaceHint')}
          onPress={replace}
        />
      </View>
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { step, fault, job, pick, unlock, apply } = useImport();
  const [passphrase, setPassphrase] = useState('');
  const header = { title: t('backup.import'), onBack: go.back };

  if (job.progress !== null) return <JobScreen title={t('backup.importing')} job={job} />;
  switch (step.name) {
    case 'file':
      return (
        <Screen {...header} footer={<Button label={t('backup.choose')} onPress={pick} />}>
          <Message icon="file" title={t('backup.importTitle')} body={t('backup.importBody')}>
            <FaultNotice fault={fault} />
          </Message>
        </Screen>
      );
    case 'passphrase': {
      const submit = (): Promise<void> => unlock(step.file, passphrase);
      return (
        <Screen {...header} footer={<Button label={t('actions.continue')} onPress={submit} />}>
          <PickField icon="file" label={t('backup.file')} value={step.file.name} onPress={pick} />
          <Field
            secureTextEntry
            autoCapitalize="none"
            label={t('backup.passphrase')}
            error={fault && showFault(t, fault)}
            value={passphrase}
            onChangeText={setPassphrase}
            onSubmitEditing={() => void submit()}
          />
        </Screen>
      );
    }
    case 'mode':
      return (
        <Screen {...header}>
          <FaultNotice fault={fault} />
          <ModeChoice onChoose={(mode) => apply(step.backup, mode)} />
        </Screen>
      );
    case 'done':
      return <Imported counts={step.counts} />;
  }
}
