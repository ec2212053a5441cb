// The default export: the named export `raw` is a symbology, not this function.
import bwip from 'bwip-js/generic';

import { type Code, fitsField } from '../items/item';
import { FORMATS } from './formats';
import type { EncoderInput, Refusal } from './recipes';

/** A symbol's dark modules. Bars have one row, which the layout stretches. */
export interface Pattern {
  readonly columns: number;
  readonly rows: number;
  readonly quietZone: number;
  /** An SVG path, one unit to a module. */
  readonly path: string;
}

export type Encoded =
  | { readonly ok: true; readonly pattern: Pattern }
  | { readonly ok: false; readonly refusal: Refusal };

type Shape = Omit<Pattern, 'quietZone'>;

/** No till reads bars this long, and no phone has the pixels for them. */
const MAX_BAR_CHARACTERS = 100;
/** Up to here a 2D code takes a few frames to encode on a phone; at 1,000 it takes most of a second. */
const QUICK_CHARACTERS = 100;

const run = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h-${width}z`;

/** `widths` alternates bars and spaces, and may end with a space. */
function barShape(widths: readonly number[]): Shape {
  let path = '';
  let x = 0;
  let columns = 0;
  widths.forEach((width, index) => {
    if (index % 2 === 0) {
      path += run(x, 0, width, 1);
      columns = x + width;
    }
    x += width;
  });
  return { columns, rows: 1, path };
}

/** PDF417 lists each of its rows once, though a row is several modules high. */
function matrixShape(modules: readonly number[], columns: number, rows: number): Shape {
  const rowHeight = rows / (modules.length / columns);
  let path = '';
  for (let row = 0; row * columns < modules.length; row += 1) {
    const line = modules.slice(row * columns, (row + 1) * columns).join('');
    for (const dark of line.matchAll(/1+/g)) {
      path += run(dark.index, row * rowHeight, dark[0].length, rowHeight);
    }
  }
  return { columns, rows, path };
}

function prepare({ value, format, gs1 }: Code): EncoderInput | Refusal {
  const { recipe, twoDimensional } = FORMATS[format];
  if (value === '') return 'too-short';
  const fits = twoDimensional
    ? fitsField('barcodeValue', value)
    : value.length <= MAX_BAR_CHARACTERS;
  return fits ? recipe(value, gs1) : 'too-long';
}

/** A pattern that reads back as the value, or the reason why there is none. */
export function encode(code: Code): Encoded {
  const input = prepare(code);
  if (typeof input === 'string') return { ok: false, refusal: input };
  const { quietZone, twoDimensional } = FORMATS[code.format];
  try {
    const [symbol] = bwip.raw({ ...input, binarytext: true });
    if (!symbol) return { ok: false, refusal: 'characters' };
    const shape =
      'sbs' in symbol ? barShape(symbol.sbs) : matrixShape(symbol.pixs, symbol.pixx, symbol.pixy);
    return { ok: true, pattern: { ...shape, quietZone } };
  } catch {
    // A 2D format takes any bytes, so only its capacity is left to fail.
    return { ok: false, refusal: twoDimensional ? 'too-long' : 'characters' };
  }
}

/** Whether encoding is slow enough that it must wait until the screen has answered the owner. */
export function isSlowToEncode({ format, value }: Code): boolean {
  return FORMATS[format].twoDimensional === true && value.length > QUICK_CHARACTERS;
}

export interface PatternCache {
  peek(code: Code): Encoded | undefined;
  get(code: Code): Encoded;
}

export function createPatternCache(): PatternCache {
  const known = new Map<string, Encoded>();
  const keyOf = ({ format, gs1, value }: Code): string => [format, gs1, value].join(' ');
  return {
    peek: (code) => known.get(keyOf(code)),
    get(code) {
      const encoded = known.get(keyOf(code)) ?? encode(code);
      known.set(keyOf(code), encoded);
      return encoded;
    },
  };
}
