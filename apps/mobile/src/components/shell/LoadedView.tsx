import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showFault } from '../../i18n/format';
import { useGo } from '../../session/useGo';
import type { Loaded } from '../../session/useLoaded';
import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';
import { GoHome } from './GoHome';

interface Props<T> {
  readonly loaded: Loaded<T>;
  readonly children: (value: T) => ReactNode;
}

/** A screen of one item, in each of its states. */
export function LoadedView<T>({ loaded, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  if (loaded.state === 'ready') return children(loaded.value);
  if (loaded.state === 'missing') return <GoHome />;
  // A read takes less than a frame, so a spinner would only flicker.
  if (loaded.state === 'loading') return null;
  return (
    <Screen onBack={go.back}>
      <Message
        icon="warning"
        tone="danger"
        title={t('trouble.loadFailed')}
        body={showFault(t, loaded.fault)}>
        <Button label={t('actions.retry')} onPress={loaded.retry} />
      </Message>
    </Screen>
  );
}
