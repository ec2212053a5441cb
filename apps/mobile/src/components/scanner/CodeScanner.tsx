import { BARCODE_FORMATS } from '@tuckbox/core/barcodes/formats';
import type { Scan } from '@tuckbox/core/barcodes/scan';
import type { Changes } from '@tuckbox/core/editor/form';
import { CARD_ASPECT } from '@tuckbox/core/photos/crop';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buzz } from '../../feedback/buzz';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Txt } from '../kit/Txt';
import { CameraScreen } from './CameraScreen';

// Licences carry a plain barcode too, which must not be taken for the one that matters.
const FORMATS = { card: BARCODE_FORMATS, id: ['pdf417'] } as const;

interface Props {
  readonly subject: keyof typeof FORMATS;
  /** Null for a code that is of no use. */
  readonly read: (scan: Scan) => Changes | null;
  /** Called once. */
  readonly onRead: (fields: Changes) => void;
  readonly onManual: () => void;
  readonly onBack: () => void;
}

export function CodeScanner({ subject, read, onRead, onManual, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const latched = useRef(false);
  const [unusable, setUnusable] = useState(false);

  function take(scan: Scan): void {
    if (latched.current) return;
    const fields = read(scan);
    setUnusable(fields === null);
    if (!fields) return;
    latched.current = true;
    buzz('success');
    onRead(fields);
  }

  const hint = (
    <Txt tone="soft" className="text-center">
      {t(`scanner.${subject}.hint`)}
    </Txt>
  );
  return (
    <CameraScreen
      title={t(`scanner.${subject}.title`)}
      formats={FORMATS[subject]}
      aspect={CARD_ASPECT}
      onScan={take}
      onBack={onBack}
      status={unusable ? <Notice text={t(`scanner.${subject}.unusable`)} /> : hint}
      alternatives={
        <Button look="bordered" label={t('actions.enterManually')} onPress={onManual} />
      }
    />
  );
}
