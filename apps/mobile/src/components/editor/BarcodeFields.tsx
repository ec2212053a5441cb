import { BARCODE_FORMATS, type BarcodeFormat, FORMATS } from '@tuckbox/core/barcodes/formats';
import { mayBeMistyped } from '@tuckbox/core/barcodes/guess';
import type { Changes } from '@tuckbox/core/editor/form';
import { barcodePrefill } from '@tuckbox/core/editor/prefill';
import { readCode, shownBarcodeValue } from '@tuckbox/core/editor/read';
import type { Code } from '@tuckbox/core/items/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDerived, useField, useFill } from '../../editor/useField';
import { useOverlay } from '../../feedback/overlays';
import { IconButton } from '../kit/Button';
import { Field, PickField } from '../kit/Field';
import { Notice } from '../kit/Notice';
import { ChoiceRow } from '../kit/Row';
import { useSheet } from '../kit/Sheet';
import { CodeScanner } from '../scanner/CodeScanner';
import { BarcodePreview } from './BarcodePreview';

function FormatField({ current }: { readonly current: BarcodeFormat }): ReactNode {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const fill = useFill();

  async function choose(): Promise<void> {
    const barcodeFormat = await openSheet<BarcodeFormat>(t('fields.barcodeFormat'), (pick) =>
      BARCODE_FORMATS.map((format) => (
        <ChoiceRow
          key={format}
          title={FORMATS[format].label}
          checked={format === current}
          onPress={() => pick(format)}
        />
      )),
    );
    if (barcodeFormat) fill({ barcodeFormat });
  }

  return (
    <PickField label={t('fields.barcodeFormat')} value={FORMATS[current].label} onPress={choose} />
  );
}

export function BarcodeFields({ stored }: { readonly stored: Code | null }): ReactNode {
  const { t } = useTranslation();
  const open = useOverlay();
  const fill = useFill();
  const { set, attach, error } = useField('barcodeValue');
  const shown = useDerived(shownBarcodeValue);
  const code = useDerived(readCode);
  const proposed = useDerived((form) => form.barcodeValue === null || form.barcodeFormat === null);
  const asStored = code?.value === stored?.value && code?.format === stored?.format;

  async function scan(): Promise<void> {
    const fields = await open<Changes>((close) => (
      <CodeScanner
        subject="card"
        read={barcodePrefill}
        onRead={close}
        onBack={close}
        onManual={close}
      />
    ));
    if (fields) fill(fields);
  }

  return (
    <>
      <Field
        ref={attach}
        mono
        label={t('fields.barcodeValue')}
        placeholder={t('editor.optional')}
        autoCapitalize="none"
        multiline={shown.includes('\n')}
        value={shown}
        error={error}
        onChangeText={(text) => {
          fill({ barcodeExact: false, ...(text === '' && { barcodeFormat: null, gs1: false }) });
          set(text);
        }}
        trailing={<IconButton icon="scan" tone="accent" label={t('editor.scan')} onPress={scan} />}
      />
      {code && <FormatField current={code.format} />}
      {code && <BarcodePreview code={code} />}
      {code && proposed && !asStored && (
        <Notice
          icon="info"
          tone="accent"
          text={t(mayBeMistyped(code.value) ? 'editor.guessDoubtful' : 'editor.guess')}
        />
      )}
    </>
  );
}
