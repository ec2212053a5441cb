/** How each family of formats checks a value and words it for bwip-js. */
import { utf8ToBytes } from '@noble/hashes/utils.js';

import { endsLikeCheckCharacter, readsAsPairs } from './code39';
import { hasCheckDigit } from './retail';

export type Refusal =
  | 'characters'
  | 'digit-count'
  | 'check-digit'
  | 'odd-length'
  | 'ambiguous'
  | 'too-short'
  | 'too-long';

export interface EncoderInput {
  readonly bcid: string;
  /** One character for each byte. */
  readonly text: string;
  readonly parsefnc?: boolean;
  readonly includecheck?: boolean;
}

export type Recipe = (value: string, gs1: boolean) => EncoderInput | Refusal;

/** How scanners report an FNC1 inside a GS1 value. */
export const GROUP_SEPARATOR = '\u001d';

const BEYOND_ASCII = /[\u0080-\uffff]/;
const BEYOND_LATIN_1 = /[\u0100-\uffff]/;
const HALF_CHARACTER = /\p{Cs}/u;
const BASIC_39_SET = /^[0-9A-Z\-. $/+%]*$/;

interface RetailShape {
  readonly length: number;
  /** Maps the number's other spellings to this length. */
  readonly respell?: (digits: string) => string;
  /** The number that the check digit is computed over. */
  readonly expand?: (digits: string) => string;
  readonly pattern?: RegExp;
}

export function retail(bcid: string, { length, respell, expand, pattern }: RetailShape): Recipe {
  return (value) => {
    const digits = value.replaceAll(' ', '');
    if (!(pattern ?? /^\d*$/).test(digits)) return 'characters';
    const text = respell?.(digits) ?? digits;
    // Given one digit too few, bwip-js would invent the last.
    if (text.length !== length) return 'digit-count';
    return hasCheckDigit(expand?.(text) ?? text) ? { bcid, text } : 'check-digit';
  };
}

function withFunctions(bcid: string, bytes: string, gs1: boolean, charset = ''): EncoderInput {
  const literal = bytes.replaceAll('^', '^^');
  const text = gs1 ? `^FNC1${literal.replaceAll(GROUP_SEPARATOR, '^FNC1')}` : charset + literal;
  return { bcid, text, parsefnc: true };
}

export const code128: Recipe = (value, gs1) =>
  BEYOND_LATIN_1.test(value) ? 'characters' : withFunctions('code128', value, gs1);

export const code39: Recipe = (value) => {
  if (BEYOND_ASCII.test(value)) return 'characters';
  if (BASIC_39_SET.test(value)) {
    return readsAsPairs(value) ? 'ambiguous' : { bcid: 'code39', text: value };
  }
  return endsLikeCheckCharacter(value) ? 'ambiguous' : { bcid: 'code39ext', text: value };
};

export const code93: Recipe = (value) => {
  if (BEYOND_ASCII.test(value)) return 'characters';
  return {
    bcid: BASIC_39_SET.test(value) ? 'code93' : 'code93ext',
    text: value,
    includecheck: true,
  };
};

export const codabar: Recipe = (value) => {
  const text = /^[A-D].*[A-D]$/.test(value) ? value : `A${value}A`;
  if (!/^[A-D][\d\-$:/.+]*[A-D]$/.test(text)) return 'characters';
  return text.length < 4 ? 'too-short' : { bcid: 'rationalizedCodabar', text };
};

export const itf: Recipe = (value) => {
  if (!/^\d*$/.test(value)) return 'characters';
  if (value.length % 2 === 1) return 'odd-length';
  return value.length < 4 ? 'too-short' : { bcid: 'interleaved2of5', text: value };
};

/** Text beyond ASCII names its character set, so that no scanner has to guess it. */
export function matrix(bcid: string, preferred: 'latin-1' | 'utf-8'): Recipe {
  return (value, gs1) => {
    if (!BEYOND_ASCII.test(value)) return withFunctions(bcid, value, gs1);
    if (gs1 || HALF_CHARACTER.test(value)) return 'characters';
    if (preferred === 'latin-1' && !BEYOND_LATIN_1.test(value)) {
      return withFunctions(bcid, value, false, '^ECI000003');
    }
    return withFunctions(bcid, String.fromCharCode(...utf8ToBytes(value)), false, '^ECI000026');
  };
}

/** A GS1 QR code writes FNC1 as %, so a literal one, or two FNC1 in a row, would be misread. */
export const qr: Recipe = (value, gs1) =>
  gs1 && (value.includes('%') || value.includes(GROUP_SEPARATOR.repeat(2)))
    ? 'ambiguous'
    : matrix('qrcode', 'utf-8')(value, gs1);
