import { codabar, code128, code39, code93, itf, matrix, qr, type Recipe, retail } from './recipes';
import { expandUpcE, shortUpcE, withoutEanZero } from './retail';

export const BARCODE_FORMATS = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code128',
  'code39',
  'code93',
  'codabar',
  'itf',
  'qr',
  'pdf417',
  'aztec',
  'datamatrix',
] as const;

export type BarcodeFormat = (typeof BARCODE_FORMATS)[number];

interface FormatSpec {
  readonly label: string;
  /** The name that expo-camera takes, then the others that a scan may report. */
  readonly scannerNames: readonly [string, ...string[]];
  readonly recipe: Recipe;
  /** Blank modules on each side. */
  readonly quietZone: number;
  readonly twoDimensional?: true;
  readonly digitsOnly?: true;
  /** The symbology identifier that marks a scan as GS1. */
  readonly gs1Prefix?: string;
  /** How the digits are grouped in print. */
  readonly groups?: readonly number[];
}

export const FORMATS: Readonly<Record<BarcodeFormat, FormatSpec>> = {
  ean13: {
    label: 'EAN-13',
    scannerNames: ['ean13', 'org.gs1.EAN-13'],
    recipe: retail('ean13', { length: 13, respell: (digits) => digits.replace(/^\d{12}$/, '0$&') }),
    quietZone: 11,
    digitsOnly: true,
    groups: [1, 6, 6],
  },
  ean8: {
    label: 'EAN-8',
    scannerNames: ['ean8', 'org.gs1.EAN-8'],
    recipe: retail('ean8', { length: 8 }),
    quietZone: 7,
    digitsOnly: true,
  },
  upc_a: {
    label: 'UPC-A',
    scannerNames: ['upc_a'],
    recipe: retail('upca', { length: 12, respell: withoutEanZero }),
    quietZone: 9,
    digitsOnly: true,
    groups: [1, 5, 5, 1],
  },
  upc_e: {
    label: 'UPC-E',
    scannerNames: ['upc_e', 'org.gs1.UPC-E'],
    recipe: retail('upce', {
      length: 8,
      respell: shortUpcE,
      expand: expandUpcE,
      pattern: /^[01]\d*$/,
    }),
    quietZone: 9,
    digitsOnly: true,
    groups: [1, 6, 1],
  },
  code128: {
    label: 'Code 128',
    scannerNames: ['code128', 'org.iso.Code128'],
    recipe: code128,
    quietZone: 10,
    gs1Prefix: ']C1',
  },
  code39: {
    label: 'Code 39',
    scannerNames: ['code39', 'org.iso.Code39', 'org.iso.Code39Mod43', 'code39mod43'],
    recipe: code39,
    quietZone: 10,
  },
  code93: {
    label: 'Code 93',
    scannerNames: ['code93', 'com.intermec.Code93'],
    recipe: code93,
    quietZone: 10,
  },
  codabar: {
    label: 'Codabar',
    scannerNames: ['codabar', 'Codabar'],
    recipe: codabar,
    quietZone: 10,
  },
  itf: {
    label: 'ITF',
    scannerNames: ['itf14', 'itf', 'interleaved2of5', 'org.ansi.Interleaved2of5', 'org.gs1.ITF14'],
    recipe: itf,
    quietZone: 10,
    digitsOnly: true,
  },
  qr: {
    label: 'QR code',
    scannerNames: ['qr', 'org.iso.QRCode'],
    recipe: qr,
    quietZone: 4,
    twoDimensional: true,
    gs1Prefix: ']Q3',
  },
  pdf417: {
    label: 'PDF417',
    scannerNames: ['pdf417', 'org.iso.PDF417'],
    recipe: matrix('pdf417', 'latin-1'),
    quietZone: 4,
    twoDimensional: true,
  },
  aztec: {
    label: 'Aztec',
    scannerNames: ['aztec', 'org.iso.Aztec'],
    recipe: matrix('azteccode', 'latin-1'),
    quietZone: 2,
    twoDimensional: true,
    gs1Prefix: ']z1',
  },
  datamatrix: {
    label: 'Data Matrix',
    scannerNames: ['datamatrix', 'org.iso.DataMatrix'],
    recipe: matrix('datamatrix', 'latin-1'),
    quietZone: 2,
    twoDimensional: true,
    gs1Prefix: ']d2',
  },
};
