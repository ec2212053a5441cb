import { captionOf } from '@tuckbox/core/barcodes/caption';
import { createPatternCache, encode } from '@tuckbox/core/barcodes/encode';
import { BARCODE_FORMATS } from '@tuckbox/core/barcodes/formats';
import { layOut } from '@tuckbox/core/barcodes/layout';
import { readScan } from '@tuckbox/core/barcodes/scan';
import { DEFAULT_VIEW } from '@tuckbox/core/items/item';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { drawAndRead, rasterise, STAGE } from '../support/drawing';

const from = (alphabet, maxLength = 20) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: 1, maxLength, size: 'max' });
const DIGITS = '0123456789';
const ascii = fc.string({ unit: 'binary-ascii', maxLength: 16 });
const anyText = fc.oneof(
  ascii,
  fc.string({ unit: 'binary', maxLength: 30 }),
  from(['^', 'FNC1', 'ECI000003', '065', 'é', 'ÿ', '\u0080', '\u001d', '%', '\\', ' ', 'A']),
  from(DIGITS, 40),
);

/** Numbers of a retail format. The last digit is found by trial, so most of them are valid. */
const retail = (format, pattern) =>
  fc.stringMatching(pattern).map((body) => {
    const values = [...DIGITS].map((digit) => body + digit);
    return values.find((value) => encode({ format, value }).ok) ?? values[0];
  });

const LIKELY = {
  ean13: retail('ean13', /^\d{11,12}$/),
  ean8: retail('ean8', /^\d{4} ?\d{3}$/),
  upc_a: retail('upc_a', /^0?\d{11}$/),
  upc_e: retail('upc_e', /^[01]\d{6}$/),
  code39: from('ABCXYZ0189-. $/+%', 10),
  code93: from('ABCXYZ0189-. $/+%', 10),
  codabar: fc.stringMatching(/^([A-D][\d\-$:/.+]{0,14}[A-D]|[\d\-$:/.+]{1,14})$/),
  itf: from(DIGITS, 30),
};

/** Spellings of one symbol: spaces in a retail number, UPC's longer forms, Codabar's default ends. */
function symbolOf(format, value) {
  if (format === 'codabar') return value.replace(/^A(.*)A$/, '$1');
  if (!/^(ean|upc)/.test(format)) return value;
  const digits = value.replaceAll(' ', '');
  if (format !== 'upc_e' || digits.length !== 8) return digits.padStart(13, '0');
  const [system, a, b, c, d, e, mode, check] = digits;
  const bodies = [`${a}${b}${mode}0000${c}${d}${e}`, `${a}${b}${c}00000${d}${e}`];
  bodies.push(`${a}${b}${c}${d}00000${e}`, `${a}${b}${c}${d}${e}0000${mode}`);
  return `0${system}${bodies[Math.min(Math.max(mode - 2, 0), 3)]}${check}`;
}

const numRuns = Number(process.env.RUNS ?? 80);

test.each(BARCODE_FORMATS)('any %s value reads back as itself or is refused', async (format) => {
  let drawn = 0;
  const values = fc.oneof(anyText, { arbitrary: LIKELY[format] ?? anyText, weight: 2 });
  await fc.assert(
    fc.asyncProperty(values, async (value) => {
      const { refusal, text } = await drawAndRead({ format, value });
      if (refusal) return;
      drawn += 1;
      expect(symbolOf(format, text ?? 'unreadable')).toBe(symbolOf(format, value));
    }),
    { numRuns },
  );
  expect(drawn).toBeGreaterThan(numRuns / 5);
});

describe('GS1', () => {
  const identifiers = { code128: ']C1', datamatrix: ']d2', qr: ']Q3', aztec: ']z1' };

  test.each(Object.entries(identifiers))('%s keeps its FNC1', async (type, identifier) => {
    const values = fc.stringMatching(/^01\d{14}(10[A-Zab\d%^]{1,12}(~21[A-Z\d%]{1,9})?)?$/);
    await fc.assert(
      fc.asyncProperty(values, async (text) => {
        fc.pre(type !== 'qr' || !text.includes('%'));
        const value = text.replace('~', '\u001d');
        expect(await drawAndRead(readScan({ type, raw: identifier + value }))).toMatchObject({
          text: value,
          symbologyIdentifier: identifier,
        });
      }),
      { numRuns: numRuns / 2, examples: [['0109501101530003']] },
    );
  });

  test('the same digits, not scanned as GS1, stay plain Code 128', async () => {
    const code = readScan({ type: 'code128', data: '0109501101530003' });
    expect(await drawAndRead(code)).toMatchObject({ symbologyIdentifier: ']C0' });
  });
});

