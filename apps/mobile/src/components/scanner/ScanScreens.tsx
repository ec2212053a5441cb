import type { Changes } from '@tuckbox/core/editor/form';
import { barcodePrefill, licencePrefill } from '@tuckbox/core/editor/prefill';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useGo } from '../../session/useGo';
import { CodeScanner } from './CodeScanner';

function ScanScreen({ subject }: { readonly subject: 'card' | 'id' }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();

  function edit(fields: Changes): void {
    const name = fields.category ? t(`categories.${fields.category}`) : '';
    go.toNewItem({ ...fields, name }, 'replace');
  }

  return (
    <CodeScanner
      subject={subject}
      // A licence is recognised whichever scanner it is shown to.
      read={(scan) => licencePrefill(scan) ?? (subject === 'card' ? barcodePrefill(scan) : null)}
      onRead={edit}
      onManual={() => go.toNewItem(subject === 'id' ? { category: 'id' } : {}, 'replace')}
      onBack={go.back}
    />
  );
}

export function CardScanScreen(): ReactNode {
  return <ScanScreen subject="card" />;
}

export function IdScanScreen(): ReactNode {
  return <ScanScreen subject="id" />;
}
