import type { Code } from '../items/item';
import { BARCODE_FORMATS, FORMATS } from './formats';
import { GROUP_SEPARATOR } from './recipes';
import { shortUpcE, withoutEanZero } from './retail';

/** A scan as expo-camera reports it. */
export interface Scan {
  readonly type: string;
  readonly data?: string | null;
  /** Android only, where `data` is a lossy display value. */
  readonly raw?: string | null;
}

const LOST_BYTES = '\ufffd';

/**
 * Evens out what iOS, Android and browsers report. Null when the code holds no text,
 * as with binary payloads, which do not survive the scanner and could not be drawn again.
 */
export function readScan({ type, data, raw }: Scan): Code | null {
  const format = BARCODE_FORMATS.find((key) => FORMATS[key].scannerNames.includes(type));
  // Android turns a missing value into the word "null".
  const value = [raw, data].find((text) => text && text !== 'null');
  if (!format || !value || value.includes(LOST_BYTES)) return null;

  if (format === 'upc_e') return { format, value: shortUpcE(value), gs1: false };
  if (format === 'ean13' || format === 'upc_a') {
    const digits = withoutEanZero(value);
    return { format: digits.length === 12 ? 'upc_a' : 'ean13', value: digits, gs1: false };
  }

  const { gs1Prefix } = FORMATS[format];
  if (gs1Prefix === undefined) return { format, value, gs1: false };
  const marker = [gs1Prefix, GROUP_SEPARATOR].find((start) => value.startsWith(start)) ?? '';
  const rest = value.slice(marker.length);
  // GS1 data starts with a numeric identifier. Unmarked, a separator further in gives it away.
  const gs1 = /^\d\d/.test(rest) && (marker !== '' || rest.includes(GROUP_SEPARATOR));
  return { format, value: gs1 ? rest : value, gs1 };
}