describe('layout', () => {
  const patternOf = (format, value) => encode({ format, value, gs1: false }).pattern;
  const short = patternOf('ean13', '2001234567893');
  const long = patternOf('code128', 'GIFT-6035-7104-2881-7395-AB');

  test('a short code stays upright, and a long one turns when that makes it larger', () => {
    expect(layOut(short, STAGE, DEFAULT_VIEW)).toMatchObject({ sideways: false, modulePixels: 6 });
    const turned = layOut(long, STAGE, DEFAULT_VIEW);
    const upright = layOut(long, STAGE, { ...DEFAULT_VIEW, turn: 'upright' });
    expect([turned.sideways, upright.sideways]).toEqual([true, false]);
    expect(turned.modulePixels).toBeGreaterThan(upright.modulePixels);
  });

  test('a code with more modules than the screen has pixels is not drawn', () => {
    expect(layOut(long, { width: 100, height: 200, pixelRatio: 1 }, DEFAULT_VIEW)).toBeNull();
  });

  test('on any screen, in any view, modules are whole pixels inside a clear quiet zone', async () => {
    const stages = fc.record({
      width: fc.double({ min: 300, max: 440, noNaN: true }),
      height: fc.double({ min: 300, max: 700, noNaN: true }),
      pixelRatio: fc.constantFrom(1.5, 2, 2.625, 3),
    });
    const views = fc.record({
      turn: fc.constantFrom('auto', 'upright', 'sideways'),
      size: fc.constantFrom('large', 'medium', 'small'),
    });
    const patterns = fc.constantFrom(short, long, patternOf('qr', 'A'), patternOf('pdf417', 'A'));
    await fc.assert(
      fc.asyncProperty(patterns, stages, views, async (pattern, stage, view) => {
        const drawing = layOut(pattern, stage, view);
        const picture = sharp(await rasterise(drawing)).trim({ threshold: 0, lineArt: true });
        const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
        expect(data.every((shade) => shade === 0 || shade === 255)).toBe(true);
        const [margin, length] = drawing.sideways
          ? [-info.trimOffsetTop, info.height]
          : [-info.trimOffsetLeft, info.width];
        expect(length).toBe(pattern.columns * drawing.modulePixels);
        expect(margin).toBeGreaterThanOrEqual(pattern.quietZone * drawing.modulePixels);
      }),
      { numRuns: 25 },
    );
  });
});

test.each([
  [{ type: 'ean13', data: '012345678905' }, 'upc_a', '012345678905'],
  [{ type: 'ean13', data: '0012345678905' }, 'upc_a', '012345678905'],
  [{ type: 'upc_a', data: '0012345678905' }, 'upc_a', '012345678905'],
  [{ type: 'ean13', data: '2001234567893' }, 'ean13', '2001234567893'],
  [{ type: 'upc_e', data: '0012345000065' }, 'upc_e', '01234565'],
  [{ type: 'org.iso.PDF417', data: ' padded ' }, 'pdf417', ' padded '],
  [{ type: 'org.iso.Code39', data: 'AB-1' }, 'code39', 'AB-1'],
  [{ type: 'itf14', data: '123456' }, 'itf', '123456'],
  [{ type: 'qr', data: 'shop', raw: 'WIFI:S:shop;;' }, 'qr', 'WIFI:S:shop;;'],
  [{ type: 'qr', data: 'value', raw: 'null' }, 'qr', 'value'],
])('the scan %j is %s %s', (scan, format, value) => {
  expect(readScan(scan)).toEqual({ format, value, gs1: false });
});

test.each([
  { type: 'qr', data: 'null', raw: 'null' },
  { type: 'aztec', data: null },
  { type: 'aztec', raw: '#UT01\ufffd\ufffd' },
  { type: 'maxicode', data: '1' },
])('the scan %j holds nothing that can be drawn again', (scan) => {
  expect(readScan(scan)).toBeNull();
});

test('captions group numbers as they are printed', () => {
  expect(captionOf({ format: 'ean13', value: '2001234567893' })).toBe('2 001234 567893');
  expect(captionOf({ format: 'code128', value: '60357104288' })).toBe('6035 7104 288');
  expect(captionOf({ format: 'qr', value: 'club/a-1\r\nb' })).toBe('club/a-1 b');
});

test('a code is encoded once', () => {
  const cache = createPatternCache();
  const code = { format: 'qr', value: 'once', gs1: false };
  expect(cache.peek(code)).toBeUndefined();
  expect(cache.get(code)).toBe(cache.get({ ...code }));
  expect(cache.peek({ ...code, format: 'aztec' })).toBeUndefined();
});
