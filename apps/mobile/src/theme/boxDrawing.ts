import { CARD_COLORS, PALETTES } from './tokens';

interface Stroke {
  readonly d: string;
  readonly fill: string;
  readonly outlined?: boolean;
  readonly transform?: string;
}

const { paper, accent, ink } = PALETTES.light;
const CARD = 'M66 22h44a6 6 0 0 1 6 6v84H60V28a6 6 0 0 1 6-6z';
const BARS = 'M70 33h3v24h-3zm6 0h6v24h-6zm9 0h2v24h-2zm5 0h4v24h-4zm7 0h2v24h-2zm5 0h4v24h-4z';
const BOX = 'M46 84h27a15 15 0 0 0 30 0h27v74a4 4 0 0 1-4 4H50a4 4 0 0 1-4-4z';

export const DRAWING_SIZE = 180;
export const OUTLINE = ink;

/** A tuck box with three cards fanning out of it, back to front. The app's icons are made from it too. */
export function boxDrawing(shadow: string): readonly Stroke[] {
  return [
    { d: BOX, fill: shadow, transform: 'translate(8 8)' },
    { d: 'M46 84l-19-15l4-9l15 6zM130 84l19-15l-4-9l-15 6z', fill: paper, outlined: true },
    {
      d: CARD,
      fill: CARD_COLORS.cyan,
      outlined: true,
      transform: 'rotate(-15 88 124) translate(0 8)',
    },
    {
      d: CARD,
      fill: CARD_COLORS.yellow,
      outlined: true,
      transform: 'rotate(15 88 124) translate(0 8)',
    },
    { d: CARD, fill: paper, outlined: true },
    { d: BARS, fill: ink },
    { d: BOX, fill: accent, outlined: true },
    {
      d: 'M88 114a8 8 0 0 1 4.5 14.6l2.5 14.4h-14l2.5-14.4a8 8 0 0 1 4.5-14.6z',
      fill: paper,
      outlined: true,
    },
  ];
}
