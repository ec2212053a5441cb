import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../backup/useJob';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { ProgressBar } from '../kit/Progress';
import { Screen } from '../kit/Screen';

export function JobScreen({
  title,
  job,
}: {
  readonly title: string;
  readonly job: Job;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button look="bordered" label={t('actions.cancel')} onPress={job.cancel} />}>
      <Message icon="file" title={title} body={t('backup.stay')}>
        <ProgressBar label={title} done={job.progress ?? 0} />
      </Message>
    </Screen>
  );
}
