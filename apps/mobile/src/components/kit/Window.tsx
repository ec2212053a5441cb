import type { Rect, Size } from '@tuckbox/core/ports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../theme/Theme';
import { WHITE } from '../../theme/tokens';

const ARM = 24;
const SHARE_OF_STAGE = 0.86;

export function openingIn(stage: Size, aspect: number): Rect {
  const width = Math.min(stage.width, stage.height * aspect) * SHARE_OF_STAGE;
  const height = width / aspect;
  return { x: (stage.width - width) / 2, y: (stage.height - height) / 2, width, height };
}

interface Props {
  readonly stage: Size;
  /** The opening's width over its height. */
  readonly aspect: number;
}

/** Dims a camera view or a photo, but for a centred opening with a mark at each corner. */
export function Window({ stage, aspect }: Props): ReactNode {
  const { shade } = usePalette();
  const { x: left, y: top, width, height } = openingIn(stage, aspect);
  const mask = `M0 0H${stage.width}V${stage.height}H0z M${left} ${top}h${width}v${height}h${-width}z`;
  const marks = [0, 1].flatMap((right) =>
    [0, 1].map((bottom) => {
      const [x, y] = [left + right * width, top + bottom * height];
      return `M${x + (right ? -ARM : ARM)} ${y}H${x}v${bottom ? -ARM : ARM}`;
    }),
  );
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width={stage.width} height={stage.height}>
        <Path d={mask} fill={shade} fillRule="evenodd" />
        <Path d={marks.join('')} fill="none" stroke={WHITE} strokeWidth={3} />
      </Svg>
    </View>
  );
}
