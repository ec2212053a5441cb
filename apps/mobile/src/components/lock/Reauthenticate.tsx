import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '../../feedback/overlays';
import { useGo } from '../../session/useGo';
import { useSession } from '../../session/useSession';
import { Screen } from '../kit/Screen';
import { PinChallenge } from './PinChallenge';
import { PinHeading } from './PinPad';

interface Props {
  /** What the PIN is asked for. */
  readonly title: string;
  readonly onPass: () => void;
  readonly onBack: () => void;
}

function Reauthenticate({ title, onPass, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { access } = useSession();
  return (
    <Screen roomy title={title} onBack={onBack}>
      <PinChallenge
        heading={<PinHeading title={t('lock.confirmTitle')} hint={t('lock.confirmHint')} />}
        only={access.vaultId}
        onAttempt={async (attempt) => {
          const result = await attempt();
          if (result.ok) onPass();
          return result;
        }}
      />
    </Screen>
  );
}

/** Guards one action with the open vault's own PIN, or biometrics. */
export function useReauthenticate(): (title: string) => Promise<boolean> {
  const open = useOverlay();
  return async (title) =>
    (await open<boolean>((close) => (
      <Reauthenticate title={title} onPass={() => close(true)} onBack={close} />
    ))) ?? false;
}

interface GuardedProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** Guards a whole screen, however it was reached. */
export function Guarded({ title, children }: GuardedProps): ReactNode {
  const go = useGo();
  const [passed, setPassed] = useState(false);
  if (passed) return children;
  return <Reauthenticate title={title} onPass={() => setPassed(true)} onBack={go.back} />;
}
