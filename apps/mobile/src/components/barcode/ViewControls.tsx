import { BARCODE_SIZES, type BarcodeView } from '@tuckbox/core/items/item';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '../kit/Button';

interface Props {
  readonly view: BarcodeView;
  readonly sideways: boolean;
  /** Icons alone, for the header. */
  readonly compact: boolean;
  readonly onChange: (view: BarcodeView) => void;
}

/** Some till scanners cannot take a wide code, so the owner can turn it and shrink it. */
export function ViewControls({ view, sideways, compact, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const smaller = BARCODE_SIZES[BARCODE_SIZES.indexOf(view.size) + 1];
  const controls = [
    {
      icon: 'turn',
      label: t('barcode.turn'),
      onPress: () => onChange({ ...view, turn: sideways ? 'upright' : 'sideways' }),
    },
    {
      icon: smaller ? 'shrink' : 'enlarge',
      label: t(smaller ? 'barcode.shrink' : 'barcode.enlarge'),
      onPress: () => onChange({ ...view, size: smaller ?? 'large' }),
    },
  ] as const;
  return (
    <View className={`flex-row ${compact ? '' : 'gap-2'}`}>
      {controls.map((control, index) =>
        compact ? (
          <IconButton key={index} {...control} />
        ) : (
          <Button key={index} grow look="bordered" {...control} />
        ),
      )}
    </View>
  );
}
