/** For each format, a value as cards carry it, and how a reader spells it where that differs. */
export const TYPICAL_CODES = {
  ean13: ['2001234567893'],
  ean8: ['20964313'],
  upc_a: ['012345678905', '0012345678905'],
  upc_e: ['01234565', '0012345000065'],
  code128: ['6035710428817395204'],
  code39: ['GYM-0041772'],
  code93: ['POOL009317'],
  codabar: ['21870004459012', 'A21870004459012A'],
  itf: ['00417299361285'],
  qr: ['https://cards.example/m/0042177390'],
  pdf417: ['RAIL 7730 4120 9958 ADULT'],
  aztec: ['TKT|2027-03-14|0815|41A'],
  datamatrix: ['V-00981-5521-7734'],
};

export const TYPICAL_CARDS = Object.entries(TYPICAL_CODES).map(([format, [value]]) => ({
  name: format,
  barcodeFormat: format,
  barcodeValue: value,
}));
