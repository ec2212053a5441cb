import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { boxDrawing, DRAWING_SIZE, OUTLINE } from '../../theme/boxDrawing';
import { usePalette } from '../../theme/Theme';
import { useShortScreen } from '../../theme/useShortScreen';

export function BoxArt({ size = DRAWING_SIZE }: { readonly size?: number }): ReactNode {
  const { ink } = usePalette();
  const side = useShortScreen() ? size * 0.6 : size;
  return (
    <Svg width={side} height={side} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`} aria-hidden>
      {boxDrawing(ink).map(({ outlined, ...stroke }, index) => (
        <Path
          key={index}
          {...stroke}
          stroke={outlined ? OUTLINE : 'none'}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
