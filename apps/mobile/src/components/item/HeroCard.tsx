import type { Item } from '@tuckbox/core/items/item';
import { groupedCardNumber, maskedCardNumber } from '@tuckbox/core/items/payment';
import { memberNumberOf } from '@tuckbox/core/items/summary';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { inkFor } from '../../theme/cardColors';
import { Icon } from '../kit/Icon';
import { Txt } from '../kit/Txt';

interface Props {
  readonly item: Item;
  readonly masked: boolean;
}

function numberOf({ item, masked }: Props): string {
  const { details } = item;
  if (details.kind === 'payment') {
    return (masked ? maskedCardNumber : groupedCardNumber)(details.number);
  }
  return details.kind === 'document' ? details.docNumber : memberNumberOf(item);
}

export function HeroCard({ item, masked }: Props): ReactNode {
  const { t } = useTranslation();
  const ink = inkFor(item.color);
  const number = numberOf({ item, masked });
  return (
    <View
      className="min-h-[210px] justify-between gap-5 rounded-hero p-5"
      style={{ backgroundColor: item.color }}>
      <View
        className="max-w-full flex-row items-center gap-1.5 self-start rounded-full border px-2.5 py-1"
        style={{ borderColor: ink }}>
        <Icon name={item.category} size={14} color={ink} />
        <Txt type="tag" color={ink} className="shrink">
          {t(`categories.${item.category}`)}
        </Txt>
      </View>
      <View className="gap-2">
        <Txt role="heading" type="title" color={ink} className="text-left">
          {item.name}
        </Txt>
        {number !== '' && (
          <Txt type="number" color={ink}>
            {number}
          </Txt>
        )}
      </View>
    </View>
  );
}
