import { isSlowToEncode } from '@tuckbox/core/barcodes/encode';
import { FORMATS } from '@tuckbox/core/barcodes/formats';
import type { Code } from '@tuckbox/core/items/item';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrawing } from '../../barcode/useDrawing';
import { useEncoded } from '../../barcode/useEncoded';
import { Bars } from '../barcode/Bars';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { Spinner } from '../kit/Progress';
import { Stage } from '../kit/Stage';
import { Surface } from '../kit/Surface';

interface Props {
  readonly code: Code;
}

function Preview({ code }: Props): ReactNode {
  const { t } = useTranslation();
  const { label, twoDimensional = false } = FORMATS[code.format];
  // Bars encode within a keystroke; a 2D code waits for a pause.
  const encoded = useEncoded(code, twoDimensional);
  const { drawing, setStage } = useDrawing(encoded, { turn: 'upright', size: 'large' });

  if (encoded?.ok === false) {
    const reason = t(`barcode.refusals.${encoded.refusal}`, { format: label });
    return <Notice text={t('editor.cannotDraw', { reason })} />;
  }
  if (drawing === null) return <Notice text={t('editor.tooWide')} />;
  return (
    <Surface className="overflow-hidden">
      <Stage className={twoDimensional ? 'h-44' : 'h-28'} onSize={setStage}>
        {drawing ? <Bars drawing={drawing} format={code.format} /> : <Spinner />}
      </Stage>
    </Surface>
  );
}

/** A code that is slow to encode is drawn only on request, so that typing never stalls. */
export function BarcodePreview({ code }: Props): ReactNode {
  const { t } = useTranslation();
  const [requested, setRequested] = useState<Code>();
  const wanted = requested?.value === code.value && requested.format === code.format;
  if (wanted || !isSlowToEncode(code)) return <Preview code={code} />;
  return (
    <Button
      look="dashed"
      icon="qr"
      label={t('editor.preview')}
      onPress={() => setRequested(code)}
    />
  );
}
