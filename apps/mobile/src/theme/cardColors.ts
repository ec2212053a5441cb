import { BLACK, CARD_COLORS, WHITE } from './tokens';

const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** At this luminance black and white give the same contrast, 4.58:1; elsewhere one gives more. */
const BALANCE = 0.179;

/** Black or white, whichever reads better on a card of this colour. */
export function inkFor(color: string): string {
  const luminance = CHANNEL_WEIGHTS.reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
  return luminance > BALANCE ? BLACK : WHITE;
}

/** New cards take the colours in turn, so that a list is varied without any choosing. */
export function nextCardColor(cardCount: number): string {
  const colors = Object.values(CARD_COLORS);
  return colors[cardCount % colors.length] ?? CARD_COLORS.indigo;
}
