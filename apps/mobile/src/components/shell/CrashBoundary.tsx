import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../kit/Button';
import { Message } from '../kit/Message';
import { Screen } from '../kit/Screen';

function Crashed({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Message
        icon="warning"
        tone="danger"
        title={t('trouble.crash')}
        body={t('trouble.crashBody')}>
        <Button label={t('actions.continue')} onPress={onRetry} />
      </Message>
    </Screen>
  );
}

interface Props {
  readonly onCrash: () => unknown;
  readonly children: ReactNode;
}

interface State {
  readonly crashed: boolean;
}

/** Its wording is fixed, since an error's own message could quote a card. */
export class CrashBoundary extends Component<Props, State> {
  override state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override componentDidCatch(): void {
    this.props.onCrash();
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ crashed: false })} />;
  }
}
