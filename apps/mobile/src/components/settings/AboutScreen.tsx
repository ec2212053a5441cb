import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import manifest from '../../../package.json';
import { useGo } from '../../session/useGo';
import { Message } from '../kit/Message';
import { Point } from '../kit/Point';
import { Group } from '../kit/Row';
import { Screen } from '../kit/Screen';
import { Surface } from '../kit/Surface';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Screen title={t('about.title')} onBack={go.back}>
      <Message title={t('appName')} body={t('about.version', { version: manifest.version })} />
      <Group title={t('about.privacy')}>
        <Surface className="gap-4 p-4">
          <Point icon="lock" text={t('about.stays')} />
          <Point icon="offline" text={t('about.nothingCollected')} />
          <Point icon="credit" text={t('about.noPayments')} />
        </Surface>
      </Group>
    </Screen>
  );
}
