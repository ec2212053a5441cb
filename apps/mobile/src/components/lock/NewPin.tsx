import type { Result } from '@tuckbox/core/faults';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buzz } from '../../feedback/buzz';
import { showFault } from '../../i18n/format';
import { PinError, PinHeading, PinPad } from './PinPad';

interface Props {
  readonly title: string;
  readonly hint: string;
  readonly onChosen: (pin: string) => Promise<Result>;
}

/** Takes a new PIN twice. */
export function NewPin({ title, hint, onChosen }: Props): ReactNode {
  const { t } = useTranslation();
  const first = useRef<string>(null);
  const [repeating, setRepeating] = useState(false);
  const [error, setError] = useState<string>();

  async function take(pin: string): Promise<void> {
    const earlier = first.current;
    first.current = earlier === null ? pin : null;
    setError(undefined);
    if (earlier === null) {
      setRepeating(true);
      return;
    }
    const result = earlier === pin ? await onChosen(pin) : null;
    if (result?.ok) return;
    buzz('error');
    setRepeating(false);
    setError(result ? showFault(t, result.fault) : t('pin.mismatch'));
  }

  const words = repeating ? { title: t('pin.repeat'), hint: t('pin.repeatHint') } : { title, hint };
  return (
    <PinPad heading={<PinHeading {...words} />} status={<PinError text={error} />} onPin={take} />
  );
}
