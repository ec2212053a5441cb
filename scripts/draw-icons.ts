/** Writes the app's icons and splash images from the tuck box drawing. */
import sharp, { type Sharp } from 'sharp';

import { boxDrawing, DRAWING_SIZE, OUTLINE } from '../apps/mobile/src/theme/boxDrawing';
import { BLACK, PALETTES, WHITE } from '../apps/mobile/src/theme/tokens';

interface Picture {
  readonly pixels?: number;
  /** How much of the picture's side the drawing takes. */
  readonly share: number;
  readonly shadow: string;
  readonly background?: string;
  readonly paint?: (color: string) => string;
}

function draw({
  pixels = 1024,
  share,
  shadow,
  background = 'none',
  paint = String,
}: Picture): Sharp {
  const side = DRAWING_SIZE / share;
  const edge = (DRAWING_SIZE - side) / 2;
  const paths = boxDrawing(shadow).map(
    ({ d, fill, outlined, transform = '' }) =>
      `<path d="${d}" transform="${transform}" fill="${paint(fill)}" stroke="${outlined ? paint(OUTLINE) : 'none'}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${edge} ${edge} ${side} ${side}" stroke-width="3" stroke-linejoin="round">
    <rect x="${edge}" y="${edge}" width="${side}" height="${side}" fill="${background}"/>${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg));
}

/** White shapes with see-through outlines, which Android tints. */
async function stencil(pixels: number, share: number): Promise<Sharp> {
  const paint = (color: string): string => (color === OUTLINE ? BLACK : WHITE);
  const shapes = draw({ pixels, share, shadow: OUTLINE, background: BLACK, paint });
  const white = { width: pixels, height: pixels, channels: 3, background: WHITE } as const;
  return sharp({ create: white }).joinChannel(await shapes.extractChannel('red').png().toBuffer());
}

const { light, dark } = PALETTES;
const pictures = {
  icon: draw({ share: 0.88, shadow: light.ink, background: light.paper }).removeAlpha(),
  'icon-foreground': draw({ share: 0.56, shadow: light.ink }),
  'icon-monochrome': await stencil(1024, 0.56),
  'icon-notification': await stencil(96, 1.1),
  splash: draw({ share: 1, shadow: light.ink }),
  'splash-dark': draw({ share: 1, shadow: dark.ink }),
};
for (const [name, picture] of Object.entries(pictures)) {
  await picture.png().toFile(`apps/mobile/assets/${name}.png`);
}
