import { encode } from '@tuckbox/core/barcodes/encode';
import { layOut } from '@tuckbox/core/barcodes/layout';
import { DEFAULT_VIEW } from '@tuckbox/core/items/item';
import sharp from 'sharp';

import { decode } from './barcodes';

export const STAGE = { width: 390, height: 560, pixelRatio: 2 };

/** The geometry that the screen draws, as a PNG. */
export function rasterise({ width, height, path, transform }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="white"/><path d="${path}" transform="${transform}"/></svg>`;
  return sharp(Buffer.from(svg)).greyscale().png({ compressionLevel: 1 }).toBuffer();
}

/** Two pixels to a module, which keeps property tests quick. */
const snugStage = ({ columns, rows, quietZone }) => ({
  width: columns + 2 * quietZone,
  height: rows + 2 * quietZone,
  pixelRatio: 2,
});

/** Either `{refusal}`, or what a reader makes of the drawn code. */
export async function drawAndRead(code, stage = null) {
  const encoded = encode({ gs1: false, ...code });
  if (!encoded.ok) return encoded;
  const drawing = layOut(encoded.pattern, stage ?? snugStage(encoded.pattern), DEFAULT_VIEW);
  if (!drawing) return { refusal: 'too-long' };
  return (await decode(await rasterise(drawing), code.format)) ?? { text: undefined };
}
