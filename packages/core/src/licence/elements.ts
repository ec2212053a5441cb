/** The structure of an AAMVA barcode: a header, then elements that each start with a three-letter id. */
import { type Element, unglue } from './unglue';

export interface Subfile {
  readonly kind: 'licence' | 'id';
  readonly elements: ReadonlyMap<string, string>;
}

/** More than any PDF417 symbol holds. */
const MAX_PAYLOAD_LENGTH = 4000;
// Issuer, version, one or two counters, then a type, offset and length for each subfile.
const HEADER = /^[^A-Za-z\d]*(?:ANSI|AAMVA) ?\d{6}(\d\d)\d{2,4}((?:[A-Z]{2}\d{8})+)/;
const DESIGNATOR = /(DL|ID|EN)\d{4}(\d{4})/;
const MARKER = /^\s*(?:DL|ID|EN)?(?=D[A-D][A-Z])/;
const STATE_SUBFILE = /(Z[A-Z])\1[A-Z](?!.*(?:DAQ|DCS|DB[ABD]\d)).*$/;
const SEPARATORS = /\p{Cc}+/u;
/** Values whose shape shows whether they are whole. */
const FIXED_LENGTH = /^(DB[ABD]\d{8}|DCG[A-Z]{3})$/;

/** Offsets in the header are often wrong, so elements are found by their separators instead. */
export function readSubfile(payload: string): Subfile | null {
  const header = payload.length <= MAX_PAYLOAD_LENGTH ? HEADER.exec(payload) : null;
  const designator = DESIGNATOR.exec(header?.[2] ?? '');
  if (!header || !designator) return null;

  const body = payload.slice(header[0].length);
  const lines = body.split(SEPARATORS).map((line) => line.replace(MARKER, ''));
  const own = lines.filter((line) => /^D[A-Z]{2}/.test(line));
  const glued = own.length === 1;
  const found = glued
    ? unglue(own.join('').replace(STATE_SUBFILE, ''), Number(header[1]))
    : own.map((line): Element => [line.slice(0, 3), line.slice(3)]);

  // A scan that stops inside an element, short of the declared length, has only part of its value.
  const last = found.at(-1)?.join('') ?? '';
  const withSeparators = body.length + (glued ? found.length : 1);
  const cut = body.endsWith(last) && withSeparators < Number(designator[2]);
  const pairs = cut && !FIXED_LENGTH.test(last) ? found.slice(0, -1) : found;
  return {
    kind: designator[1] === 'ID' ? 'id' : 'licence',
    // Reversed, so that the first of a repeated id wins.
    elements: new Map(pairs.map(([id, value]) => [id, value.trim()] as const).reverse()),
  };
}
