import { CATEGORIES, type Category, kindOf, KINDS } from '@tuckbox/core/items/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useField } from '../../editor/useField';
import { PickField } from '../kit/Field';
import { ChoiceRow, Group } from '../kit/Row';
import { useSheet } from '../kit/Sheet';

interface Props {
  /** Outside a payment category a card's photos are no longer masked, so that move is guarded. */
  readonly mayLeavePayment: () => Promise<boolean>;
}

export function CategoryField({ mayLeavePayment }: Props): ReactNode {
  const { t } = useTranslation();
  const openSheet = useSheet();
  const { value, set } = useField('category');

  async function choose(): Promise<void> {
    const next = await openSheet<Category>(t('fields.category'), (pick) => (
      <View className="gap-6">
        {KINDS.map((kind) => (
          <Group key={kind} title={t(`kinds.${kind}`)}>
            <View className="-m-1 flex-row flex-wrap">
              {CATEGORIES.filter((category) => kindOf(category) === kind).map((category) => (
                <View key={category} className="min-w-[50%] grow p-1">
                  <ChoiceRow
                    icon={category}
                    title={t(`categories.${category}`)}
                    checked={category === value}
                    onPress={() => pick(category)}
                  />
                </View>
              ))}
            </View>
          </Group>
        ))}
      </View>
    ));
    if (!next) return;
    const leavesPayment = kindOf(value) === 'payment' && kindOf(next) !== 'payment';
    if (!leavesPayment || (await mayLeavePayment())) set(next);
  }

  return (
    <PickField
      icon={value}
      label={t('fields.category')}
      value={t(`categories.${value}`)}
      onPress={choose}
    />
  );
}
