import { type BarcodeFormat, FORMATS } from '@tuckbox/core/barcodes/formats';
import type { Drawing } from '@tuckbox/core/barcodes/layout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BLACK, WHITE } from '../../theme/tokens';

interface Props {
  readonly drawing: Drawing;
  readonly format: BarcodeFormat;
}

/** Black on white, with one unit of the drawing to each device pixel. */
export function Bars({ drawing: { width, height, path, transform }, format }: Props): ReactNode {
  const { t } = useTranslation();
  const ratio = PixelRatio.get();
  return (
    <View
      accessible
      role="img"
      aria-label={t('barcode.picture', { format: FORMATS[format].label })}
      accessibilityIgnoresInvertColors
      className="flex-1"
      style={{ backgroundColor: WHITE }}>
      {/* Whole points, as react-native-svg drops the fraction of a size and would rescale the code. */}
      <Svg width={Math.ceil(width / ratio)} height={Math.ceil(height / ratio)}>
        <Path d={path} transform={`scale(${1 / ratio}) ${transform}`} fill={BLACK} />
      </Svg>
    </View>
  );
}
