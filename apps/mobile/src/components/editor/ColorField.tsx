import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useField } from '../../editor/useField';
import { inkFor } from '../../theme/cardColors';
import { CARD_COLORS } from '../../theme/tokens';
import { Icon } from '../kit/Icon';
import { Group } from '../kit/Row';
import { Tap } from '../kit/Tap';

const NAMES = Object.keys(CARD_COLORS) as (keyof typeof CARD_COLORS)[];
const ROWS = [NAMES.slice(0, NAMES.length / 2), NAMES.slice(NAMES.length / 2)];

export function ColorField(): ReactNode {
  const { t } = useTranslation();
  const { value, set } = useField('color');
  return (
    <Group title={t('fields.color')}>
      {ROWS.map((row) => (
        <View key={row[0]} className="flex-row gap-2">
          {row.map((name) => {
            const color = CARD_COLORS[name];
            return (
              <Tap
                key={name}
                grow
                role="radio"
                aria-label={t(`colors.${name}`)}
                aria-checked={color === value}
                onPress={() => set(color)}>
                <View
                  className="h-11 items-center justify-center rounded-chip"
                  style={{ backgroundColor: color }}>
                  {color === value && <Icon name="check" color={inkFor(color)} />}
                </View>
              </Tap>
            );
          })}
        </View>
      ))}
    </Group>
  );
}
