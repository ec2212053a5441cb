import { readDigits, withPlainDigits } from '../items/digits';
import type { BarcodeFormat } from './formats';
import { hasCheckDigit } from './retail';

const RETAIL_BY_LENGTH: Readonly<Record<number, BarcodeFormat>> = {
  8: 'ean8',
  12: 'upc_a',
  13: 'ean13',
};

/** The likeliest barcode value for a printed member number: its grouping is only for the eye. */
export function guessValue(memberNumber: string): string {
  return readDigits(memberNumber) ?? withPlainDigits(memberNumber).replace(/\s/g, '');
}

export function guessFormat(value: string): BarcodeFormat {
  const retail = RETAIL_BY_LENGTH[value.length];
  if (retail && /^\d+$/.test(value) && hasCheckDigit(value)) return retail;
  return /^([ -~]{0,24}|\d{0,48})$/.test(value) && !value.includes('://') ? 'code128' : 'qr';
}

/** The value has the length of an EAN or UPC number, but not its check digit. */
export function mayBeMistyped(value: string): boolean {
  return /^\d+$/.test(value) && value.length in RETAIL_BY_LENGTH && !hasCheckDigit(value);
}
