import { readScan, type Scan } from '../barcodes/scan';
import { parseLicence } from '../licence/parse';
import { codeFields, type Changes } from './form';

/** The barcode fields that a scan fills, or null if its code cannot be drawn again. */
export function barcodePrefill(scan: Scan): Changes | null {
  const code = readScan(scan);
  return code && codeFields(code);
}

/** The document that a scan holds, with its barcode. Null for anything but a licence or ID card. */
export function licencePrefill(scan: Scan): Changes | null {
  const licence = parseLicence(scan.raw ?? '') ?? parseLicence(scan.data ?? '');
  if (!licence) return null;
  const { kind, givenNames, familyName, ...fields } = licence;
  const fullName = `${givenNames} ${familyName}`.trim();
  return { ...barcodePrefill(scan), ...fields, category: kind, fullName };
}
