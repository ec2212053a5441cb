import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../../theme/Theme';
import type { Tone } from '../../theme/tokens';
import { type Glyph, GLYPHS } from './glyphs';

interface Props {
  readonly name: Glyph;
  readonly size?: number;
  readonly tone?: Tone;
  /** In place of a tone, on a card's own colour. */
  readonly color?: string;
  readonly filled?: boolean;
}

export function Icon({ name, size = 20, tone = 'ink', color, filled = false }: Props): ReactNode {
  const palette = usePalette();
  const Shape = GLYPHS[name];
  const paint = color ?? palette[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={paint} fill={filled ? paint : 'none'} strokeWidth={1.75} />
    </View>
  );
}
