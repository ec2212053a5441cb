import { BARCODE_FORMATS } from '@tuckbox/core/barcodes/formats';
import { type ReactNode, useState } from 'react';

import { scans } from '../standins/browserPhone';
import { Section, Switch } from './controls';

const SAMPLE_LICENCE =
  '@\n\u001e\rANSI 636999100001DL00310074DLDAQS5501927\nDCSSAMPLE\nDACSAM\n' +
  'DBD02172025\nDBB04171990\nDBA04172033\nDCGUSA\r';

export function ScanSection(): ReactNode {
  const [type, setType] = useState('ean13');
  const [data, setData] = useState('2001234567893');
  return (
    <Section title="Camera">
      <p>Without a webcam, open the scanner and supply a scan here.</p>
      <select
        aria-label="Scan format"
        value={type}
        onChange={({ target }) => setType(target.value)}>
        {BARCODE_FORMATS.map((format) => (
          <option key={format}>{format}</option>
        ))}
      </select>
      <textarea
        aria-label="Scan value"
        rows={1}
        value={data}
        onChange={({ target }) => setData(target.value)}
      />
      <button onClick={() => scans.send({ type, data })}>Supply scan</button>
      <button onClick={() => scans.send({ type: 'pdf417', data: SAMPLE_LICENCE })}>
        Supply a licence
      </button>
      <Switch name="cameraDenied" label="Camera denied" />
      <Switch name="galleryDenied" label="Gallery denied" />
    </Section>
  );
}
